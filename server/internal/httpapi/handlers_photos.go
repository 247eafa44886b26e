package httpapi

import (
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"
)

const jpegMediaType = "image/jpeg"

func (h *handlers) uploadPhoto(c echo.Context) error {
	ctx, identity := c.Request().Context(), getIdentity(c)
	if err := h.Photos.UploadFile(ctx, identity.AccountID, c.Param("id"), c.Request().Body); err != nil {
		return err
	}
	h.Events.PublishChange(ctx, identity)
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) downloadPhoto(c echo.Context) error {
	content, byteCount, err := h.Photos.OpenFile(c.Request().Context(), getIdentity(c).AccountID, c.Param("id"))
	if err != nil {
		return err
	}
	defer content.Close()
	// The length lets the client detect a transfer that the storage cut short.
	c.Response().Header().Set(echo.HeaderContentLength, strconv.FormatInt(byteCount, 10))
	return c.Stream(http.StatusOK, jpegMediaType, content)
}
