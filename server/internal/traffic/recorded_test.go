//go:build recorded

package traffic_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/testenv"
	"crownline/server/internal/traffic"
)

func TestRecordedPointQueryLoadsCompletely(t *testing.T) {
	targets, err := traffic.ParseReadsb(testenv.ReadRecordedFile(t, "providers/adsb/adsb_lol_point.json"), time.UnixMilli(1785336058500))
	require.NoError(t, err)

	counts := map[string]int{}
	for _, target := range targets {
		counts[string(target.Category)]++
		if target.IsOnGround {
			counts["on ground"]++
		}
		if strings.HasPrefix(target.Icao24, "~") {
			counts["not ICAO"]++
		}
	}
	t.Log(counts)
	assert.Len(t, targets, 657)
	assert.Equal(t, 107, counts["on ground"])
	assert.Equal(t, 8, counts["not ICAO"])
	// 18 send category A7. A Bell 407 that sends A1 is known by its designator.
	assert.Equal(t, 18+1, counts["heli"])
}
