// Package traffic serves ADS-B targets from a provider that speaks the readsb format.
package traffic

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package traffic -include-tags traffic ../../api/openapi.yaml
