//go:build recorded

package obstacle_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/obstacle"
	"crownline/server/internal/testenv"
)

func TestRecordedRepliesLoadCompletely(t *testing.T) {
	for name, expected := range map[string]map[string]int{
		"cables_tegernsee":  {"power_line estimated=true": 6, "cable estimated=true": 6},
		"cables_tile_south": {"power_line estimated=true": 17},
		"turbines_fruges":   {"wind_turbine estimated=true": 15, "wind_turbine estimated=false": 18},
	} {
		obstacles, err := obstacle.ParseOverpass(testenv.ReadRecordedFile(t, "providers/osm/overpass_"+name+".json"))
		require.NoError(t, err)
		counts := map[string]int{}
		for _, entry := range obstacles {
			counts[fmt.Sprintf("%s estimated=%t", entry.Type, entry.IsHeightEstimated)]++
		}
		assert.Equal(t, expected, counts, name)
	}
}
