package obstacle

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"crownline/server/api"
)

const (
	metresPerFoot = 0.3048
	inchesPerFoot = 12
	// maxHeightM is above the tallest structure, so a larger value is an altitude or a typing error.
	maxHeightM = 1000

	// Defaults lie near the top of each kind's usual range.
	defaultMinorLineHeightM      = 20
	defaultLineHeightM           = 60
	defaultExtraHighLineHeightM  = 90
	defaultSurfaceLiftHeightM    = 20
	defaultCableHeightM          = 150
	defaultTurbineHeightM        = 250
	defaultTowerHeightM          = 60
	defaultMastHeightM           = 100
	defaultBroadcastTowerHeightM = 300

	minExtraHighVoltageV = 220_000
	// defaultTipToHubRatio stands in for an unknown rotor diameter.
	defaultTipToHubRatio = 1.75
)

var (
	metresPattern = regexp.MustCompile(`^(\d+(?:[.,]\d+)?) ?(m|ft|feet)?$`)
	feetPattern   = regexp.MustCompile(`^(\d+(?:\.\d+)?)' ?(?:(\d+(?:\.\d+)?)")?$`)
)

// getHeightM returns the top above the ground. The ele tag is an altitude and is never used.
func getHeightM(obstacleType api.ObstacleType, tags map[string]string) (heightM float64, isEstimated bool) {
	heightM = parseLengthM(tags["height"])
	if obstacleType == api.ObstacleTypeWindTurbine {
		return getTurbineHeightM(heightM, parseLengthM(tags["height:hub"]), parseLengthM(tags["rotor:diameter"]))
	}
	if heightM > 0 {
		return heightM, false
	}
	return getDefaultHeightM(obstacleType, tags), true
}

// getTurbineHeightM returns the blade tip. Mappers sometimes put the hub height in the height tag,
// or swap the two, so the larger reading counts. An unknown length is 0.
func getTurbineHeightM(taggedHeightM, hubHeightM, rotorDiameterM float64) (heightM float64, isEstimated bool) {
	switch {
	case hubHeightM > 0 && rotorDiameterM > 0:
		return max(taggedHeightM, hubHeightM+rotorDiameterM/2), false
	case taggedHeightM > hubHeightM:
		return taggedHeightM, false
	case hubHeightM > 0:
		return hubHeightM * defaultTipToHubRatio, true
	default:
		return defaultTurbineHeightM, true
	}
}

func getDefaultHeightM(obstacleType api.ObstacleType, tags map[string]string) float64 {
	switch {
	case tags["power"] == "minor_line":
		return defaultMinorLineHeightM
	case obstacleType == api.ObstacleTypePowerLine && getMaxVoltageV(tags["voltage"]) >= minExtraHighVoltageV:
		return defaultExtraHighLineHeightM
	case obstacleType == api.ObstacleTypePowerLine:
		return defaultLineHeightM
	case obstacleType == api.ObstacleTypeCable && surfaceLiftPattern.MatchString(tags["aerialway"]):
		return defaultSurfaceLiftHeightM
	case obstacleType == api.ObstacleTypeCable:
		return defaultCableHeightM
	case tags["man_made"] == "communications_tower":
		return defaultBroadcastTowerHeightM
	case tags["man_made"] == "tower" && tags["tower:type"] != "communication":
		return defaultTowerHeightM
	default:
		return defaultMastHeightM
	}
}

func getMaxVoltageV(tag string) int {
	maxVoltageV := 0
	for circuit := range strings.SplitSeq(tag, ";") {
		if voltageV, err := strconv.Atoi(strings.TrimSpace(circuit)); err == nil {
			maxVoltageV = max(maxVoltageV, voltageV)
		}
	}
	return maxVoltageV
}

// parseLengthM returns 0 for a tag that is absent, unreadable or implausible.
func parseLengthM(tag string) float64 {
	tag = strings.ToLower(strings.TrimSpace(tag))
	var lengthM float64
	if match := metresPattern.FindStringSubmatch(tag); match != nil {
		lengthM = parseNumber(match[1])
		if strings.HasPrefix(match[2], "f") {
			lengthM *= metresPerFoot
		}
	} else if match := feetPattern.FindStringSubmatch(tag); match != nil {
		lengthM = (parseNumber(match[1]) + parseNumber(match[2])/inchesPerFoot) * metresPerFoot
	}
	if lengthM > maxHeightM {
		return 0
	}
	return math.Round(lengthM*10) / 10
}

// parseNumber returns 0 for an empty group.
func parseNumber(digits string) float64 {
	value, _ := strconv.ParseFloat(strings.Replace(digits, ",", ".", 1), 64)
	return value
}
