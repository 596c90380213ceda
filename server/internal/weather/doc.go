// Package weather serves model forecasts from an Open-Meteo API, and METARs and TAFs from an API
// in the format of aviationweather.gov.
package weather

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package weather -include-tags weather ../../api/openapi.yaml
