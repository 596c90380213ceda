// Package records syncs every record type between an account's devices.
package records

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package records -include-tags records ../../api/openapi.yaml
