package app_test

import (
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/app"
	"crownline/server/internal/apptest"
)

const email = "pilot@example.com"

func TestEveryProtectedOperationNeedsAToken(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).NewClient("")
	contract, err := api.LoadContract(t.Context())
	require.NoError(t, err)
	pathParameter := regexp.MustCompile(`\{\w+\}`)

	var publicPaths []string
	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			if client.SendJSON(method, pathParameter.ReplaceAllString(path, "1"), nil).Status != http.StatusUnauthorized {
				publicPaths = append(publicPaths, path)
			}
		}
	}

	assert.ElementsMatch(t, []string{"/auth/code", "/auth/verify", "/healthz", "/readyz", "/legal/disclaimer", "/legal/terms"}, publicPaths)
}

func TestBadInputNamesItsField(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	for field, response := range map[string]apptest.Response{
		"since":      client.Get("/flights?since=yesterday"),
		"limit":      client.Get("/flights?limit=201"),
		"recordType": client.Get("/accounts"),
		"id":         client.Get("/files/a%20b"),
		"role":       client.SendJSON(http.MethodPatch, "/me", map[string]any{"role": "admin"}),
		"updatedAt":  client.SendJSON(http.MethodPut, "/flights/f", map[string]any{"deleted": false, "body": map[string]any{}}),
		"body":       client.SendJSON(http.MethodPut, "/flights/f", map[string]any{"updatedAt": 1, "deleted": false, "body": "text"}),
	} {
		assert.Equal(t, &field, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
	}
}

func TestMalformedJSONIsABadRequest(t *testing.T) {
	t.Parallel()
	response := apptest.Start(t, nil).SignIn(email).Send(http.MethodPatch, "/me", "application/json", strings.NewReader(`{"role":`))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	body := strings.Repeat(" ", 16<<10) + "{}"
	withLength, chunked := strings.NewReader(body), io.MultiReader(strings.NewReader(body))

	for _, reader := range []io.Reader{withLength, chunked} {
		client.Send(http.MethodPatch, "/me", "application/json", reader).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
	}
}

func TestInternalErrorIsLoggedAndNotSent(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	client := server.SignIn(email)
	require.NoError(t, server.App.DB.Exec("DROP TABLE records").Error)

	body := client.Get("/flights").RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.Equal(t, "internal server error", body.Message)
	assert.Contains(t, server.GetLog(), "does not exist")
}

func TestUnknownRouteHasTheErrorShape(t *testing.T) {
	t.Parallel()
	apptest.Start(t, nil).NewClient("").Get("/no/such/route").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	client := server.NewClient("")
	client.Get("/readyz").RequireStatus(http.StatusNoContent)
	pool, err := server.App.DB.DB()
	require.NoError(t, err)

	require.NoError(t, pool.Close())

	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, map[string]string{"METRICS_TOKEN": "metrics-token"})
	server.SignIn(email).Get("/files/unknown")

	metrics := server.NewClient("metrics-token").Get("/metrics").RequireStatus(http.StatusOK)

	assert.Contains(t, string(metrics.Body), `crownline_http_request_duration_seconds_count{route="GET /files/:id",status="404"} 1`)
}

func TestLegalPagesEscapeTheOperatorName(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, map[string]string{"OPERATOR_NAME": "A & B <Balloons>"}).NewClient("")
	for _, path := range []string{"/legal/disclaimer", "/legal/terms"} {
		assert.Contains(t, string(client.Get(path).RequireStatus(http.StatusOK).Body), "A &amp; B &lt;Balloons&gt;")
	}
}

func TestMissingSettingsAreNamed(t *testing.T) {
	t.Parallel()
	_, err := app.LoadConfig(map[string]string{"UNRELATED": "value"})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "AUTH_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}
