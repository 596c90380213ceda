package weather_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

const (
	email        = "pilot@example.com"
	allModelsURL = "/weather?lat=47.8&lon=11.2"
	oneModelURL  = allModelsURL + "&limit=1"
	airportsURL  = "/metar/nearest?lat=47.8&lon=11.2"
)

// fixture is a server whose provider covers the position with every model but UKMO UK, and has no
// airport.
type fixture struct {
	server *apptest.Server
	client *apptest.Client

	mutex    sync.Mutex
	requests []*url.URL
	// override answers in the provider's place, unless it returns status 0.
	override func(request *url.URL) (status int, body string)
}

func startFixture(t *testing.T, rateLimit string) *fixture {
	t.Helper()
	f := &fixture{override: func(*url.URL) (int, string) { return 0, "" }}
	provider := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		status, body := f.answerRequest(r.URL)
		w.WriteHeader(status)
		_, _ = w.Write([]byte(body))
	}))
	t.Cleanup(provider.Close)
	f.server = apptest.Start(t, map[string]string{
		"WEATHER_FORECAST_URL":        provider.URL + "/v1/forecast?apikey=provider-key",
		"WEATHER_FORECAST_RATE_LIMIT": rateLimit,
		"WEATHER_AIRPORT_URL":         provider.URL + "/api/data",
	})
	f.client = f.server.SignIn(email)
	return f
}

func startDefaultFixture(t *testing.T) *fixture {
	t.Helper()
	return startFixture(t, "1000/1s")
}

func (f *fixture) answerRequest(request *url.URL) (status int, body string) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.requests = append(f.requests, request)
	if status, body := f.override(request); status != 0 {
		return status, body
	}
	if request.Path != "/v1/forecast" {
		return http.StatusNoContent, ""
	}
	if request.Query().Get("models") == "ukmo_uk_deterministic_2km" {
		return http.StatusBadRequest, `{"error":true,"reason":"No data is available for this location"}`
	}
	hourS := time.Now().Truncate(time.Hour).Unix()
	return http.StatusOK, fmt.Sprintf(`{"elevation":600,"hourly":{"time":[%d,%d],"wind_speed_10m":[2,3],"wind_direction_10m":[240,250]}}`, hourS-3*3600, hourS+6*3600)
}

func (f *fixture) setOverride(override func(request *url.URL) (int, string)) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.override = override
}

// failRequests fails the requests whose URL contains text.
func (f *fixture) failRequests(text string) {
	f.setOverride(func(request *url.URL) (int, string) {
		if strings.Contains(request.String(), text) {
			return http.StatusBadGateway, ""
		}
		return 0, ""
	})
}

func (f *fixture) listRequests() []*url.URL {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.requests)
}

func (f *fixture) getForecasts(path string) api.WeatherForecastSet {
	return apptest.Decode[api.WeatherForecastSet](f.client.Get(path))
}

func listModels(set api.WeatherForecastSet) []api.WeatherModel {
	var ids []api.WeatherModel
	for _, forecast := range set.Forecasts {
		ids = append(ids, forecast.Model)
	}
	return ids
}

func TestResponseSaysWhichModelsCoverThePosition(t *testing.T) {
	t.Parallel()

	set := startDefaultFixture(t).getForecasts(allModelsURL)

	assert.Equal(t, []api.WeatherModel{"icon_d2", "arome", "icon_eu", "ukmo_global", "ecmwf", "gfs"}, listModels(set))
	assert.Equal(t, []api.WeatherModel{"ukmo_uk"}, set.UncoveredModels)
}

func TestLimitOfOneCallsOnlyThePreferredModel(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)

	set := f.getForecasts(oneModelURL + "&model=gfs")

	assert.Equal(t, []api.WeatherModel{"gfs"}, listModels(set))
	assert.Len(t, f.listRequests(), 1)
}

func TestUncoveredPreferenceFallsBackToTheFinestModel(t *testing.T) {
	t.Parallel()

	set := startDefaultFixture(t).getForecasts(oneModelURL + "&model=ukmo_uk")

	assert.Equal(t, []api.WeatherModel{"icon_d2"}, listModels(set))
}

func TestFailingModelIsUnavailableAndNotUncovered(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)
	f.failRequests("icon_d2")

	set := f.getForecasts(oneModelURL)

	assert.Equal(t, []api.WeatherModel{"arome"}, listModels(set))
	assert.Equal(t, []api.WeatherModel{"icon_d2"}, set.UnavailableModels)
}

func TestPastHoursAreLeftOut(t *testing.T) {
	t.Parallel()

	hours := startDefaultFixture(t).getForecasts(oneModelURL).Forecasts[0].Hours

	require.Len(t, hours, 1)
	assert.Equal(t, [][]float64{{610, 250, 3}}, hours[0].Wind)
}

func TestConcurrentRequestsFromOneCellShareOneCallPerModel(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)

	var group sync.WaitGroup
	for index := range 9 {
		group.Go(func() {
			assert.Equal(t, http.StatusOK, f.client.Get(fmt.Sprintf("/weather?lat=47.80%d&lon=11.2", index)).Status)
		})
	}
	group.Wait()

	assert.Len(t, f.listRequests(), 7)
}

func TestProviderGetsItsKeyAndOnlyARoundedPosition(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)

	f.getForecasts("/weather?lat=47.80712&lon=11.21345&limit=1")

	query := f.listRequests()[0].Query()
	assert.Equal(t, []string{"provider-key", "47.80", "11.22"}, []string{query.Get("apikey"), query.Get("latitude"), query.Get("longitude")})
}

func TestFailingProviderYieldsTheLastForecastWithItsAge(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)
	f.getForecasts(oneModelURL)
	f.failRequests("/v1/forecast")
	f.server.Clock.Advance(3 * time.Hour)

	set := f.getForecasts(oneModelURL)

	assert.Equal(t, f.server.Clock.Now().Add(-3*time.Hour).UnixMilli(), set.Forecasts[0].FetchedAt)
}

func TestFailingProviderWithoutACachedReplyIsUnavailable(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)
	f.failRequests("/")

	f.client.Get(allModelsURL).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	f.client.Get(airportsURL).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestUnsetProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)

	client.Get(allModelsURL).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	client.Get(airportsURL).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestCallsStayWithinTheProviderRateLimit(t *testing.T) {
	t.Parallel()
	f := startFixture(t, "3/1h")

	set := f.getForecasts(allModelsURL)

	assert.Len(t, f.listRequests(), 3)
	assert.Len(t, set.UnavailableModels, 4)
}

func TestPositionOffTheGlobeIsRefused(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)

	for _, path := range []string{"/weather?lat=91&lon=0", "/weather?lat=NaN&lon=0", "/metar/nearest?lat=0&lon=181"} {
		f.client.Get(path).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	assert.Empty(t, f.listRequests())
}

func TestForecastsAreCompressedOnRequest(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)
	f.client.Header.Set("Accept-Encoding", "gzip")

	response := f.client.Get(allModelsURL).RequireStatus(http.StatusOK)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestWorkerRenewsARequestedForecastBeforeItExpires(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)
	f.getForecasts(oneModelURL)
	f.server.Clock.Advance(25 * time.Minute)

	f.server.StartWorker()

	require.Eventually(t, func() bool { return len(f.listRequests()) == 2 }, apptest.Timeout, apptest.PollInterval)
}

func TestNoContentMeansAnAreaWithoutAirports(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)

	airportWeather := apptest.Decode[api.AirportWeather](f.client.Get(airportsURL))

	assert.Equal(t, api.AirportWeather{FetchedAt: f.server.Clock.Now().UnixMilli(), Reports: []api.AirportReport{}}, airportWeather)
}

func TestFailingTafCallIsReportedBesideTheMetars(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)
	f.failRequests("/api/data/taf")

	assert.True(t, apptest.Decode[api.AirportWeather](f.client.Get(airportsURL)).IsTafUnavailable)
}

func TestTruncatedReplyIsReplacedByThatForASmallerBox(t *testing.T) {
	t.Parallel()
	f := startDefaultFixture(t)
	f.setOverride(func(request *url.URL) (int, string) {
		const distantRow = `{"icaoId":"FAR","lat":48.5,"lon":11.2}`
		if isLargeBox := strings.HasPrefix(request.Query().Get("bbox"), "46."); isLargeBox {
			return http.StatusOK, "[" + strings.Repeat(distantRow+",", 399) + distantRow + "]"
		}
		return http.StatusOK, `[{"icaoId":"NEAR","lat":47.9,"lon":11.2}]`
	})

	reports := apptest.Decode[api.AirportWeather](f.client.Get(airportsURL)).Reports

	require.Len(t, reports, 1)
	assert.Equal(t, "NEAR", reports[0].StationID)
}
