package providers

import (
	"encoding/json"
	"net/http"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

// Codes of the openAIP export format.
const (
	typeOther, typeRestricted, typeDanger, typeCTR, typeTMZ, typeTMA, typeFIS = 0, 1, 2, 4, 5, 7, 33
	classC, classD, classE, classNone                                         = 2, 3, 4, 8
)

type exportLimit struct {
	Value          int `json:"value"`
	Unit           int `json:"unit"`
	ReferenceDatum int `json:"referenceDatum"`
}

func newHeightFt(value int) exportLimit    { return exportLimit{value, 1, 0} }
func newAltitudeFt(value int) exportLimit  { return exportLimit{value, 1, 1} }
func newFlightLevel(value int) exportLimit { return exportLimit{value, 6, 2} }

type simulatedAirspace struct {
	name               string
	typeCode, class    int
	lower, upper       exportLimit
	secondLower        *exportLimit
	frequency, station string
	isByNotam          bool
	boundary           []offset
}

var airport = offset{15, 9}

// simulatedAirspaces keep 2 km from the launch site, except for the FIS sector around it.
var simulatedAirspaces = []simulatedAirspace{
	{
		name: "CTR Lindenfeld", typeCode: typeCTR, class: classD, lower: newHeightFt(0), upper: newAltitudeFt(4500),
		frequency: "119.550", station: "Lindenfeld Tower",
		boundary: slices.Concat(airport.moveBy(70, 2).traceArc(4, -20, 160), airport.moveBy(250, 2).traceArc(4, 160, 340)),
	},
	{
		name: "TMA Lindenfeld 1", typeCode: typeTMA, class: classC, lower: newAltitudeFt(5500), secondLower: new(newHeightFt(1000)),
		upper: newFlightLevel(100), frequency: "127.955", station: "Lindenfeld Radar", boundary: airport.traceArc(10, 0, 355),
	},
	{
		name: "TMA Lindenfeld 2", typeCode: typeTMA, class: classC, lower: newAltitudeFt(7500), upper: newFlightLevel(100),
		frequency: "127.955", station: "Lindenfeld Radar", boundary: airport.traceArc(14.5, 0, 355),
	},
	{
		name: "R-101 Steinmoos", typeCode: typeRestricted, class: classNone, lower: newHeightFt(0), upper: newAltitudeFt(5000),
		boundary: []offset{{6, -4.6}, {9.2, -4}, {10.4, -6.2}, {8.6, -8}, {5.8, -7.2}},
	},
	{
		name: "D-12 Tannberg", typeCode: typeDanger, class: classNone, lower: newHeightFt(0), upper: newFlightLevel(80),
		isByNotam: true, boundary: offset{-7, 5}.traceArc(2.5, 0, 355),
	},
	{
		name: "TMZ Weidental", typeCode: typeTMZ, class: classNone, lower: newHeightFt(1000), upper: newFlightLevel(75),
		frequency: "126.950", station: "Oberland Information", boundary: []offset{{-12, -5}, {-4.5, -3.8}, {-3.5, -9}, {-11, -10.2}},
	},
	{
		name: "Oberland", typeCode: typeOther, class: classE, lower: newHeightFt(2500), upper: newFlightLevel(100),
		boundary: []offset{{4, -14}, {4, 26}, {36, 30}, {42, 4}, {30, -16}},
	},
	{
		name: "FIS Oberland", typeCode: typeFIS, class: classNone, lower: newHeightFt(0), upper: newFlightLevel(100),
		frequency: "126.950", station: "Oberland Information", boundary: []offset{{-127, -145}, {-127, 134}, {135, 134}, {135, -145}},
	},
}

func registerOpenAIP(mux *http.ServeMux) {
	mux.HandleFunc("GET /openaip/de_asp.geojson", func(w http.ResponseWriter, _ *http.Request) {
		export := geojson.NewFeatureCollection()
		for _, entry := range simulatedAirspaces {
			export.Append(entry.toFeature())
		}
		w.Header().Set("Content-Type", "application/geo+json")
		_ = json.NewEncoder(w).Encode(export)
	})
}

func getOpenAIPEnvironment(baseURL string) map[string]string {
	return map[string]string{
		"AIRSPACE_EXPORT_URL":  baseURL + "/openaip/{country}_asp.geojson",
		"AIRSPACE_COUNTRIES":   "de",
		"AIRSPACE_ATTRIBUTION": "Simulated airspace",
	}
}

func (a simulatedAirspace) toFeature() *geojson.Feature {
	var ring orb.Ring
	for _, vertex := range a.boundary {
		ring = append(ring, vertex.toPoint())
	}
	feature := geojson.NewFeature(orb.Polygon{append(ring, ring[0])})
	feature.Properties = geojson.Properties{
		"name": a.name + " (simulated)", "type": a.typeCode, "icaoClass": a.class,
		"lowerLimit": a.lower, "upperLimit": a.upper, "byNotam": a.isByNotam,
	}
	if a.secondLower != nil {
		feature.Properties["lowerLimitMin"] = a.secondLower
	}
	if a.frequency != "" {
		feature.Properties["frequencies"] = []map[string]any{{"value": a.frequency, "name": a.station, "primary": true}}
	}
	return feature
}
