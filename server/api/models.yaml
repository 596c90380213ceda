# Generates the models that all packages share.
package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # WebSocket messages are referenced by no path.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
