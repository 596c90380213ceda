// Package account stores each user's profile and entitlement.
package account

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package account -include-tags account ../../api/openapi.yaml
