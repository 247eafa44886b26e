package app_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
)

func requireChangeEvent(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type":"changed"}`, string(message))
}

func requireClosed(t *testing.T, socket *websocket.Conn, expectedCode int) {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, expectedCode), "message: %s, error: %v", message, err)
}

func TestPushToOneInstanceNotifiesSocketOnAnother(t *testing.T) {
	server := startServer(t, nil)
	phone := server.signInSubscriber(email)
	socket := server.startInstance().signIn(email).openEvents()
	phone.storeRecords(buildRig())
	requireChangeEvent(t, socket)
}

func TestUploadNotifiesSocket(t *testing.T) {
	server := startServer(t, nil)
	phone, tablet := server.signInSubscriber(email), server.signIn(email)
	socket := tablet.openEvents()
	photo := buildPhoto(buildJPEG("a"))
	tablet.storeRecords(photo)
	phone.uploadPhoto(photo, buildJPEG("a")).requireStatus(http.StatusNoContent)
	requireChangeEvent(t, socket)
}

func TestSocketGetsNoEventForOwnPushOrAnotherAccount(t *testing.T) {
	server := startServer(t, nil)
	phone, other := server.signInSubscriber(email), server.signInSubscriber(otherEmail)
	socket, otherSocket := phone.openEvents(), server.signIn(otherEmail).openEvents()
	phone.storeRecords(buildRig())
	other.storeRecords(buildRig())
	// Redis delivers in order, so both events have been distributed once the second has arrived.
	requireChangeEvent(t, otherSocket)

	server.Events.Stop()
	requireClosed(t, socket, websocket.CloseGoingAway)
}

func TestSocketOfRevokedTokenClosesInsteadOfReceivingEvent(t *testing.T) {
	server := startServer(t, nil)
	phone, tablet := server.signInSubscriber(email), server.signIn(email)
	socket := tablet.openEvents()
	tablet.postText("/auth/logout", "").requireStatus(http.StatusNoContent)
	phone.storeRecords(buildRig())
	requireClosed(t, socket, 4401)
}

func TestAccountDeletionClosesSockets(t *testing.T) {
	server := startServer(t, nil)
	socket := server.signIn(email).openEvents()
	server.signIn(email).deleteAccount().requireStatus(http.StatusNoContent)
	requireClosed(t, socket, 4401)
}

func TestHandshakeFromAnotherOriginSelectsSubprotocol(t *testing.T) {
	device := startServer(t, nil).signIn(email)
	device.header.Set("Origin", "http://localhost:8081")
	require.Equal(t, "retie.v1", device.openEvents().Subprotocol())
}

func TestEventsRequestWithoutUpgradeGets400(t *testing.T) {
	device := startServer(t, nil).signIn(email)
	device.header.Set("Sec-WebSocket-Protocol", "retie.v1, bearer."+device.token)
	device.get("/sync/events").requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
