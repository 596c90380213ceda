// Package api holds the OpenAPI contract and the models generated from it.
package api

import (
	"context"
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config models.yaml openapi.yaml

//go:embed openapi.yaml
var document []byte

// LoadContract parses and validates openapi.yaml.
func LoadContract(ctx context.Context) (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(document)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := contract.Validate(ctx); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return contract, nil
}
