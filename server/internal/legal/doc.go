// Package legal serves the disclaimer and the terms of use.
package legal

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package legal -include-tags legal ../../api/openapi.yaml
