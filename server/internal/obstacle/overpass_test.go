package obstacle_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/obstacle"
)

const turbineTags = `"power":"generator","generator:source":"wind"`

func createNode(tags string) string {
	return `{"type":"node","id":1,"lat":47.2,"lon":11.2,"tags":{` + tags + `}}`
}

// createWay returns a way from 11.4° E to 11.6° E, across a cell boundary.
func createWay(tags string) string {
	return `{"type":"way","id":1,"geometry":[{"lat":47.2,"lon":11.4},{"lat":47.3,"lon":11.6}],"tags":{` + tags + `}}`
}

func createReply(elements ...string) string {
	return `{"elements":[` + strings.Join(elements, ",") + `]}`
}

func parseElements(t *testing.T, elements ...string) []api.Obstacle {
	t.Helper()
	obstacles, err := obstacle.ParseOverpass([]byte(createReply(elements...)))
	require.NoError(t, err)
	return obstacles
}

func TestHeightIsReadInEveryTaggedForm(t *testing.T) {
	for tag, expectedM := range map[string]float64{"45": 45, "45 m": 45, "45m": 45, "45,5": 45.5, "150 ft": 45.7, `7'4\"`: 2.2, "100'": 30.5} {
		mast := parseElements(t, createNode(`"man_made":"mast","height":"`+tag+`"`))[0]
		assert.InDelta(t, expectedM, mast.HeightM, 1e-9, tag)
		assert.False(t, mast.IsHeightEstimated, tag)
	}
}

func TestUnknownHeightTakesAnEstimatedDefault(t *testing.T) {
	for element, expectedM := range map[string]float64{
		createWay(`"power":"line"`):                           60,
		createWay(`"power":"line","voltage":"110000;380000"`): 90,
		createWay(`"power":"minor_line"`):                     20,
		createWay(`"aerialway":"gondola"`):                    150,
		createWay(`"aerialway":"t-bar"`):                      20,
		createNode(turbineTags):                               250,
		createNode(turbineTags + `,"height:hub":"100"`):       175,
		createNode(`"man_made":"mast","ele":"640"`):           100,
		createNode(`"man_made":"mast","height":"tall"`):       100,
		createNode(`"man_made":"mast","height":"0"`):          100,
		createNode(`"man_made":"mast","height":"1640"`):       100,
		createNode(`"man_made":"communications_tower"`):       300,
	} {
		parsed := parseElements(t, element)[0]
		assert.InDelta(t, expectedM, parsed.HeightM, 1e-9, element)
		assert.True(t, parsed.IsHeightEstimated, element)
	}
}

func TestTurbineHeightIsTheLargerOfHeightAndBladeTip(t *testing.T) {
	for tags, expectedM := range map[string]float64{
		`"height":"84","height:hub":"84","rotor:diameter":"70"`:  119,
		`"height":"84","height:hub":"119","rotor:diameter":"70"`: 154,
		`"height":"130","height:hub":"84","rotor:diameter":"70"`: 130,
		`"height":"130"`: 130,
	} {
		assert.InDelta(t, expectedM, parseElements(t, createNode(turbineTags+","+tags))[0].HeightM, 1e-9, tags)
	}
}

func TestNodeAndWayWithOneNumberHaveDifferentIDs(t *testing.T) {
	obstacles := parseElements(t, createNode(turbineTags), createWay(`"power":"line"`))

	assert.Equal(t, "node/1", obstacles[0].ID)
	assert.Equal(t, "way/1", obstacles[1].ID)
}

func TestTowerMappedAsAWayBecomesOnePoint(t *testing.T) {
	assert.Equal(t, api.Coordinates{11.5, 47.25}, parseElements(t, createWay(`"man_made":"tower"`))[0].Coordinates)
}

func TestUndergroundLineIsNoObstacle(t *testing.T) {
	assert.Empty(t, parseElements(t, createWay(`"power":"line","location":"underground"`)))
}
