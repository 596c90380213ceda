package tiles_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/tiles"
)

const email = "pilot@example.com"

// encodeTerrarium returns a square tile of one elevation.
func encodeTerrarium(t *testing.T, sizePixels int, elevationM float64) []byte {
	t.Helper()
	value := uint32((elevationM + 32768) * 256)
	picture := image.NewRGBA(image.Rect(0, 0, sizePixels, sizePixels))
	draw.Draw(picture, picture.Bounds(), image.NewUniform(color.RGBA{uint8(value >> 16), uint8(value >> 8), uint8(value), 255}), image.Point{}, draw.Src)
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, picture))
	return content.Bytes()
}

// startWithProvider configures a street layer and terrain whose provider answers with body.
func startWithProvider(t *testing.T, body []byte) (*apptest.Server, *apptest.Client) {
	t.Helper()
	provider := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(body) }))
	t.Cleanup(provider.Close)
	server := apptest.Start(t, map[string]string{
		"TILES_STREET_URL":          provider.URL + "/{z}/{x}/{y}.png?key=provider-key",
		"TILES_STREET_ATTRIBUTION":  "Street data",
		"TILES_TERRAIN_URL":         provider.URL + "/{z}/{x}/{y}.png",
		"TILES_TERRAIN_ATTRIBUTION": "Terrain data",
	})
	return server, server.SignIn(email)
}

func getTileToken(client *apptest.Client) string {
	_, token, _ := strings.Cut(apptest.Decode[api.TileLayerList](client.Get("/tile-layers")).Layers[0].URLTemplate, "token=")
	return token
}

func TestOnlyConfiguredLayersAreListedAndOfflineUseIsOffByDefault(t *testing.T) {
	t.Parallel()
	server, client := startWithProvider(t, nil)

	assert.Equal(t, []api.TileLayer{{
		ID:          api.TileLayerIDStreet,
		URLTemplate: server.URL + "/tiles/street/{z}/{x}/{y}?token=" + getTileToken(client),
		Attribution: "Street data",
		MaxZoom:     17,
	}}, apptest.Decode[api.TileLayerList](client.Get("/tile-layers")).Layers)
}

func TestTileTokenFetchesATile(t *testing.T) {
	t.Parallel()
	tile := encodeTerrarium(t, 256, 0)
	server, client := startWithProvider(t, tile)

	response := server.NewClient("").Get("/tiles/street/3/7/7?token=" + getTileToken(client)).RequireStatus(http.StatusOK)

	assert.Equal(t, tile, response.Body)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
}

func TestTileAndSessionTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server, client := startWithProvider(t, nil)

	server.NewClient(getTileToken(client)).Get("/me").RequireStatus(http.StatusUnauthorized)
	client.Get("/tiles/street/0/0/0?token=" + client.Token).RequireStatus(http.StatusUnauthorized)
}

func TestTileTokenEndsAtSignOut(t *testing.T) {
	t.Parallel()
	_, client := startWithProvider(t, nil)
	token := getTileToken(client)

	client.SendJSON(http.MethodPost, "/auth/sign-out", nil)

	client.Get("/tiles/street/0/0/0?token=" + token).RequireStatus(http.StatusUnauthorized)
}

func TestUnusableTileRequestsGetTypedErrors(t *testing.T) {
	t.Parallel()
	_, client := startWithProvider(t, []byte("<html>Access blocked</html>"))
	query := "?token=" + getTileToken(client)

	client.Get("/tiles/street/0/0/0"+query).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	client.Get("/tiles/chart/0/0/0"+query).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
	client.Get("/tiles/street/3/8/0"+query).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	client.Get("/tiles/street/18/0/0"+query).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTerrainIsTheSurfaceElevation(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name      string
		position  orb.Point
		providedM float64
		expectedM int16
	}{
		{"land is rounded to a metre", orb.Point{11.2, 47.8}, 612.75, 613},
		{"sea floor is sea level", orb.Point{5, 42}, -80, 0},
		{"polder stays below sea level", orb.Point{5.5, 52.5}, -4, -4},
		{"Death Valley stays below sea level", orb.Point{-116.8, 36.25}, -80, -80},
		{"Caspian floor is its surface", orb.Point{51, 39}, -700, -28},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			_, client := startWithProvider(t, encodeTerrarium(t, 256, testCase.providedM))
			tile := maptile.At(testCase.position, 12)

			body := client.Get(fmt.Sprintf("/terrain/%d/%d", tile.X, tile.Y)).RequireStatus(http.StatusOK).Body

			require.Len(t, body, 131072)
			assert.Equal(t, testCase.expectedM, int16(binary.LittleEndian.Uint16(body)))
		})
	}
}

func TestTerrainTileOfAnotherSizeIsUnavailable(t *testing.T) {
	t.Parallel()
	_, client := startWithProvider(t, encodeTerrarium(t, 512, 600))

	client.Get("/terrain/1/1").RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestIncompleteSourceNamesItsVariable(t *testing.T) {
	t.Parallel()
	for sourceURL, expected := range map[string]string{
		"https://example.com/tile.png":            "TILES_TERRAIN_URL must",
		"https://{s}.example.com/{z}/{x}/{y}.png": "TILES_TERRAIN_URL must",
		"https://example.com/{z}/{x}/{y}.png":     "TILES_TERRAIN_ATTRIBUTION",
	} {
		assert.ErrorContains(t, tiles.Config{Terrain: tiles.SourceConfig{URL: sourceURL}}.Validate(), expected)
	}
}
