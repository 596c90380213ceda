package providers

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/paulmach/orb"
)

type osmTags map[string]string

// simulatedObstacle is a node when it has one position, and a way otherwise.
type simulatedObstacle struct {
	tags      osmTags
	positions []offset
}

var turbineTags = osmTags{"power": "generator", "generator:source": "wind", "height:hub": "135", "rotor:diameter": "130"}

// simulatedObstacles keep 1.2 km from the launch site. An element's id is its index plus one.
var simulatedObstacles = []simulatedObstacle{
	{osmTags{"power": "line", "voltage": "110000"}, []offset{{1.4, -14}, {3, -9}, {3, -3}, {3, 3}, {3, 9}, {5.2, 15}}},
	{osmTags{"power": "line", "voltage": "380000"}, []offset{{-18, -1}, {-9, -2.2}, {-3, -2.6}, {3, -3}, {9, -2.6}, {16, -3.8}, {27, -3}}},
	{osmTags{"power": "minor_line", "voltage": "20000"}, []offset{{-4.6, -0.8}, {-3.1, 0.6}, {-1.7, 1.5}, {-0.2, 1.9}, {1.4, 2.8}, {3, 3}}},
	{osmTags{"power": "minor_line", "voltage": "20000"}, []offset{{3, 6}, {5.5, 6.4}, {7.4, 5.7}, {9.6, 6.5}}},
	{osmTags{"aerialway": "gondola"}, []offset{{-2.4, -6.2}, {-1.5, -8.1}}},
	{osmTags{"man_made": "mast", "height": "120"}, []offset{{1.5, -1.8}}},
	{osmTags{"man_made": "mast"}, []offset{{-2.2, -0.9}}},
	{osmTags{"man_made": "communications_tower", "height": "165 m"}, []offset{{-3.2, 4.1}}},
	{osmTags{"man_made": "chimney", "height": "85"}, []offset{{12.5, -2.9}}},
	{turbineTags, []offset{{5.7, 3.1}}},
	{turbineTags, []offset{{6.3, 3.5}}},
	{turbineTags, []offset{{6.9, 3.9}}},
	{turbineTags, []offset{{6.1, 2.5}}},
	{turbineTags, []offset{{6.7, 2.9}}},
	{turbineTags, []offset{{7.3, 3.3}}},
}

func registerOverpass(mux *http.ServeMux) {
	mux.HandleFunc("POST /overpass/api/interpreter", func(w http.ResponseWriter, request *http.Request) {
		var south, west, north, east float64
		_, boxSetting, _ := strings.Cut(request.FormValue("data"), "[bbox:")
		if _, err := fmt.Sscanf(boxSetting, "%g,%g,%g,%g]", &south, &west, &north, &east); err != nil {
			http.Error(w, "query has no bbox setting", http.StatusBadRequest)
			return
		}
		elements := []map[string]any{}
		for index, entry := range simulatedObstacles {
			if entry.toLine().Bound().Intersects(orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}) {
				elements = append(elements, entry.toElement(index+1))
			}
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(map[string]any{"version": 0.6, "generator": "Simulated Overpass", "elements": elements})
	})
}

func getOverpassEnvironment(baseURL string) map[string]string {
	return map[string]string{
		"OVERPASS_URL":         baseURL + "/overpass/api/interpreter",
		"OVERPASS_RATE_LIMIT":  "1000/1s",
		"OBSTACLE_ATTRIBUTION": "Simulated obstacles",
	}
}

func (o simulatedObstacle) toLine() orb.LineString {
	line := make(orb.LineString, len(o.positions))
	for index, position := range o.positions {
		line[index] = position.toPoint()
	}
	return line
}

func (o simulatedObstacle) toElement(id int) map[string]any {
	line := o.toLine()
	if len(line) == 1 {
		return map[string]any{"type": "node", "id": id, "tags": o.tags, "lat": line[0].Lat(), "lon": line[0].Lon()}
	}
	geometry := make([]map[string]float64, len(line))
	for index, point := range line {
		geometry[index] = map[string]float64{"lat": point.Lat(), "lon": point.Lon()}
	}
	return map[string]any{"type": "way", "id": id, "tags": o.tags, "geometry": geometry}
}
