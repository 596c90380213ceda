package airspace

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"github.com/paulmach/orb"
	"golang.org/x/text/unicode/norm"

	"crownline/server/api"
	"crownline/server/internal/bbox"
)

const (
	minRingVertexCount   = 3
	idBytes              = 8
	unlimitedFlightLevel = 999
	feetPerFlightLevel   = 100
	metresPerFoot        = 0.3048
)

var (
	surfaceLimit   = api.AirspaceLimit{Value: 0, Unit: api.AirspaceLimitUnitFeet, Reference: api.AirspaceLimitReferenceGround}
	unlimitedLimit = api.AirspaceLimit{Value: unlimitedFlightLevel, Unit: api.AirspaceLimitUnitFlightLevel, Reference: api.AirspaceLimitReferenceStandard}

	// frequencyPattern matches the VHF airband, 118 to 136 MHz.
	frequencyPattern = regexp.MustCompile(`\b(11[89]|12\d|13[0-6])[.,](\d{1,3})(?:\D|$)`)
)

// newLimit returns a limit in the API's form, where only flight levels refer to standard pressure.
func newLimit(value float64, unit api.AirspaceLimitUnit, reference api.AirspaceLimitReference) api.AirspaceLimit {
	switch {
	case unit == api.AirspaceLimitUnitFlightLevel:
		reference = api.AirspaceLimitReferenceStandard
	case reference == api.AirspaceLimitReferenceStandard && unit == api.AirspaceLimitUnitFeet:
		value, unit = value/feetPerFlightLevel, api.AirspaceLimitUnitFlightLevel
	case reference == api.AirspaceLimitReferenceStandard:
		value, unit = value/metresPerFoot/feetPerFlightLevel, api.AirspaceLimitUnitFlightLevel
	case reference == api.AirspaceLimitReferenceGround && value == 0:
		return surfaceLimit
	}
	return api.AirspaceLimit{Value: value, Unit: unit, Reference: reference}
}

// FormatLimit returns a limit as OpenAir writes it.
func FormatLimit(limit api.AirspaceLimit) string {
	value := strconv.FormatFloat(limit.Value, 'f', -1, 64)
	switch {
	case limit == surfaceLimit:
		return "GND"
	case limit.Unit == api.AirspaceLimitUnitFlightLevel:
		return "FL" + value
	case limit.Reference == api.AirspaceLimitReferenceGround:
		return value + string(limit.Unit) + " AGL"
	default:
		return value + string(limit.Unit) + " AMSL"
	}
}

// findFrequency returns the first airband frequency in text, with three decimals.
func findFrequency(text string) (mhz string, isFound bool) {
	match := frequencyPattern.FindStringSubmatch(text)
	if match == nil {
		return "", false
	}
	return match[1] + "." + (match[2] + "00")[:3], true
}

// cleanText composes accents and collapses spaces and control characters.
func cleanText(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(norm.NFC.String(text), isSeparator), " ")
}

// encodeRing accepts an open or a closed ring.
func encodeRing(points []orb.Point) (api.Coordinates, error) {
	ring := bbox.EncodeCoordinates(points)
	if last := len(ring) - 2; last > 0 && ring[0] == ring[last] && ring[1] == ring[last+1] {
		ring = ring[:last]
	}
	if len(ring) < 2*minRingVertexCount {
		return nil, fmt.Errorf("boundary has %d distinct vertices; it needs %d", len(ring)/2, minRingVertexCount)
	}
	return ring, nil
}

// assignID derives the id from the content, since OpenAir files have no ids.
func assignID(airspace api.Airspace) (api.Airspace, error) {
	content, err := json.Marshal(airspace)
	if err != nil {
		return api.Airspace{}, fmt.Errorf("encode airspace: %w", err)
	}
	digest := sha256.Sum256(content)
	airspace.ID = fmt.Sprintf("%x", digest[:idBytes])
	return airspace, nil
}

func isFISSector(airspace api.Airspace) bool {
	return airspace.Type == api.AirspaceTypeFIS && len(airspace.Frequencies) > 0
}
