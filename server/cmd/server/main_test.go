package main

import (
	"maps"
	"os/exec"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"retie/server/internal/testsupport"
)

func buildProductionEnvironment(t *testing.T) map[string]string {
	environment := testsupport.NewEnvironment(t)
	rootPath, keyPath := testsupport.IssueCertificate(t, "root", true, nil).WriteFiles(t)
	maps.Copy(environment, map[string]string{
		"SMTP_HOST":                       "127.0.0.1",
		"SMTP_FROM":                       "no-reply@example.com",
		"APP_STORE_BUNDLE_ID":             "com.example.retie",
		"APP_STORE_PRODUCT_IDS":           "premium",
		"APP_STORE_ISSUER_ID":             "issuer",
		"APP_STORE_KEY_ID":                "key",
		"APP_STORE_PRIVATE_KEY_FILE":      keyPath,
		"APP_STORE_ROOT_CERTIFICATE_FILE": rootPath,
	})
	return environment
}

func TestProductionBinaryContainsNoFake(t *testing.T) {
	output, err := exec.Command("go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	packagePaths := strings.Fields(string(output))
	require.Contains(t, packagePaths, "retie/server/internal/appstore")
	for _, packagePath := range packagePaths {
		require.NotRegexp(t, `^retie/server/(dev|internal/sandbox|internal/testsupport)|gofakes3|go-smtp|testify`, packagePath)
	}
}

func TestServerRefusesToStartWithoutSecret(t *testing.T) {
	environment := buildProductionEnvironment(t)
	delete(environment, "TOKEN_SECRET")
	require.ErrorContains(t, runCommand(t.Context(), nil, environment), "TOKEN_SECRET")
}

func TestUnknownArgumentIsRefused(t *testing.T) {
	require.ErrorContains(t, runCommand(t.Context(), []string{"rotate"}, nil), "expected none or rotate-epoch")
}

func TestRotateEpochCommandChangesEpoch(t *testing.T) {
	environment := buildProductionEnvironment(t)
	require.NoError(t, runCommand(t.Context(), []string{"rotate-epoch"}, environment), "the first run applies the migrations")
	connection, err := pgx.Connect(t.Context(), environment["DATABASE_URL"])
	require.NoError(t, err)
	defer connection.Close(t.Context())
	var epochBefore, epochAfter string
	require.NoError(t, connection.QueryRow(t.Context(),
		"INSERT INTO accounts (id, email, epoch) VALUES (gen_random_uuid(), 'a@example.com', gen_random_uuid()) RETURNING epoch").Scan(&epochBefore))

	require.NoError(t, runCommand(t.Context(), []string{"rotate-epoch"}, environment))

	require.NoError(t, connection.QueryRow(t.Context(), "SELECT epoch FROM accounts").Scan(&epochAfter))
	require.NotEqual(t, epochBefore, epochAfter)
}
