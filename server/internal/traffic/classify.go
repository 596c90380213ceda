package traffic

import (
	_ "embed"
	"strings"

	"crownline/server/api"
)

//go:embed designators.txt
var designatorTable string

var categoryByDesignator = parseDesignatorTable(designatorTable)

// classifyAircraft takes the ADS-B emitter category and the ICAO type designator. A1 to A6 are
// weight classes that hold jets and propeller aircraft alike, so the designator decides there.
func classifyAircraft(emitterCategory, designator string) api.TrafficCategory {
	switch emitterCategory {
	case "A7":
		return api.TrafficCategoryHeli
	case "B1":
		return api.TrafficCategoryGlider
	case "B2":
		return api.TrafficCategoryBalloon
	}
	if category, isKnown := categoryByDesignator[designator]; isKnown {
		return category
	}
	switch emitterCategory {
	case "A3", "A4", "A5", "A6":
		return api.TrafficCategoryJet
	default:
		return api.TrafficCategoryUnknown
	}
}

// isSurfaceVehicle leaves out C3 to C5, which are obstacles such as tethered balloons.
func isSurfaceVehicle(emitterCategory string) bool {
	return emitterCategory == "C1" || emitterCategory == "C2"
}

func parseDesignatorTable(table string) map[string]api.TrafficCategory {
	categories := map[string]api.TrafficCategory{}
	for line := range strings.Lines(table) {
		fields := strings.Fields(line)
		if len(fields) == 0 || fields[0] == "#" {
			continue
		}
		for _, designator := range fields[1:] {
			categories[designator] = api.TrafficCategory(fields[0])
		}
	}
	return categories
}
