package obstacle_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/testenv"
)

const (
	email   = "pilot@example.com"
	oneCell = "/obstacles?bbox=11,47,11.5,47.5"
)

var powerLineReply = createReply(createWay(`"power":"line"`))

func startWithProvider(t *testing.T, reply string) (*apptest.Server, *apptest.Client, *testenv.StubProvider) {
	t.Helper()
	provider := testenv.StartStubProvider(t, reply)
	server := apptest.Start(t, map[string]string{"OVERPASS_URL": provider.URL})
	return server, server.SignIn(email), provider
}

func listObstacles(client *apptest.Client, path string) []api.Obstacle {
	return apptest.Decode[api.ObstacleList](client.Get(path)).Obstacles
}

func TestCellIsDownloadedOnceAndFilteredToEachBox(t *testing.T) {
	t.Parallel()
	_, client, provider := startWithProvider(t, powerLineReply)

	assert.Len(t, listObstacles(client, oneCell), 1)
	assert.Empty(t, listObstacles(client, "/obstacles?bbox=11,47,11.25,47.25"))

	require.Len(t, provider.ListCalls(), 1)
	assert.Contains(t, provider.ListCalls()[0].Form.Get("data"), "[bbox:47,11,47.5,11.5]")
}

func TestLineInTwoCellsIsListedOnceAndWhole(t *testing.T) {
	t.Parallel()
	_, client, _ := startWithProvider(t, powerLineReply)

	assert.Equal(t, []api.Obstacle{{ID: "way/1", Type: "power_line", HeightM: 60, IsHeightEstimated: true, Coordinates: api.Coordinates{11.4, 47.2, 11.6, 47.3}}},
		listObstacles(client, "/obstacles?bbox=11,47,12,47.5"))
}

func TestBoxAcrossTheAntimeridianUsesTheCellsOnBothSides(t *testing.T) {
	t.Parallel()
	server, client, _ := startWithProvider(t, createReply(`{"type":"node","id":1,"lat":-16.8,"lon":-179.9,"tags":{"man_made":"mast"}}`))

	assert.Len(t, listObstacles(client, "/obstacles?bbox=179.5,-17,-179.5,-16.5"), 1)
	assert.Equal(t, 2, server.CountRows("obstacle_cells WHERE x IN (0, 719)"))
}

func TestIncompleteReplyIsNeitherServedNorStored(t *testing.T) {
	t.Parallel()
	server, client, provider := startWithProvider(t, "")
	for body, status := range map[string]int{
		`{"elements":[],"remark":"runtime error: Query timed out"}`: http.StatusOK,
		`{"elements":[`:            http.StatusOK,
		`{}`:                       http.StatusOK,
		`<html>Server busy</html>`: http.StatusOK,
		`{"elements":[]}`:          http.StatusTooManyRequests,
		`<html>Gateway</html>`:     http.StatusGatewayTimeout,
		createReply(`{"type":"way","id":1,"geometry":[null,{"lat":47,"lon":11}],"tags":{"power":"line"}}`): http.StatusOK,
	} {
		provider.SetReply(status, body)
		client.Get(oneCell).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
		assert.Zero(t, server.CountRows("obstacle_cells"), body)
	}
}

func TestOneMissingCellFailsTheWholeBox(t *testing.T) {
	t.Parallel()
	_, client, provider := startWithProvider(t, powerLineReply)
	listObstacles(client, oneCell)
	provider.SetReply(http.StatusGatewayTimeout, "")

	client.Get("/obstacles?bbox=11,47,12,47.5").RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestOldCellIsServedWithItsAgeAndRefreshedByAJob(t *testing.T) {
	t.Parallel()
	server, client, provider := startWithProvider(t, createReply())
	first := apptest.Decode[api.ObstacleList](client.Get(oneCell))
	server.Clock.Advance(15 * 24 * time.Hour)
	provider.SetReply(http.StatusOK, powerLineReply)

	assert.Equal(t, first, apptest.Decode[api.ObstacleList](client.Get(oneCell)))

	server.StartWorker()
	server.WaitForRowCount("obstacle_cells WHERE json_array_length(obstacles) = 1", 1)
	assert.Greater(t, apptest.Decode[api.ObstacleList](client.Get(oneCell)).DataAt, first.DataAt)
}

func TestSlowDownloadContinuesAfterTheRequestEnds(t *testing.T) {
	t.Parallel()
	isReleased := make(chan struct{})
	provider := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		<-isReleased
		_, _ = io.WriteString(w, powerLineReply)
	}))
	t.Cleanup(provider.Close)
	server := apptest.Start(t, map[string]string{"OVERPASS_URL": provider.URL, "OBSTACLE_WAIT_TIMEOUT": "1ms"})
	client := server.SignIn(email)

	response := client.Get(oneCell)
	close(isReleased)

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	server.WaitForRowCount("obstacle_cells", 1)
	assert.Len(t, listObstacles(client, oneCell), 1)
}

func TestAccountLimitCountsOnlyDownloads(t *testing.T) {
	t.Parallel()
	provider := testenv.StartStubProvider(t, powerLineReply)
	client := apptest.Start(t, map[string]string{"OVERPASS_URL": provider.URL, "OBSTACLE_DOWNLOADS_PER_ACCOUNT": "1/1h"}).SignIn(email)
	listObstacles(client, oneCell)

	client.Get("/obstacles?bbox=0,0,0.5,0.5").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Len(t, listObstacles(client, oneCell), 1)
}

func TestUnsetProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	apptest.Start(t, nil).SignIn(email).Get(oneCell).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestOversizedBoxIsRefusedWithoutADownload(t *testing.T) {
	t.Parallel()
	_, client, provider := startWithProvider(t, powerLineReply)

	client.Get("/obstacles?bbox=11,47,13,48").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
	assert.Empty(t, provider.ListCalls())
}
