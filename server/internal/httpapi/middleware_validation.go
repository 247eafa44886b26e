package httpapi

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/labstack/echo/v4"

	"retie/server/internal/api"
)

// acceptBody refuses a body that is not of mediaType or exceeds maxByteCount, by its headers if they tell.
func acceptBody(mediaType string, maxByteCount int64) echo.MiddlewareFunc {
	tooLargeError := api.NewError(api.ErrorCodePayloadTooLarge, "body exceeds %d bytes", maxByteCount)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			actualType, _, err := mime.ParseMediaType(request.Header.Get(echo.HeaderContentType))
			if err != nil || actualType != mediaType {
				return api.NewError(api.ErrorCodeUnsupportedMediaType, "Content-Type must be %s", mediaType)
			}
			if request.ContentLength > maxByteCount {
				return tooLargeError
			}
			request.Body = clientBody{http.MaxBytesReader(c.Response().Writer, request.Body, maxByteCount), tooLargeError}
			return next(c)
		}
	}
}

// clientBody reports read failures as the client's errors, so that they are not taken for a database outage.
type clientBody struct {
	io.ReadCloser
	tooLargeError error
}

func (b clientBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	if err == nil || err == io.EOF {
		return byteCount, err
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return byteCount, b.tooLargeError
	}
	return byteCount, api.NewError(api.ErrorCodeInvalidRequest, "body ended early or exceeded the request timeout")
}

// validateBody checks a JSON body against the route's schema in the contract.
func (h *handlers) validateBody(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		body, err := io.ReadAll(c.Request().Body)
		if err != nil {
			return err
		}
		var value any
		if err := json.Unmarshal(body, &value); err != nil {
			return api.NewError(api.ErrorCodeInvalidRequest, "%v", api.DescribeSyntaxError("body", err))
		}
		_, operation := h.findOperation(c)
		schema := operation.RequestBody.Value.Content[echo.MIMEApplicationJSON].Schema.Value
		if err := api.ValidateValue(schema, "body", value); err != nil {
			return api.NewError(api.ErrorCodeInvalidRequest, "%v", err)
		}
		c.Request().Body = io.NopCloser(bytes.NewReader(body))
		return next(c)
	}
}

// validateParameters checks the route's path and query parameters, all of which are strings, against the contract.
func (h *handlers) validateParameters(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		pathItem, operation := h.findOperation(c)
		for _, reference := range slices.Concat(pathItem.Parameters, operation.Parameters) {
			parameter := reference.Value
			value := c.QueryParam(parameter.Name)
			if parameter.In == openapi3.ParameterInPath {
				value = c.Param(parameter.Name)
			}
			if err := api.ValidateValue(parameter.Schema.Value, parameter.Name, value); err != nil {
				return api.NewError(api.ErrorCodeInvalidRequest, "%v", err)
			}
		}
		return next(c)
	}
}

func (h *handlers) findOperation(c echo.Context) (*openapi3.PathItem, *openapi3.Operation) {
	path := c.Path()
	for _, name := range c.ParamNames() {
		path = strings.Replace(path, ":"+name, "{"+name+"}", 1)
	}
	pathItem := h.contract.Paths.Value(path)
	return pathItem, pathItem.GetOperation(c.Request().Method)
}
