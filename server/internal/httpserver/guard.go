package httpserver

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

const defaultMaxBodyBytes = 16 << 10

// Authenticator checks the credential of one security scheme.
type Authenticator func(c *gin.Context) (Caller, error)

type operation struct {
	route *routers.Route
	// scheme is empty for a public operation.
	scheme       string
	maxBodyBytes int64
	parameters   openapi3.Parameters
	// body is nil when the guard validates no body.
	body *openapi3.RequestBody
}

// guard calls the validator directly, because the Gin validation middleware reduces its errors to
// strings that no longer identify the field.
type guard struct {
	// operations is keyed by method and Gin path, such as "GET /files/:id".
	operations     map[string]operation
	authenticators map[string]Authenticator
}

func newGuard(contract *openapi3.T) *guard {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			route := &routers.Route{Spec: contract, Path: path, PathItem: item, Method: method, Operation: definition}
			operations[method+" "+toGinPath.Replace(path)] = newOperation(route)
		}
	}
	return &guard{operations: operations, authenticators: map[string]Authenticator{}}
}

func newOperation(route *routers.Route) operation {
	definition := route.Operation
	result := operation{
		route:        route,
		maxBodyBytes: defaultMaxBodyBytes,
		parameters:   slices.Concat(route.PathItem.Parameters, definition.Parameters),
	}
	// The validator rejects file parts of media types that it cannot decode, so handlers validate
	// their own multipart bodies.
	if body := definition.RequestBody; body != nil && body.Value.Content.Get(gin.MIMEMultipartPOSTForm) == nil {
		result.body = body.Value
	}
	if limit, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(limit)
	}
	security := route.Spec.Security
	if definition.Security != nil {
		security = *definition.Security
	}
	for _, requirement := range security {
		for scheme := range requirement {
			result.scheme = scheme
		}
	}
	return result
}

func (g *guard) handle(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
	if err := g.checkRequest(c); err != nil {
		WriteError(c, err)
	}
}

func (g *guard) checkRequest(c *gin.Context) error {
	operation, ok := g.operations[c.Request.Method+" "+c.FullPath()]
	if !ok {
		return newRouteNotFoundError()
	}
	if err := g.authenticate(c, operation.scheme); err != nil {
		return err
	}
	if c.Request.ContentLength > operation.maxBodyBytes {
		return newTooLargeError(operation.maxBodyBytes)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)
	return validateRequest(c, operation)
}

func (g *guard) authenticate(c *gin.Context, scheme string) error {
	if scheme == "" {
		return nil
	}
	authenticate, ok := g.authenticators[scheme]
	if !ok {
		return fmt.Errorf("security scheme %q has no authenticator", scheme)
	}
	caller, err := authenticate(c)
	if err != nil {
		return err
	}
	c.Set(callerKey{}, caller)
	return nil
}

func validateRequest(c *gin.Context, operation operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      operation.route,
		Options:    &openapi3filter.Options{SkipSettingDefaults: true},
	}
	// ValidateRequest buffers the whole body to check security, which authenticate has done.
	for _, parameter := range operation.parameters {
		if err := openapi3filter.ValidateParameter(c, input, parameter.Value); err != nil {
			return apierror.NewForField(api.ErrorCodeInvalidRequest, parameter.Value.Name,
				"parameter %s: %s", parameter.Value.Name, describeViolation(err))
		}
	}
	if operation.body == nil {
		return nil
	}
	if err := openapi3filter.ValidateRequestBody(c, input, operation.body); err != nil {
		return NewBodyError(err)
	}
	return nil
}

// describeViolation leaves out the rejected value, which may be a secret or very large.
func describeViolation(err error) string {
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return schemaErr.Reason
	}
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Reason != "" {
		return requestErr.Reason
	}
	return "value is missing or malformed"
}
