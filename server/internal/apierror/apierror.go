// Package apierror defines the errors that a client may see. Any other error is logged and
// answered generically.
package apierror

import (
	"fmt"
	"net/http"
	"time"

	"crownline/server/api"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:       http.StatusBadRequest,
	api.ErrorCodeUnauthorized:         http.StatusUnauthorized,
	api.ErrorCodeInvalidCode:          http.StatusUnauthorized,
	api.ErrorCodeForbidden:            http.StatusForbidden,
	api.ErrorCodeSubscriptionRequired: http.StatusForbidden,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeConflict:             http.StatusConflict,
	api.ErrorCodeFileConflict:         http.StatusConflict,
	api.ErrorCodeMissingFiles:         http.StatusConflict,
	api.ErrorCodeTrialUsed:            http.StatusConflict,
	api.ErrorCodeTooLarge:             http.StatusRequestEntityTooLarge,
	api.ErrorCodeInvalidValue:         http.StatusUnprocessableEntity,
	api.ErrorCodeClockAhead:           http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeInternal:             http.StatusInternalServerError,
	api.ErrorCodeUnavailable:          http.StatusServiceUnavailable,
	api.ErrorCodeProviderUnavailable:  http.StatusServiceUnavailable,
}

// Error is an error whose Body is sent to the client.
type Error struct {
	Body api.Error
	// RetryAfter, when positive, is sent as the Retry-After header.
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

// New returns an error with the given code and a formatted public message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Body: api.Error{Code: code, Message: fmt.Sprintf(format, args...)}}
}

// NewForField is New for an error that one parameter or body property caused.
func NewForField(code api.ErrorCode, field, format string, args ...any) *Error {
	err := New(code, format, args...)
	err.Body.Field = &field
	return err
}

// Wrap is New with a cause for the log.
func Wrap(cause error, code api.ErrorCode, format string, args ...any) *Error {
	err := New(code, format, args...)
	err.Cause = cause
	return err
}

// Status returns the HTTP status of the error's code.
func (e *Error) Status() int {
	return statusByCode[e.Body.Code]
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Body.Message
	}
	return e.Body.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error {
	return e.Cause
}
