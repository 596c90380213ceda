package airspace

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"crownline/server/api"
	"crownline/server/internal/bbox"
)

const (
	// anglePattern is degrees, optionally with minutes and seconds. The last part may have decimals.
	anglePattern    = `(\d{1,3}(?: ?: ?\d{1,2}){0,2}(?:[.,]\d+)?)`
	positionPattern = anglePattern + ` ?([NS])[ ,]*` + anglePattern + ` ?([EW])`

	// sexagesimalBase is also accepted as a count of minutes or seconds, which publishers round up to.
	sexagesimalBase = 60
)

var (
	onePositionPattern = regexp.MustCompile(`^` + positionPattern + `$`)
	twoPositionPattern = regexp.MustCompile(`^` + positionPattern + `[ ,]+` + positionPattern + `$`)
	decimalPattern     = regexp.MustCompile(`^-?(\d{1,6}([.,]\d*)?|[.,]\d+)$`)
	flightLevelPattern = regexp.MustCompile(`^FL ?(\d{1,3})$`)
	// heightPattern refuses three decimals, because "4.500" may mean 4500.
	heightPattern = regexp.MustCompile(`^(-?\d{1,6}(?:[.,]\d{1,2})?) ?(FT|F|FEET|M)? ?(AMSL|MSL|ALT|AGL|AGND|GND|ASFC|SFC|STD)?$`)
)

func parseOpenAirLimit(text string) (api.AirspaceLimit, error) {
	upperText := strings.ToUpper(text)
	switch upperText {
	case "GND", "SFC", "0":
		return surfaceLimit, nil
	case "UNL", "UNLIM", "UNLTD", "UNLIMITED":
		return unlimitedLimit, nil
	}
	if match := flightLevelPattern.FindStringSubmatch(upperText); match != nil {
		value, err := parseDecimal(match[1])
		return newLimit(value, api.AirspaceLimitUnitFlightLevel, api.AirspaceLimitReferenceStandard), err
	}
	match := heightPattern.FindStringSubmatch(upperText)
	if match == nil {
		return api.AirspaceLimit{}, fmt.Errorf("limit %.40q is not GND, UNL, a flight level such as FL65, or a height such as 4500ft AMSL or 300m AGL", text)
	}
	unit := api.AirspaceLimitUnitFeet
	if match[2] == "M" {
		unit = api.AirspaceLimitUnitMetres
	}
	value, err := parseDecimal(match[1])
	return newLimit(value, unit, getReference(match[3])), err
}

// getReference takes a height without a datum as MSL.
func getReference(datum string) api.AirspaceLimitReference {
	switch datum {
	case "AGL", "AGND", "GND", "ASFC", "SFC":
		return api.AirspaceLimitReferenceGround
	case "STD":
		return api.AirspaceLimitReferenceStandard
	default:
		return api.AirspaceLimitReferenceMSL
	}
}

func parseDecimal(text string) (float64, error) {
	text = strings.TrimSpace(text)
	if !decimalPattern.MatchString(text) {
		return 0, fmt.Errorf("%.40q is not a number", text)
	}
	return strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
}

func parsePosition(text string) (orb.Point, error) {
	match := onePositionPattern.FindStringSubmatch(text)
	if match == nil {
		return orb.Point{}, fmt.Errorf("position %.60q is not of the form 54:25:00 N 010:40:00 E", text)
	}
	return convertPosition(match[1:])
}

func parsePositionPair(text string) (start, end orb.Point, err error) {
	match := twoPositionPattern.FindStringSubmatch(text)
	if match == nil {
		return start, end, fmt.Errorf("%.80q is not two positions of the form 54:25:00 N 010:40:00 E", text)
	}
	if start, err = convertPosition(match[1:5]); err != nil {
		return start, end, err
	}
	end, err = convertPosition(match[5:])
	return start, end, err
}

// convertPosition takes the four groups of positionPattern.
func convertPosition(groups []string) (orb.Point, error) {
	latitudeDeg, err := parseAngle(groups[0], groups[1] == "S")
	if err != nil {
		return orb.Point{}, err
	}
	longitudeDeg, err := parseAngle(groups[2], groups[3] == "W")
	if err != nil {
		return orb.Point{}, err
	}
	point := orb.Point{longitudeDeg, latitudeDeg}
	if !bbox.IsValidPoint(point) {
		return orb.Point{}, fmt.Errorf("position %.60q is outside ±90° of latitude or ±180° of longitude", strings.Join(groups, " "))
	}
	return point, nil
}

func parseAngle(text string, isNegative bool) (float64, error) {
	degrees, divisor := 0.0, 1.0
	for index, part := range strings.Split(text, ":") {
		value, err := parseDecimal(part)
		if err != nil {
			return 0, err
		}
		if index > 0 && value > sexagesimalBase {
			return 0, fmt.Errorf("angle %.40q has over %d minutes or seconds", text, sexagesimalBase)
		}
		degrees += value / divisor
		divisor *= sexagesimalBase
	}
	if isNegative {
		return -degrees, nil
	}
	return degrees, nil
}
