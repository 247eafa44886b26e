package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"

	"retie/server/internal/account"
	"retie/server/internal/api"
)

// fileRemovalTimeout keeps account deletion within the client's 10 s timeout.
const fileRemovalTimeout = 5 * time.Second

func (h *handlers) requestSignInCode(c echo.Context) error {
	var request api.SignInCodeRequest
	if err := c.Echo().JSONSerializer.Deserialize(c, &request); err != nil {
		return err
	}
	if err := h.Auth.RequestCode(c.Request().Context(), request.Email, getClientNetwork(c)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) verifySignInCode(c echo.Context) error {
	var request api.SignInRequest
	if err := c.Echo().JSONSerializer.Deserialize(c, &request); err != nil {
		return err
	}
	response, err := h.Auth.VerifyCode(c.Request().Context(), request.Email, request.Code, getClientNetwork(c))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, response)
}

func (h *handlers) revokeToken(c echo.Context) error {
	if err := h.Auth.RevokeToken(c.Request().Context(), getIdentity(c).TokenID); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) verifyEntitlement(c echo.Context) error {
	var request api.EntitlementRequest
	if err := c.Echo().JSONSerializer.Deserialize(c, &request); err != nil {
		return err
	}
	response, err := h.Entitlements.VerifyPurchase(c.Request().Context(), getIdentity(c).AccountID, request)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, response)
}

func (h *handlers) deleteAccount(c echo.Context) error {
	ctx, identity := c.Request().Context(), getIdentity(c)
	if err := account.Delete(ctx, h.DB, identity.AccountID); err != nil {
		return err
	}
	// The event makes the account's sockets check their tokens and close.
	h.Events.PublishChange(ctx, identity)
	ctx, cancel := context.WithTimeout(ctx, fileRemovalTimeout)
	defer cancel()
	if err := h.Photos.RemoveAccountUnreferencedFiles(ctx, identity.AccountID); err != nil {
		h.Logger.WarnContext(ctx, "file removal left to the periodic job", "accountId", identity.AccountID, "error", err)
	}
	return c.NoContent(http.StatusNoContent)
}
