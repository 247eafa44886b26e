package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"retie/server/internal/api"
	"retie/server/internal/auth"
	"retie/server/internal/events"
)

const (
	eventsSubprotocol      = "retie.v1"
	closeCodeUnauthorized  = 4401
	pingInterval           = 30 * time.Second
	pongTimeout            = 2*pingInterval + socketOperationTimeout
	socketOperationTimeout = 10 * time.Second
	maxClientMessageLength = 256
)

var upgrader = websocket.Upgrader{
	Subprotocols:     []string{eventsSubprotocol},
	HandshakeTimeout: socketOperationTimeout,
	// The credential is a token and not a cookie, so another origin's page gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
	// sendError writes the response of a failed handshake.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

func (h *handlers) subscribeToEvents(c echo.Context) error {
	identity := getIdentity(c)
	// Subscribing precedes the upgrade, so a client that pulls when the socket opens misses no change.
	subscription, err := h.Events.Subscribe(c.Request().Context(), identity)
	if err != nil {
		return err
	}
	defer h.Events.Unsubscribe(subscription)
	socket, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return api.NewError(api.ErrorCodeInvalidRequest, "request is not a valid WebSocket handshake")
	}
	defer socket.Close()
	c.Response().Status = http.StatusSwitchingProtocols

	closeCode := h.forwardChanges(socket, subscription, identity)
	// The peer may be gone already, in which case the close frame has no reader.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketOperationTimeout))
	return nil
}

// forwardChanges sends events and pings until the socket must close, and returns the close code.
func (h *handlers) forwardChanges(socket *websocket.Conn, subscription *events.Subscription, identity auth.Identity) int {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(socket)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		hasChange := false
		select {
		case <-subscription.Changes:
			hasChange = true
		case <-pingTicker.C:
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-h.Events.Done():
			return websocket.CloseGoingAway
		}
		if err := h.checkSocketIdentity(identity); errors.Is(err, auth.ErrInvalidToken) {
			return closeCodeUnauthorized
		} else if err != nil {
			return websocket.CloseTryAgainLater
		}
		if err := writeChangeOrPing(socket, hasChange); err != nil {
			return websocket.CloseGoingAway
		}
	}
}

// checkSocketIdentity uses its own context, because the socket outlives the handshake's timeout.
func (h *handlers) checkSocketIdentity(identity auth.Identity) error {
	ctx, cancel := context.WithTimeout(context.Background(), socketOperationTimeout)
	defer cancel()
	return h.Auth.CheckIdentity(ctx, identity)
}

func writeChangeOrPing(socket *websocket.Conn, hasChange bool) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketOperationTimeout)); err != nil {
		return err
	}
	if hasChange {
		return socket.WriteJSON(api.ChangeEvent{Type: api.ChangeEventTypeChanged})
	}
	return socket.WriteMessage(websocket.PingMessage, nil)
}

// readUntilDisconnected discards messages. Reading is what processes the pong and close frames.
func readUntilDisconnected(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxClientMessageLength)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}
