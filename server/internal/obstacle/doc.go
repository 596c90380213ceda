// Package obstacle serves power lines, cables, wind turbines and masts from OpenStreetMap, stored by cell.
package obstacle

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package obstacle -include-tags obstacle ../../api/openapi.yaml
