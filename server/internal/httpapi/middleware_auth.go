package httpapi

import (
	"net/http"
	"strings"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"retie/server/internal/auth"
)

const identityKey = "identity"

// authenticate stores the identity of the token that readToken finds, for getIdentity.
func (h *handlers) authenticate(readToken func(*http.Request) string) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			identity, err := h.Auth.Authenticate(c.Request().Context(), readToken(c.Request()))
			if err != nil {
				return err
			}
			c.Set(identityKey, identity)
			return next(c)
		}
	}
}

func (h *handlers) requireSubscription(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		if err := h.Entitlements.RequireSubscription(c.Request().Context(), getIdentity(c).AccountID); err != nil {
			return err
		}
		return next(c)
	}
}

// getIdentity returns the zero Identity on a route without authenticate.
func getIdentity(c echo.Context) auth.Identity {
	identity, _ := c.Get(identityKey).(auth.Identity)
	return identity
}

func readBearerToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// readSubprotocolToken reads the only WebSocket handshake header that a browser lets a script set.
func readSubprotocolToken(request *http.Request) string {
	for _, subprotocol := range websocket.Subprotocols(request) {
		if token, ok := strings.CutPrefix(subprotocol, "bearer."); ok {
			return token
		}
	}
	return ""
}
