package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"retie/server/internal/api"
)

func (h *handlers) checkLiveness(c echo.Context) error {
	return c.NoContent(http.StatusNoContent)
}

func (h *handlers) checkReadiness(c echo.Context) error {
	ctx := c.Request().Context()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return api.NewUnavailableError("PostgreSQL", err)
	}
	if err := h.Redis.Ping(ctx).Err(); err != nil {
		return api.NewUnavailableError("Redis", err)
	}
	return c.NoContent(http.StatusNoContent)
}
