package providers

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"

	"github.com/paulmach/orb/maptile"

	"crownline/server/dev/world"
)

const maxTileZoom = 19

var tileRenderers = map[string]func(maptile.Tile) image.Image{
	"terrarium":   world.RenderTerrarium,
	"street":      world.Street.Render,
	"topographic": world.Topographic.Render,
	"chart":       world.Chart.Render,
}

func getTileEnvironment(baseURL string) map[string]string {
	environment := map[string]string{}
	for prefix, layer := range map[string]string{
		"TILES_TERRAIN_":     "terrarium",
		"TILES_STREET_":      "street",
		"TILES_TOPOGRAPHIC_": "topographic",
		"TILES_CHART_":       "chart",
	} {
		environment[prefix+"URL"] = baseURL + "/tiles/" + layer + "/{z}/{x}/{y}.png"
		environment[prefix+"ATTRIBUTION"] = "Simulated map"
		environment[prefix+"ALLOWS_OFFLINE"] = "true"
		environment[prefix+"MAX_ZOOM"] = "18"
		environment[prefix+"RATE_LIMIT"] = "10000/1s"
		environment[prefix+"CACHE_MB"] = "4"
	}
	return environment
}

func registerTiles(mux *http.ServeMux) {
	for layer, render := range tileRenderers {
		mux.HandleFunc("GET /tiles/"+layer+"/", func(w http.ResponseWriter, r *http.Request) {
			var tile maptile.Tile
			_, err := fmt.Sscanf(r.URL.Path, "/tiles/"+layer+"/%d/%d/%d.png", &tile.Z, &tile.X, &tile.Y)
			if err != nil || tile.Z > maxTileZoom || !tile.Valid() {
				http.NotFound(w, r)
				return
			}
			content, err := loadTile(layer, tile, render)
			if err != nil {
				http.Error(w, err.Error(), http.StatusInternalServerError)
				return
			}
			w.Header().Set("Content-Type", "image/png")
			_, _ = w.Write(content)
		})
	}
}

// loadTile returns the tile's PNG from the user's cache directory, rendering it on first use.
func loadTile(layer string, tile maptile.Tile, render func(maptile.Tile) image.Image) ([]byte, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	path := filepath.Join(cacheDirectory, "crownline", "tiles-"+world.Revision, layer, fmt.Sprintf("%d-%d-%d.png", tile.Z, tile.X, tile.Y))
	if content, err := os.ReadFile(path); err == nil {
		return content, nil
	}

	var content bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&content, render(tile)); err != nil {
		return nil, err
	}
	if err := writeFileAtomically(path, content.Bytes()); err != nil {
		slog.Warn("tile not cached", "error", err)
	}
	return content.Bytes(), nil
}

// writeFileAtomically keeps a concurrent dev server from reading a partial file.
func writeFileAtomically(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	temporaryPath := fmt.Sprintf("%s.%d.tmp", path, os.Getpid())
	if err := os.WriteFile(temporaryPath, content, 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryPath, path)
}
