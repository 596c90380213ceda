// Package airspace imports airspaces from openAIP exports and OpenAir files, and serves them by box.
package airspace

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package airspace -include-tags airspace ../../api/openapi.yaml
