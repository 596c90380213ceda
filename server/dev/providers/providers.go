// Package providers simulates the outside data providers in their real wire formats, so that the
// production adapters run in development.
package providers

import (
	"maps"
	"net/http"
)

// provider is one simulated service, defined in a file of its own.
type provider struct {
	// register adds the service's routes.
	register func(mux *http.ServeMux)
	// getEnvironment returns the settings that point the server at the service.
	getEnvironment func(baseURL string) map[string]string
}

var all = []provider{
	{registerTiles, getTileEnvironment},
	{registerForecast, getForecastEnvironment},
	{registerAirports, getAirportEnvironment},
	{registerOpenAIP, getOpenAIPEnvironment},
	{registerOverpass, getOverpassEnvironment},
	{registerADSB, getADSBEnvironment},
}

// NewHandler returns the routes of all simulated providers.
func NewHandler() http.Handler {
	mux := http.NewServeMux()
	for _, entry := range all {
		entry.register(mux)
	}
	return mux
}

// GetEnvironment returns the server's settings for the providers that are served at baseURL.
func GetEnvironment(baseURL string) map[string]string {
	environment := map[string]string{}
	for _, entry := range all {
		maps.Copy(environment, entry.getEnvironment(baseURL))
	}
	return environment
}
