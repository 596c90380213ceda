package airspace

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"crownline/server/api"
)

var (
	// openAirTypes holds the values of AY, which version 1 files put in AC.
	openAirTypes = map[string]api.AirspaceType{
		"R": api.AirspaceTypeRestricted, "OFR": api.AirspaceTypeRestricted, "TFR": api.AirspaceTypeRestricted,
		"GP": api.AirspaceTypeRestricted, "ZRT": api.AirspaceTypeRestricted, "RESTRICTED": api.AirspaceTypeRestricted,
		"N": api.AirspaceTypeRestricted, "NOTAM": api.AirspaceTypeRestricted,
		"Q": api.AirspaceTypeDanger, "ALERT": api.AirspaceTypeDanger, "WARNING": api.AirspaceTypeDanger, "DANGER": api.AirspaceTypeDanger,
		"P": api.AirspaceTypeProhibited, "ZIT": api.AirspaceTypeProhibited, "PROHIBITED": api.AirspaceTypeProhibited,
		"CTR": api.AirspaceTypeCTR, "MCTR": api.AirspaceTypeCTR,
		"TMA": api.AirspaceTypeTMA, "TMZ": api.AirspaceTypeTMZ, "RMZ": api.AirspaceTypeRMZ,
		"CTA": api.AirspaceTypeCTA, "LTA": api.AirspaceTypeCTA, "UTA": api.AirspaceTypeCTA,
		"ATZ": api.AirspaceTypeATZ, "MATZ": api.AirspaceTypeATZ, "HTZ": api.AirspaceTypeATZ, "TIZ": api.AirspaceTypeATZ,
		"TRA": api.AirspaceTypeReserved, "TSA": api.AirspaceTypeReserved, "MTA": api.AirspaceTypeReserved,
		"W": api.AirspaceTypeSporting, "GSEC": api.AirspaceTypeSporting, "ASRA": api.AirspaceTypeSporting,
		"ZSM": api.AirspaceTypeProtected,
		"FIR": api.AirspaceTypeFIR, "UIR": api.AirspaceTypeFIR, "ACCSEC": api.AirspaceTypeFIR,
		"FIS":  api.AirspaceTypeFIS,
		"ADIZ": api.AirspaceTypeOther, "AWY": api.AirspaceTypeOther, "MTR": api.AirspaceTypeOther, "TIA": api.AirspaceTypeOther,
		"TRAFR": api.AirspaceTypeOther, "TRZ": api.AirspaceTypeOther, "VFRR": api.AirspaceTypeOther, "VFRSEC": api.AirspaceTypeOther,
		"CUSTOM": api.AirspaceTypeOther, "NONE": api.AirspaceTypeOther, "OTHER": api.AirspaceTypeOther,
		"UNC": api.AirspaceTypeOther, "UNCLASSIFIED": api.AirspaceTypeOther,
	}

	classPattern      = regexp.MustCompile(`^[A-G]$`)
	typeInNamePattern = regexp.MustCompile(`\b(CTR|TMA|CTA|TMZ|RMZ|ATZ|FIS)\b`)

	// requiredRecords occur exactly once in an airspace. A second one means that an AC is missing.
	requiredRecords = []string{"AN", "AL", "AH"}
)

// openAirBlock collects the records from one AC to the next.
type openAirBlock struct {
	lineNumber  int
	airspace    api.Airspace
	station     string
	seenRecords map[string]bool
	boundary    openAirBoundary
}

func newOpenAirBlock(lineNumber int) *openAirBlock {
	return &openAirBlock{
		lineNumber:  lineNumber,
		airspace:    api.Airspace{Class: api.AirspaceClassUnclassified, Type: api.AirspaceTypeOther, Frequencies: []api.AirspaceFrequency{}},
		seenRecords: map[string]bool{},
	}
}

func (b *openAirBlock) applyRecord(record, value string) (warning string, err error) {
	if b.seenRecords[record] && slices.Contains(requiredRecords, record) {
		return "", fmt.Errorf("second %s record in the airspace of line %d; an AC record is missing", record, b.lineNumber)
	}
	b.seenRecords[record] = true

	switch record {
	case "AC":
		return b.setClass(strings.ToUpper(value)), nil
	case "AY":
		return b.setType(record, strings.ToUpper(value)), nil
	case "AF":
		return b.addFrequency(value), nil
	case "AN":
		b.airspace.Name = value
	case "AG":
		b.station = value
	case "AA":
		b.airspace.IsPartTime = true
	case "AL":
		b.airspace.Lower, err = parseOpenAirLimit(value)
	case "AH":
		b.airspace.Upper, err = parseOpenAirLimit(value)
	case "AI", "AT", "AX", "SP", "SB":
		// Identifier, label position, transponder code, pen and brush.
	default:
		err = b.boundary.applyRecord(record, strings.ToUpper(value))
	}
	return "", err
}

// setClass reads "D" as class D. A danger area is "Q".
func (b *openAirBlock) setClass(value string) (warning string) {
	if !classPattern.MatchString(value) {
		return b.setType("AC", value)
	}
	b.airspace.Class = api.AirspaceClass(value)
	return ""
}

func (b *openAirBlock) setType(record, value string) (warning string) {
	airspaceType, isKnown := openAirTypes[value]
	if !isKnown {
		return fmt.Sprintf("%s %.40q is unknown and does not set the airspace's type", record, value)
	}
	if airspaceType != api.AirspaceTypeOther {
		b.airspace.Type = airspaceType
	}
	return ""
}

func (b *openAirBlock) addFrequency(value string) (warning string) {
	mhz, isFound := findFrequency(value)
	if !isFound {
		return fmt.Sprintf("AF %.40q is not a frequency from 118 to 137 MHz and is left out", value)
	}
	b.airspace.Frequencies = append(b.airspace.Frequencies, api.AirspaceFrequency{Mhz: mhz})
	return ""
}

// isStyleOnly reports a version 1 block that only sets the pen or brush of a class.
func (b *openAirBlock) isStyleOnly() bool {
	hasStyle := b.seenRecords["SP"] || b.seenRecords["SB"]
	return hasStyle && !b.seenRecords["AN"] && len(b.boundary.points) == 0
}

func (b *openAirBlock) toAirspace() (api.Airspace, error) {
	for _, record := range requiredRecords {
		if !b.seenRecords[record] {
			return api.Airspace{}, fmt.Errorf("%s record is missing", record)
		}
	}
	ring, err := encodeRing(b.boundary.points)
	if err != nil {
		return api.Airspace{}, err
	}
	airspace := b.airspace
	airspace.Rings = []api.Coordinates{ring}
	if !b.seenRecords["AY"] && airspace.Type == api.AirspaceTypeOther {
		airspace.Type = inferType(airspace)
	}
	if mhz, isFound := findFrequency(airspace.Name); isFound && len(airspace.Frequencies) == 0 {
		airspace.Frequencies = []api.AirspaceFrequency{{Mhz: mhz}}
	}
	if len(airspace.Frequencies) > 0 {
		airspace.Frequencies[0].Name = b.station
	}
	return assignID(airspace)
}

// inferType reads the type from a version 1 name. FIS sectors never warn, so a name cannot turn
// class A to D into one.
func inferType(airspace api.Airspace) api.AirspaceType {
	airspaceType, isFound := openAirTypes[typeInNamePattern.FindString(strings.ToUpper(airspace.Name))]
	isControlled := slices.Contains([]api.AirspaceClass{api.AirspaceClassA, api.AirspaceClassB, api.AirspaceClassC, api.AirspaceClassD}, airspace.Class)
	if !isFound || (airspaceType == api.AirspaceTypeFIS && isControlled) {
		return api.AirspaceTypeOther
	}
	return airspaceType
}
