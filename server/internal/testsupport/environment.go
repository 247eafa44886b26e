// Package testsupport gives tests isolated state on real PostgreSQL and Redis, an SMTP server and a TCP proxy.
//
// TEST_DATABASE_URL and TEST_REDIS_URL override the local defaults. DATABASE_URL is never read, so tests cannot touch
// development data. A missing service fails the test.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"retie/server/internal/app"
	"retie/server/internal/sandbox"
)

// TokenSecret is the TOKEN_SECRET of NewEnvironment.
const TokenSecret = "test-token-secret-of-at-least-32-bytes"

// GetDatabaseURL returns the address of the test database.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), sandbox.BuildDatabaseURL("retie_test"))
}

// GetRedisURL returns the address of the tests' Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), sandbox.DefaultRedisURL)
}

// GenerateName returns a unique name for a schema, a database or a Redis namespace.
func GenerateName() string {
	return "retie_test_" + strings.ToLower(rand.Text())
}

// NewEnvironment returns the variables of a server with its own PostgreSQL schema, Redis namespace and photo
// directory, all of which are removed after the test.
func NewEnvironment(t testing.TB) map[string]string {
	name := GenerateName()
	require.NoError(t, sandbox.CreateDatabase(t.Context(), GetDatabaseURL()))
	executeSQL(t, "CREATE SCHEMA "+name)
	t.Cleanup(func() {
		executeSQL(t, "DROP SCHEMA "+name+" CASCADE")
		client, err := app.OpenRedis(GetRedisURL())
		require.NoError(t, err)
		defer client.Close()
		require.NoError(t, sandbox.DeleteRedisKeys(context.Background(), client, name))
	})
	databaseURL := ParseURL(t, GetDatabaseURL())
	query := databaseURL.Query()
	query.Set("search_path", name)
	databaseURL.RawQuery = query.Encode()
	return map[string]string{
		"HOST":            "127.0.0.1",
		"PORT":            "0",
		"DATABASE_URL":    databaseURL.String(),
		"REDIS_URL":       GetRedisURL(),
		"REDIS_NAMESPACE": name,
		"TOKEN_SECRET":    TokenSecret,
		"CODE_SECRET":     "test-code-secret-of-at-least-32-bytes",
		"PHOTO_DIRECTORY": t.TempDir(),
	}
}

// ParseURL fails the test if rawURL is invalid.
func ParseURL(t testing.TB, rawURL string) *url.URL {
	parsed, err := url.Parse(rawURL)
	require.NoError(t, err)
	return parsed
}

func executeSQL(t testing.TB, statement string) {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, GetDatabaseURL())
	require.NoError(t, err)
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
