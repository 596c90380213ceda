package airspace

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"

	"crownline/server/api"
	"crownline/server/internal/bbox"
)

var (
	openAIPClasses = map[int]api.AirspaceClass{
		0: api.AirspaceClassA, 1: api.AirspaceClassB, 2: api.AirspaceClassC, 3: api.AirspaceClassD, 4: api.AirspaceClassE, 5: api.AirspaceClassF, 6: api.AirspaceClassG,
	}
	openAIPTypes = map[int]api.AirspaceType{
		1: api.AirspaceTypeRestricted, 29: api.AirspaceTypeRestricted,
		2: api.AirspaceTypeDanger, 17: api.AirspaceTypeDanger, 18: api.AirspaceTypeDanger,
		3: api.AirspaceTypeProhibited,
		4: api.AirspaceTypeCTR, 36: api.AirspaceTypeCTR,
		5: api.AirspaceTypeTMZ,
		6: api.AirspaceTypeRMZ,
		7: api.AirspaceTypeTMA,
		8: api.AirspaceTypeReserved, 9: api.AirspaceTypeReserved, 25: api.AirspaceTypeReserved,
		10: api.AirspaceTypeFIR, 11: api.AirspaceTypeFIR, 27: api.AirspaceTypeFIR,
		13: api.AirspaceTypeATZ, 14: api.AirspaceTypeATZ, 20: api.AirspaceTypeATZ, 23: api.AirspaceTypeATZ,
		19: api.AirspaceTypeProtected,
		21: api.AirspaceTypeSporting, 28: api.AirspaceTypeSporting,
		26: api.AirspaceTypeCTA, 34: api.AirspaceTypeCTA, 35: api.AirspaceTypeCTA,
		33: api.AirspaceTypeFIS,
	}
	openAIPUnits      = map[int]api.AirspaceLimitUnit{0: api.AirspaceLimitUnitMetres, 1: api.AirspaceLimitUnitFeet, 6: api.AirspaceLimitUnitFlightLevel}
	openAIPReferences = map[int]api.AirspaceLimitReference{0: api.AirspaceLimitReferenceGround, 1: api.AirspaceLimitReferenceMSL, 2: api.AirspaceLimitReferenceStandard}
)

type openAIPFeature struct {
	Geometry   *geojson.Geometry `json:"geometry"`
	Properties openAIPProperties `json:"properties"`
}

type openAIPProperties struct {
	Name          string        `json:"name"`
	Type          int           `json:"type"`
	ICAOClass     *int          `json:"icaoClass"`
	LowerLimit    *openAIPLimit `json:"lowerLimit"`
	LowerLimitMin *openAIPLimit `json:"lowerLimitMin"`
	UpperLimit    *openAIPLimit `json:"upperLimit"`
	ByNotam       bool          `json:"byNotam"`
	OnDemand      bool          `json:"onDemand"`
	OnRequest     bool          `json:"onRequest"`
	ActiveFrom    string        `json:"activeFrom"`
	ActiveUntil   string        `json:"activeUntil"`
	Frequencies   []struct {
		Value   string `json:"value"`
		Name    string `json:"name"`
		Primary bool   `json:"primary"`
	} `json:"frequencies"`
}

type openAIPLimit struct {
	Value          *float64 `json:"value"`
	Unit           *int     `json:"unit"`
	ReferenceDatum *int     `json:"referenceDatum"`
}

// ParseOpenAIP reads one country's GeoJSON export. An error names the feature at fault.
func ParseOpenAIP(content []byte) ([]api.Airspace, error) {
	var export struct {
		Features []openAIPFeature `json:"features"`
	}
	if err := json.Unmarshal(content, &export); err != nil {
		return nil, fmt.Errorf("decode GeoJSON: %w", err)
	}
	if export.Features == nil {
		return nil, errors.New("GeoJSON has no features array")
	}
	var airspaces []api.Airspace
	for index, feature := range export.Features {
		parts, err := feature.toAirspaces()
		if err != nil {
			return nil, fmt.Errorf("feature %d (%q): %w", index, feature.Properties.Name, err)
		}
		airspaces = append(airspaces, parts...)
	}
	return airspaces, nil
}

// toAirspaces returns one airspace per polygon.
func (f openAIPFeature) toAirspaces() ([]api.Airspace, error) {
	template, err := f.Properties.toAirspace()
	if err != nil {
		return nil, err
	}
	polygons := listPolygons(f.Geometry)
	if len(polygons) == 0 {
		return nil, errors.New("geometry is not a Polygon or MultiPolygon")
	}
	airspaces := make([]api.Airspace, len(polygons))
	for index, polygon := range polygons {
		if template.Rings, err = encodePolygon(polygon); err != nil {
			return nil, err
		}
		if airspaces[index], err = assignID(template); err != nil {
			return nil, err
		}
	}
	return airspaces, nil
}

func listPolygons(geometry *geojson.Geometry) orb.MultiPolygon {
	if geometry == nil {
		return nil
	}
	if polygon, ok := geometry.Coordinates.(orb.Polygon); ok {
		return orb.MultiPolygon{polygon}
	}
	polygons, _ := geometry.Coordinates.(orb.MultiPolygon)
	return polygons
}

func encodePolygon(polygon orb.Polygon) (rings []api.Coordinates, err error) {
	if len(polygon) == 0 {
		return nil, errors.New("polygon has no ring")
	}
	rings = make([]api.Coordinates, len(polygon))
	for index, ring := range polygon {
		for _, point := range ring {
			// An export may continue past ±180 to keep a ring in one piece.
			if !bbox.IsValidPoint(bbox.MoveNear(point, 0)) {
				return nil, fmt.Errorf("latitude %g is outside ±90", point.Lat())
			}
		}
		if rings[index], err = encodeRing(ring); err != nil {
			return nil, err
		}
	}
	return rings, nil
}

func (p openAIPProperties) toAirspace() (airspace api.Airspace, err error) {
	airspace = api.Airspace{
		Name:        cleanText(p.Name),
		Class:       api.AirspaceClassUnclassified,
		Type:        api.AirspaceTypeOther,
		Frequencies: p.listFrequencies(),
		IsPartTime:  p.ByNotam || p.OnDemand || p.OnRequest || p.ActiveFrom != "" || p.ActiveUntil != "",
	}
	if airspaceType, ok := openAIPTypes[p.Type]; ok {
		airspace.Type = airspaceType
	}
	if p.ICAOClass != nil && openAIPClasses[*p.ICAOClass] != "" {
		airspace.Class = openAIPClasses[*p.ICAOClass]
	}
	if airspace.Lower, err = p.LowerLimit.toLimit("lowerLimit"); err != nil {
		return api.Airspace{}, err
	}
	if airspace.Upper, err = p.UpperLimit.toLimit("upperLimit"); err != nil {
		return api.Airspace{}, err
	}
	if p.LowerLimitMin != nil {
		secondLower, err := p.LowerLimitMin.toLimit("lowerLimitMin")
		if err != nil {
			return api.Airspace{}, err
		}
		airspace.SecondLower = &secondLower
	}
	return airspace, nil
}

func (p openAIPProperties) listFrequencies() []api.AirspaceFrequency {
	frequencies := []api.AirspaceFrequency{}
	primaryCount := 0
	for _, candidate := range p.Frequencies {
		mhz, isFound := findFrequency(candidate.Value)
		if !isFound {
			continue
		}
		frequency := api.AirspaceFrequency{Mhz: mhz, Name: cleanText(candidate.Name)}
		if candidate.Primary {
			frequencies = slices.Insert(frequencies, primaryCount, frequency)
			primaryCount++
		} else {
			frequencies = append(frequencies, frequency)
		}
	}
	return frequencies
}

func (l *openAIPLimit) toLimit(property string) (api.AirspaceLimit, error) {
	if l == nil || l.Value == nil || l.Unit == nil || l.ReferenceDatum == nil {
		return api.AirspaceLimit{}, fmt.Errorf("%s needs value, unit and referenceDatum", property)
	}
	unit, reference := openAIPUnits[*l.Unit], openAIPReferences[*l.ReferenceDatum]
	if unit == "" || reference == "" {
		return api.AirspaceLimit{}, fmt.Errorf("%s has unknown unit %d or referenceDatum %d", property, *l.Unit, *l.ReferenceDatum)
	}
	return newLimit(*l.Value, unit, reference), nil
}
