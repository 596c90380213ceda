package httpserver

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

// StrictOptions converts to each package's generated StrictGinServerOptions. The generated
// defaults would send internal error text to the client.
var StrictOptions = struct {
	RequestErrorHandlerFunc  func(c *gin.Context, err error)
	HandlerErrorFunc         func(c *gin.Context, err error)
	ResponseErrorHandlerFunc func(c *gin.Context, err error)
}{
	RequestErrorHandlerFunc:  func(c *gin.Context, err error) { WriteError(c, NewBodyError(err)) },
	HandlerErrorFunc:         WriteError,
	ResponseErrorHandlerFunc: WriteError,
}

// StrictHandlerFunc is the same type as its generated namesakes.
type StrictHandlerFunc = func(c *gin.Context, request any) (any, error)

// CopyContext is the strict middleware of every package. Gin reuses a context as soon as its
// handler returns, while database/sql may still read it from another goroutine.
func CopyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// WriteParameterError is the ErrorHandler of each package's generated GinServerOptions.
func WriteParameterError(c *gin.Context, err error, _ int) {
	WriteError(c, apierror.New(api.ErrorCodeInvalidRequest, "%s", err))
}

// WriteError ends the request with err's response. An error that is not an *apierror.Error is
// answered with a generic 500.
func WriteError(c *gin.Context, err error) {
	publicErr, ok := errors.AsType[*apierror.Error](err)
	if !ok {
		publicErr = apierror.New(api.ErrorCodeInternal, "internal server error")
	}
	if publicErr.Status() >= http.StatusInternalServerError {
		c.Set(failureKey{}, err.Error())
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if publicErr.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(publicErr.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(publicErr.Status(), publicErr.Body)
}

// NewBodyError converts an error from reading or validating a request body to a 413 or 400.
func NewBodyError(err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return newTooLargeError(sizeErr.Limit)
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(schemaErr.JSONPointer()) > 0 {
		field := strings.Join(schemaErr.JSONPointer(), ".")
		return apierror.NewForField(api.ErrorCodeInvalidRequest, field, "%s: %s", field, schemaErr.Reason)
	}
	return apierror.New(api.ErrorCodeInvalidRequest, "request body: %s", describeViolation(err))
}

func newTooLargeError(limitBytes int64) error {
	return apierror.New(api.ErrorCodeTooLarge, "request body exceeds %d bytes", limitBytes)
}

func handlePanic(c *gin.Context, value any) {
	WriteError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}
