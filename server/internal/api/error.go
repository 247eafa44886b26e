package api

import (
	"fmt"
	"net/http"
	"time"
)

// Error is a failure that the client may read. Cause is logged and never sent.
type Error struct {
	Code       ErrorCode
	Message    string
	RetryAfter time.Duration
	Cause      error
}

var statusByCode = map[ErrorCode]int{
	ErrorCodeUnauthorized:         http.StatusUnauthorized,
	ErrorCodeSubscriptionRequired: http.StatusPaymentRequired,
	ErrorCodeNotFound:             http.StatusNotFound,
	ErrorCodePhotoNotFound:        http.StatusNotFound,
	ErrorCodeFileNotUploaded:      http.StatusNotFound,
	ErrorCodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	ErrorCodeEpochChanged:         http.StatusConflict,
	ErrorCodeCursorExpired:        http.StatusGone,
	ErrorCodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	ErrorCodeQuotaExceeded:        http.StatusRequestEntityTooLarge,
	ErrorCodeUnsupportedMediaType: http.StatusUnsupportedMediaType,
	ErrorCodeRateLimited:          http.StatusTooManyRequests,
	ErrorCodeInternalError:        http.StatusInternalServerError,
	ErrorCodeServiceUnavailable:   http.StatusServiceUnavailable,
	ErrorCodeStoreUnavailable:     http.StatusServiceUnavailable,
}

// NewError returns an Error with a formatted message.
func NewError(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewUnavailableError reports that the dependency serviceName failed with cause.
func NewUnavailableError(serviceName string, cause error) *Error {
	return &Error{Code: ErrorCodeServiceUnavailable, Message: serviceName + " is unavailable", Cause: cause}
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Message)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
}

func (e *Error) Unwrap() error { return e.Cause }

// Status returns the HTTP status of e.Code. Codes that statusByCode omits are 400.
func (e *Error) Status() int {
	if status, ok := statusByCode[e.Code]; ok {
		return status
	}
	return http.StatusBadRequest
}

// Body returns the JSON shape of e.
func (e *Error) Body() *ErrorBody {
	return &ErrorBody{Code: e.Code, Message: e.Message}
}
