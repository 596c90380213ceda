// Package auth signs users in by emailed code, and issues and checks their tokens.
package auth

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package auth -include-tags auth ../../api/openapi.yaml
