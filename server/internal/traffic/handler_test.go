package traffic_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/testenv"
)

const (
	email     = "pilot@example.com"
	launchBox = "/traffic?bbox=11,47.6,11.4,48"
)

func startWithAircraft(t *testing.T, aircraft ...string) (*apptest.Server, *apptest.Client, *testenv.StubProvider) {
	t.Helper()
	provider := testenv.StartStubProvider(t, "")
	server := apptest.Start(t, map[string]string{"TRAFFIC_URL": provider.URL + "/{lat}/{lon}/{radius}", "TRAFFIC_POLL_INTERVAL": "40s"})
	provider.SetReply(http.StatusOK, createReply(server.Clock.Now(), aircraft...))
	return server, server.SignIn(email), provider
}

func listAddresses(client *apptest.Client, path string) []string {
	addresses := []string{}
	for _, target := range apptest.Decode[api.TrafficList](client.Get(path)).Targets {
		addresses = append(addresses, target.Icao24)
	}
	return addresses
}

func TestOnlyRecentPositionsInTheBoxAreListed(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithAircraft(t,
		`{"hex":"~00000a","lat":47.8,"lon":11.2}`, `{"hex":"00000b","lat":47.8,"lon":11.5}`, `{"hex":"00000c","lat":47.8,"lon":11.2,"seen_pos":61}`)

	assert.Equal(t, []string{"~00000a"}, listAddresses(client, launchBox))
}

func TestEmptySkyIsStatedAsPartialCoverage(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithAircraft(t)

	list := apptest.Decode[api.TrafficList](client.Get(launchBox))

	assert.Equal(t, []api.TrafficTarget{}, list.Targets)
	assert.Equal(t, api.CoveragePartial, list.Coverage)
}

func TestPilotsInOneAreaShareOnePollAcrossInstances(t *testing.T) {
	t.Parallel()
	server, client, provider := startWithAircraft(t)

	var group sync.WaitGroup
	for index := range 20 {
		west := 11 + float64(index)/50
		group.Go(func() {
			assert.Equal(t, http.StatusOK, client.Get(fmt.Sprintf("/traffic?bbox=%g,47.6,%g,48", west, west+0.4)).Status)
		})
	}
	group.Wait()
	listAddresses(server.StartPeer().NewClient(client.Token), launchBox)

	require.Len(t, provider.ListCalls(), 1)
	assert.Equal(t, "/47.5/11.5/86", provider.ListCalls()[0].Path)
}

func TestAreaIsPolledAgainAfterTheInterval(t *testing.T) {
	t.Parallel()
	server, client, provider := startWithAircraft(t)
	listAddresses(client, launchBox)
	server.Clock.Advance(41 * time.Second)
	provider.SetReply(http.StatusOK, createReply(server.Clock.Now(), "{"+position+"}"))

	assert.Equal(t, []string{"4b1a2c"}, listAddresses(client, launchBox))
}

func TestBoxAcrossTheAntimeridianListsBothSides(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithAircraft(t,
		`{"hex":"00000a","lat":-17,"lon":179.9}`, `{"hex":"00000b","lat":-17,"lon":-179.9}`, `{"hex":"00000c","lat":-17,"lon":0}`)

	assert.Equal(t, []string{"00000a", "00000b"}, listAddresses(client, "/traffic?bbox=179.5,-17.5,-179.5,-16.5"))
}

func TestFailingProviderIsNeverAnEmptySky(t *testing.T) {
	t.Parallel()
	server, client, provider := startWithAircraft(t)
	frozenReply := createReply(server.Clock.Now().Add(-time.Minute))
	for body, status := range map[string]int{"": http.StatusBadGateway, "<html>": http.StatusOK, `{"msg":"error"}`: http.StatusOK, frozenReply: http.StatusOK} {
		provider.SetReply(status, body)
		server.Clock.Advance(41 * time.Second)
		client.Get(launchBox).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	}
	assert.Len(t, provider.ListCalls(), 4)
}

func TestRefusingProviderIsNotAskedAgainWithinTheInterval(t *testing.T) {
	t.Parallel()
	_, client, provider := startWithAircraft(t)
	provider.SetReply(http.StatusTooManyRequests, "")

	for range 3 {
		client.Get(launchBox).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	}
	assert.Len(t, provider.ListCalls(), 1)
}

func TestUnsetProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	apptest.Start(t, nil).SignIn(email).Get(launchBox).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestOversizedBoxIsRefused(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithAircraft(t)
	client.Get("/traffic?bbox=0,40,10,50").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
}
