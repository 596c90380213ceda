# Generates one package's handler interface. Its go:generate line names the package and the tag.
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: crownline/server/api
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
