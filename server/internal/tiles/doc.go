// Package tiles serves raster map layers and terrain from the operator's tile servers.
package tiles

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package tiles -include-tags tiles ../../api/openapi.yaml
