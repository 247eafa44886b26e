package main

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"retie/server/internal/testsupport"
)

const jpeg = "\xFF\xD8\xFFcontent"

var addressPattern = regexp.MustCompile(`msg=listening address=(\S+)`)

func buildThrowawayEnvironment(t *testing.T) map[string]string {
	databaseURL := testsupport.ParseURL(t, testsupport.GetDatabaseURL())
	databaseURL.Path = testsupport.GenerateName()
	return map[string]string{
		"HOST": "127.0.0.1", "PORT": "0", "DROP_DATABASE_AT_EXIT": "true",
		"DATABASE_URL": databaseURL.String(), "REDIS_URL": testsupport.GetRedisURL(),
	}
}

// startServer returns the base URL and a function that stops the server, which also runs after the test.
func startServer(t *testing.T, environment map[string]string) (string, func()) {
	ctx, cancel := context.WithCancel(context.Background())
	logs, serveErrors := &testsupport.LogBuffer{}, make(chan error, 1)
	go func() { serveErrors <- runServer(ctx, environment, logs) }()
	stop := sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-serveErrors)
	})
	t.Cleanup(stop)
	require.Eventually(t, func() bool { return addressPattern.MatchString(logs.String()) || len(serveErrors) > 0 }, time.Minute, 10*time.Millisecond)
	require.Empty(t, serveErrors)
	return "http://" + addressPattern.FindStringSubmatch(logs.String())[1], stop
}

// device keeps the fields of the responses that it has received.
type device struct {
	t         *testing.T
	baseURL   string
	Code      string
	Token     string
	AccountID string
	Epoch     string
	Cursor    string
	Records   []any
}

func signInSubscriber(t *testing.T, baseURL string) *device {
	d := &device{t: t, baseURL: baseURL}
	email := uuid.NewString() + "@example.com"
	d.send("POST /auth/email/request", fmt.Sprintf(`{"email":%q}`, email), http.StatusNoContent)
	d.send("GET /dev/code?email="+email, "", http.StatusOK)
	d.send("POST /auth/email/verify", fmt.Sprintf(`{"email":%q,"code":%q}`, email, d.Code), http.StatusOK)
	d.verifyPurchase("dev-purchase-"+d.AccountID, http.StatusOK)
	d.send("GET /sync/pull", "", http.StatusOK)
	return d
}

func (d *device) send(route, body string, expectedStatus int) {
	d.t.Helper()
	method, path, _ := strings.Cut(route, " ")
	request, err := http.NewRequest(method, d.baseURL+path, strings.NewReader(body))
	require.NoError(d.t, err)
	request.Header.Set("Authorization", "Bearer "+d.Token)
	request.Header.Set("Content-Type", "application/json")
	if method == http.MethodPut {
		request.Header.Set("Content-Type", "image/jpeg")
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(d.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(d.t, err)
	require.Equal(d.t, expectedStatus, response.StatusCode, "body: %s", content)
	if response.Header.Get("Content-Type") == "application/json" {
		require.NoError(d.t, json.Unmarshal(content, d))
	}
}

func (d *device) verifyPurchase(purchaseRef string, expectedStatus int) {
	d.send("POST /entitlement/verify", fmt.Sprintf(`{"platform":"ios","purchaseRef":%q}`, purchaseRef), expectedStatus)
}

func (d *device) runControl(name string) {
	d.send("POST /dev/accounts/"+d.AccountID+"/"+name, "", http.StatusNoContent)
}

// pushPhoto pushes a new photo record with the JSON value deletedAt, and returns the path of its file.
func (d *device) pushPhoto(deletedAt string, expectedStatus int) string {
	id := uuid.NewString()
	d.send("POST /sync/push", fmt.Sprintf(`{"epoch":%q,"records":[{"type":"photo","id":%[2]q,"updatedAt":1,"writeId":%[2]q,"deletedAt":%s,
		"content":{"rigId":%[2]q,"contentHash":"%[4]x","caption":null,"position":0}}]}`, d.Epoch, id, deletedAt, sha256.Sum256([]byte(jpeg))), expectedStatus)
	return "/photos/" + id
}

func TestDevServer(t *testing.T) {
	environment := buildThrowawayEnvironment(t)
	baseURL, _ := startServer(t, environment)

	t.Run("refuses a receipt without the prefix", func(t *testing.T) {
		signInSubscriber(t, baseURL).verifyPurchase("purchase-1", http.StatusBadRequest)
	})

	t.Run("answers a CORS preflight", func(t *testing.T) {
		request, err := http.NewRequest(http.MethodOptions, baseURL+"/sync/push", nil)
		require.NoError(t, err)
		request.Header.Set("Origin", "http://localhost:8081")
		request.Header.Set("Access-Control-Request-Headers", "authorization")
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		defer response.Body.Close()
		require.Equal(t, "*", response.Header.Get("Access-Control-Allow-Origin"))
		require.Equal(t, "authorization", response.Header.Get("Access-Control-Allow-Headers"))
	})

	t.Run("expire-tokens affects one account", func(t *testing.T) {
		expired, other := signInSubscriber(t, baseURL), signInSubscriber(t, baseURL)
		expired.runControl("expire-tokens")
		expired.send("GET /sync/pull", "", http.StatusUnauthorized)
		other.send("GET /sync/pull", "", http.StatusOK)
	})

	t.Run("purge-tombstones expires the cursor", func(t *testing.T) {
		d := signInSubscriber(t, baseURL)
		d.pushPhoto("1", http.StatusOK)
		d.runControl("purge-tombstones")
		d.send("GET /sync/pull?since="+d.Cursor, "", http.StatusGone)
	})

	t.Run("lapse-subscription holds until a new purchase", func(t *testing.T) {
		d := signInSubscriber(t, baseURL)
		d.runControl("lapse-subscription")
		d.pushPhoto("null", http.StatusPaymentRequired)
		d.verifyPurchase("dev-purchase-"+d.AccountID, http.StatusOK)
		d.pushPhoto("null", http.StatusPaymentRequired)
		d.verifyPurchase("dev-purchase-new", http.StatusOK)
		d.pushPhoto("null", http.StatusOK)
	})

	t.Run("restore returns to the snapshot under a new epoch", func(t *testing.T) {
		d := signInSubscriber(t, baseURL)
		photoPath := d.pushPhoto("null", http.StatusOK)
		d.send("PUT "+photoPath, jpeg, http.StatusNoContent)
		d.runControl("snapshot")
		d.pushPhoto("null", http.StatusOK)
		d.runControl("restore")
		d.pushPhoto("null", http.StatusConflict)
		d.send("GET /sync/pull", "", http.StatusOK)
		require.Len(t, d.Records, 1)
		d.send("GET "+photoPath, "", http.StatusOK)
	})

	t.Run("shares tokens and files with a second instance", func(t *testing.T) {
		d := signInSubscriber(t, baseURL)
		photoPath := d.pushPhoto("null", http.StatusOK)
		d.send("PUT "+photoPath, jpeg, http.StatusNoContent)
		d.baseURL, _ = startServer(t, map[string]string{
			"HOST": "127.0.0.1", "PORT": "0", "DATABASE_URL": environment["DATABASE_URL"], "REDIS_URL": environment["REDIS_URL"],
		})
		d.send("GET "+photoPath, "", http.StatusOK)
	})
}

func TestThrowawayRunRemovesDatabaseAndFiles(t *testing.T) {
	environment := buildThrowawayEnvironment(t)
	settings, err := loadSettings(environment)
	require.NoError(t, err)
	_, stop := startServer(t, environment)
	require.DirExists(t, settings.dataDirectory)

	stop()

	require.NoDirExists(t, settings.dataDirectory)
	_, err = pgx.Connect(t.Context(), environment["DATABASE_URL"])
	require.ErrorContains(t, err, "does not exist")
}

func TestDatabasesHaveSeparateRedisNamespaces(t *testing.T) {
	first, err := loadSettings(buildThrowawayEnvironment(t))
	require.NoError(t, err)
	second, err := loadSettings(buildThrowawayEnvironment(t))
	require.NoError(t, err)
	require.NotEqual(t, first.RedisNamespace, second.RedisNamespace)
}
