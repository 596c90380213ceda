package airspace_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"crownline/server/api"
	"crownline/server/internal/airspace"
	"crownline/server/internal/bbox"
)

const (
	limits   = "AL GND\nAH FL65\n"
	header   = "AC R\nAN Mühldorf\n" + limits
	triangle = "DP 47:00:00 N 011:00:00 E\nDP 47:30:00 N 011:00:00 E\nDP 47:00:00 N 011:30:00 E\n"
	centre   = "V X=47:00:00 N 011:00:00 E\n"
)

func parseAll(t *testing.T, text string) []api.Airspace {
	t.Helper()
	file, err := airspace.ParseOpenAir(strings.NewReader(text))
	require.NoError(t, err, text)
	return file.Airspaces
}

func parseOne(t *testing.T, text string) api.Airspace {
	t.Helper()
	airspaces := parseAll(t, text)
	require.Len(t, airspaces, 1)
	return airspaces[0]
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestVersion2RecordsAreRead(t *testing.T) {
	parsed := parseOne(t, "AC D\nAY CTR\nAN Lindenfeld\nAG Tower\nAF 119.55\nAA NONE\nAL 300m AGL\nAH 4500ft AMSL\n"+triangle)

	assert.Equal(t, api.Airspace{
		ID: parsed.ID, Name: "Lindenfeld", Class: "D", Type: "ctr", IsPartTime: true,
		Lower:       api.AirspaceLimit{Value: 300, Unit: "m", Reference: "ground"},
		Upper:       api.AirspaceLimit{Value: 4500, Unit: "ft", Reference: "msl"},
		Frequencies: []api.AirspaceFrequency{{Mhz: "119.550", Name: "Tower"}},
		Rings:       []api.Coordinates{{11, 47, 11, 47.5, 11.5, 47}},
	}, parsed)
}

func TestVersion1ClassAndNameGiveClassAndType(t *testing.T) {
	for records, expected := range map[string]string{
		"AC D\nAN Lindenfeld":      "D other",
		"AC Q\nAN Range":           "unclassified danger",
		"AC P\nAN Reactor":         "unclassified prohibited",
		"AC CTR\nAN Lindenfeld":    "unclassified ctr",
		"AC TMZ\nAN Weidental":     "unclassified tmz",
		"AC D\nAN Lindenfeld CTR":  "D ctr",
		"AC G\nAN FIS Oberland":    "G fis",
		"AC C\nAN Sector, ask FIS": "C other",
	} {
		parsed := parseOne(t, records+"\n"+limits+triangle)
		assert.Equal(t, expected, string(parsed.Class)+" "+string(parsed.Type), records)
	}
}

func TestVersion1FrequencyIsTakenFromTheName(t *testing.T) {
	assert.Equal(t, []api.AirspaceFrequency{{Mhz: "126.950"}}, parseOne(t, "AC G\nAN FIS Oberland 126,95MHz\n"+limits+triangle).Frequencies)
}

func TestLimitsKeepValueUnitAndReference(t *testing.T) {
	for text, expected := range map[string]string{
		"SFC": "GND", "0 ft AGL": "GND", "UNL": "FL999", "FL 065": "FL65", "6500ft STD": "FL65",
		"4500 ft": "4500ft AMSL", "4500MSL": "4500ft AMSL", "4500F ALT": "4500ft AMSL", "2500 m amsl": "2500m AMSL",
		"1000 GND": "1000ft AGL", "1000FT ASFC": "1000ft AGL", "304,8m AGL": "304.8m AGL",
	} {
		assert.Equal(t, expected, airspace.FormatLimit(parseOne(t, "AC R\nAN A\nAL GND\nAH "+text+"\n"+triangle).Upper), text)
	}
}

func TestPositionsAreReadInEveryPublishedForm(t *testing.T) {
	for text, expected := range map[string]api.Coordinates{
		"54:25:00 N 010:40:00 E":  {10.66667, 54.41667},
		"45:15.531N 6:3.2E":       {6.05333, 45.25885},
		"5:3:1.8 S, 070:00:36 w":  {-70.01, -5.0505},
		"46:59:60 N 007:00:00 E":  {7, 47},
		"46.5 N 7.25 E * village": {7.25, 46.5},
	} {
		assert.Equal(t, expected, parseOne(t, header+"DP "+text+"\n"+triangle).Rings[0][:2], text)
	}
}

func TestFilesAsPeopleSaveThemGiveTheCleanResult(t *testing.T) {
	const clean = header + triangle
	for name, text := range map[string]string{
		"Latin-1":           encodeText(t, charmap.ISO8859_1, clean),
		"UTF-16":            encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), clean),
		"byte order mark":   "\ufeff" + clean,
		"decomposed accent": strings.Replace(clean, "ü", "u\u0308", 1),
		"CRLF":              strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(clean, "\n", "\r"),
		"comments":          "** Title\n" + strings.ReplaceAll(clean, "\n", " * note\n*\n\n"),
		"tabs":              strings.ReplaceAll(clean, " ", "\t "),
		"no last newline":   strings.TrimSpace(clean),
		"end-of-file mark":  clean + "\x1a",
		"closed ring":       clean + "DP 47:00:00 N 011:00:00 E\n",
		"styles":            "AC R\nSP 0,1,0,0,255\nSB 255,0,0\n" + header + "AT 47:10:00 N 011:10:00 E\nV Z=100\n" + triangle,
	} {
		assert.Equal(t, parseOne(t, clean), parseOne(t, text), name)
	}
}

func TestCircleEdgesStayWithinFiveMetresOfTheRadius(t *testing.T) {
	ring := bbox.DecodeCoordinates(parseOne(t, header+centre+"DC 2.5\n").Rings[0])

	for index, vertex := range ring {
		assert.InDelta(t, 4630, geo.DistanceHaversine(orb.Point{11, 47}, vertex), 1)
		assert.InDelta(t, 4630, geo.DistanceHaversine(orb.Point{11, 47}, geo.Midpoint(vertex, ring[(index+1)%len(ring)])), 6)
	}
}

func TestArcsTurnInTheStatedDirection(t *testing.T) {
	const northToSouth = "DB 47:06:00 N 011:00:00 E, 46:54:00 N 011:00:00 E\n"
	for records, expectedCentreLongitude := range map[string]float64{
		"DA 6,0,180\n":           11.073,
		"V D=-\nDA 6,0,180\n":    10.927,
		"DA 6,180,360\n":         10.927,
		northToSouth:             11.073,
		"V D=-\n" + northToSouth: 10.927,
	} {
		assert.InDelta(t, expectedCentreLongitude, bbox.Enclose(parseOne(t, header+centre+records).Rings[0]).Centre().Lon(), 0.001, records)
	}
}

func TestArcDirectionResetsAtEachAirspace(t *testing.T) {
	const halfCircle = centre + "DA 6,0,180\n"
	assert.Equal(t, parseOne(t, header+halfCircle), parseAll(t, header+"V D=-\n"+halfCircle+header+halfCircle)[1])
}

func TestErrorNamesTheLineAndTheCause(t *testing.T) {
	for text, expected := range map[string]string{
		"Airspace 2027\n" + header + triangle:      `line 1: "Airspace 2027" comes before the first AC`,
		header + "DP 47:00:00 N\n":                 `line 5: position "47:00:00 N"`,
		header + "DP 47:61:00 N 011:00:00 E\n":     "line 5: angle",
		header + "DP 91:00:00 N 011:00:00 E\n":     "line 5: position",
		header + "DC 2\n":                          "line 5: arc or circle has no centre",
		header + centre + "DC 0\n":                 "line 6: radius 0 NM",
		header + centre + "DA 2,5,90,180\n":        "line 6: DA",
		header + triangle + centre + "DC 2\n":      "line 9: a DC circle must be",
		header + "DY 47:00:00 N 011:00:00 E\n":     `line 5: record "DY" is not supported`,
		header + triangle + "AN Second\n":          "line 8: second AN record",
		"AC R\nAN A\nAL 4.500 ft\n":                `line 3: limit "4.500 ft"`,
		"AC R\nAN A\nAL GND\n" + triangle:          `line 1: airspace "A": AH record is missing`,
		header + triangle + header + triangle[:26]: `line 8: airspace "Mühldorf": boundary has 1 distinct vertices`,
		"* nothing\n":                              "file has no airspace",
		"PK\x03\x04\x00\x00":                       "not text",
	} {
		_, err := airspace.ParseOpenAir(strings.NewReader(text))
		assert.ErrorContains(t, err, expected, text)
	}
}

func TestUnknownTypeIsKeptWithAWarning(t *testing.T) {
	file, err := airspace.ParseOpenAir(strings.NewReader("AC D\nAY XYZ\nAN A\n" + limits + triangle))

	require.NoError(t, err)
	assert.Len(t, file.Airspaces, 1)
	assert.Equal(t, []string{`line 2: AY "XYZ" is unknown and does not set the airspace's type`}, file.Warnings)
}

func TestCableOfTwoVerticesBecomesAStripWithAWarning(t *testing.T) {
	file, err := airspace.ParseOpenAir(strings.NewReader(header + "DP 47:00:00 N 011:00:00 E\nDP 47:00:36 N 011:00:00 E\n"))

	require.NoError(t, err)
	assert.Equal(t, []api.Coordinates{{11.00033, 47, 11.00033, 47.01, 10.99967, 47.01, 10.99967, 47}}, file.Airspaces[0].Rings)
	assert.Equal(t, []string{`line 1: airspace "Mühldorf" has two vertices and becomes a strip 50 m wide`}, file.Warnings)
}

func TestFileOfTooManyVerticesIsRefused(t *testing.T) {
	_, err := airspace.ParseOpenAir(strings.NewReader(header + centre + strings.Repeat("DA 900,0,360\n", 14_000)))
	assert.ErrorContains(t, err, "exceeds 5000000 vertices")
}

func FuzzParseOpenAir(f *testing.F) {
	f.Add(header + triangle)
	f.Add(header + centre + "DC 2.5\n")
	f.Add("AC D\r\nAY CTR\r\nAN M\xfchl 119.55\r\nAF 119.55\r\nAL 300m AGL\r\nAH UNL\r\nV X=89:59N 179:59W\r\nV D=-\r\nDA 900,10,20\r\n")
	f.Add(header + centre + "DB 47:06:00 N 011:00:00 E, 46:54:00 N 011:00:00 E\n" + triangle)
	f.Fuzz(func(t *testing.T, text string) {
		file, err := airspace.ParseOpenAir(strings.NewReader(text))
		if err != nil {
			assert.Empty(t, file.Airspaces)
			assert.Regexp(t, `^(line \d+: |file )`, err.Error())
			return
		}
		for _, parsed := range file.Airspaces {
			_, err := json.Marshal(parsed)
			require.NoError(t, err)
			assert.True(t, parsed.Class.Valid() && parsed.Type.Valid() && parsed.Lower.Unit.Valid() && parsed.Upper.Unit.Valid())
			ring := parsed.Rings[0]
			require.GreaterOrEqual(t, len(ring), 6)
			for index := 0; index < len(ring); index += 2 {
				require.True(t, bbox.IsValidPoint(orb.Point{ring[index], ring[index+1]}))
			}
		}
	})
}
