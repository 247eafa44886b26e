package app_test

import (
	"context"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
	"retie/server/internal/entitlement"
	"retie/server/internal/testsupport"
)

// startServerBehindProxy routes the service of the variable urlName through a proxy that the test can cut.
func startServerBehindProxy(t *testing.T, urlName string) (*instance, *testsupport.Proxy) {
	shared := newDeployment(t)
	proxy := testsupport.StartProxy(t, shared.environment[urlName])
	shared.environment[urlName] = proxy.URL
	return shared.startInstance(), proxy
}

func waitUntilReady(t *testing.T, device *client) {
	require.Eventually(t, func() bool { return device.get("/readyz").status == http.StatusNoContent }, waitTimeout, pollInterval)
}

func waitUntilLogged(t *testing.T, server *instance, text string) {
	require.Eventually(t, func() bool { return strings.Contains(server.logs.String(), text) }, waitTimeout, pollInterval)
}

func TestPostgreSQLOutageGives503UntilRecovery(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "DATABASE_URL")
	device := server.signInSubscriber(email)

	proxy.Cut()
	responses := append(callAuthenticatedRoutes(device), device.requestCode(email), device.verifyCode(email, "000000"), device.get("/readyz"))
	for _, refused := range responses {
		refused.requireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
	device.get("/healthz").requireStatus(http.StatusNoContent)

	proxy.Restore()
	waitUntilReady(t, device)
	device.storeRecords(buildRig())
}

func TestPostgreSQLOutageDuringPushesGivesNo500(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "DATABASE_URL")
	device := server.signInSubscriber(email)
	runConcurrently(5, func(index int) {
		if index == 0 {
			waitUntilLogged(t, server, "/sync/push")
			proxy.Cut()
			return
		}
		pushed := device.sendPush(buildSessions(20)...)
		for pushed.status == http.StatusOK {
			pushed = device.sendPush(buildSessions(20)...)
		}
		pushed.requireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	})
}

func TestRedisOutageGives503UntilRecovery(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "REDIS_URL")
	device := server.signInSubscriber(email)

	proxy.Cut()
	_, handshake := device.dialEvents()
	for _, refused := range []response{
		handshake, device.requestCode(email), device.verifyCode(email, "000000"), device.verifyPurchase("p1"), device.get("/readyz"),
	} {
		refused.requireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}

	proxy.Restore()
	waitUntilReady(t, device)
	require.Equal(t, device.accountID, server.signIn(email).accountID)
}

func TestChangeDuringRedisOutageIsStoredAndReportedAfterRecovery(t *testing.T) {
	server, proxy := startServerBehindProxy(t, "REDIS_URL")
	phone := server.signInSubscriber(email)
	socket := server.signIn(email).openEvents()

	proxy.Cut()
	rig := buildRig()
	phone.storeRecords(rig)
	phone.requireStored(rig)

	proxy.Restore()
	requireChangeEvent(t, socket)
}

func TestInstancesThatStartTogetherMigrateOnce(t *testing.T) {
	shared := newDeployment(t)
	instances := make([]*instance, 3)
	runConcurrently(len(instances), func(index int) { instances[index] = shared.startInstance() })
	var versions []int
	require.NoError(t, instances[0].DB.Table("goose_db_version").Where("version_id = 1").Pluck("version_id", &versions).Error)
	require.Equal(t, []int{1}, versions)
}

func TestShutdownClosesSocketsAndFinishesRequestInProgress(t *testing.T) {
	server := startServer(t, nil)
	hasStarted, mayFinish := make(chan struct{}), make(chan struct{})
	server.Router.GET("/slow", func(c echo.Context) error {
		close(hasStarted)
		<-mayFinish
		return c.NoContent(http.StatusNoContent)
	})
	listener, err := server.Listen()
	require.NoError(t, err)
	server.url = "http://" + listener.Addr().String()
	ctx, stop := context.WithCancel(t.Context())
	serveErrors, slowStatuses := make(chan error), make(chan int)
	go func() { serveErrors <- server.Serve(ctx, listener) }()
	device := server.signIn(email)
	socket := device.openEvents()
	go func() { slowStatuses <- device.get("/slow").status }()
	<-hasStarted

	stop()

	requireClosed(t, socket, websocket.CloseGoingAway)
	close(mayFinish)
	require.Equal(t, http.StatusNoContent, <-slowStatuses)
	require.NoError(t, <-serveErrors)
}

func TestPanicGives500WithoutDetailsAndIsLogged(t *testing.T) {
	server := startServer(t, nil)
	server.Router.GET("/panic", func(echo.Context) error { panic(io.ErrShortWrite) })
	failed := server.newClient().get("/panic")
	failed.requireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	require.NotContains(t, string(failed.body), "short write")
	waitUntilLogged(t, server, "panic: short write")
}

func TestLogsHaveRequestIDAndNoCredential(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(email)
	code := device.receiveCode(email)
	device.postJSON("/auth/email/verify", object{"email": email, "code": code + "x"})
	server.store.setAnswer("secret-receipt", entitlement.Subscription{}, errStoreOutage)
	requestID := device.verifyPurchase("secret-receipt").header.Get("X-Request-Id")

	require.NotEmpty(t, requestID)
	waitUntilLogged(t, server, `"requestId":"`+requestID+`"`)
	for _, credential := range []string{device.token, code + "x", "secret-receipt", email} {
		require.NotContains(t, server.logs.String(), credential)
	}
}
