package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"

	"retie/server/internal/api"
)

func (h *handlers) pushRecords(c echo.Context) error {
	ctx, identity := c.Request().Context(), getIdentity(c)
	body, err := io.ReadAll(c.Request().Body)
	if err != nil {
		return err
	}
	// Decoding precedes the account lock, so concurrent batches of one account wait only for each other's SQL.
	batch, err := h.decoder.DecodeBatch(body, time.Now())
	if err != nil {
		return err
	}
	outcome, err := h.Records.PushBatch(ctx, identity.AccountID, batch)
	if err != nil {
		return err
	}
	if outcome.HasChanges {
		h.Events.PublishChange(ctx, identity)
	}
	return c.JSON(http.StatusOK, api.PushResponse{Results: outcome.Results, ServerTime: time.Now().UnixMilli()})
}

func (h *handlers) pullRecords(c echo.Context) error {
	response, err := h.Records.PullPage(c.Request().Context(), getIdentity(c).AccountID, c.QueryParam("since"))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, response)
}
