// Package health serves the liveness, readiness and metrics endpoints.
package health

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package health -include-tags health ../../api/openapi.yaml
