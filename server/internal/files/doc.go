// Package files stores the immutable files that records list, such as track segments.
package files

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package files -include-tags files ../../api/openapi.yaml
