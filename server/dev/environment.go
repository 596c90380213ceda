package main

import (
	"maps"
	"os"

	"github.com/caarlos0/env/v11"

	"crownline/server/dev/providers"
)

// unlimitedRate is wide enough for end-to-end tests that all come from one address.
const unlimitedRate = "10000/1s"

// buildEnvironment returns the development defaults, overridden by the process's environment.
func buildEnvironment(providerURL string) map[string]string {
	environment := map[string]string{
		"HOST":                          "127.0.0.1",
		"PORT":                          "8080",
		"PUBLIC_SCHEME":                 "http",
		"DATABASE_URL":                  "postgres://localhost:5432/crownline_dev",
		"DATABASE_MAX_CONNECTIONS":      "8",
		"REDIS_URL":                     "redis://localhost:6379",
		"REDIS_PREFIX":                  "crownline-dev:",
		"AUTH_SECRET":                   "development-only-secret-0123456789",
		"AUTH_CODES_PER_ADDRESS":        unlimitedRate,
		"AUTH_CODES_PER_CLIENT":         unlimitedRate,
		"AUTH_VERIFICATIONS_PER_CLIENT": unlimitedRate,
		"TEAM_JOINS_PER_CLIENT":         unlimitedRate,
		"METRICS_TOKEN":                 "development",
	}
	maps.Copy(environment, providers.GetEnvironment(providerURL))
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			environment[name] = value
		}
	}
	return environment
}
