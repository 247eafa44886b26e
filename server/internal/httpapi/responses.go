package httpapi

import (
	"context"
	"errors"
	"math"
	"strconv"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/labstack/echo/v4"

	"retie/server/internal/api"
	"retie/server/internal/database"
)

// jsonSerializer implements echo.JSONSerializer with the JSON package that decodes the requests.
type jsonSerializer struct{}

func (jsonSerializer) Serialize(c echo.Context, value any, _ string) error {
	// An error message may quote a client's invalid UTF-8, which this option replaces with U+FFFD.
	return json.MarshalWrite(c.Response(), value, jsontext.AllowInvalidUTF8(true))
}

func (jsonSerializer) Deserialize(c echo.Context, value any) error {
	return json.UnmarshalRead(c.Request().Body, value)
}

// sendError writes every failure in the ErrorBody shape.
func sendError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	apiError := classifyError(err)
	if apiError.Code == api.ErrorCodeRateLimited {
		seconds := max(1, int(math.Ceil(apiError.RetryAfter.Seconds())))
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(seconds))
	}
	// A write error means that the client is gone, and logRequests has the original error.
	_ = c.JSON(apiError.Status(), apiError.Body())
}

func classifyError(err error) *api.Error {
	if apiError, ok := errors.AsType[*api.Error](err); ok {
		return apiError
	}
	switch {
	case errors.Is(err, echo.ErrNotFound):
		return api.NewError(api.ErrorCodeNotFound, "no route has this path")
	case errors.Is(err, echo.ErrMethodNotAllowed):
		return api.NewError(api.ErrorCodeMethodNotAllowed, "the route does not accept this method")
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		return api.NewError(api.ErrorCodeServiceUnavailable, "request exceeded its timeout")
	case database.IsUnavailable(err):
		return api.NewUnavailableError("PostgreSQL", err)
	default:
		return api.NewError(api.ErrorCodeInternalError, "unexpected server error")
	}
}
