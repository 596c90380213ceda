//go:build recorded

package tiles

import (
	"encoding/binary"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRecordedCoastalTileDecodesWithoutSeaFloor(t *testing.T) {
	content, err := os.ReadFile(filepath.Join(os.Getenv("RECORDED_DATA_DIRECTORY"), "providers", "terrarium", "12_646_1400.png"))
	require.NoError(t, err)

	encoded, err := decodeTerrarium(content, 646, 1400)

	require.NoError(t, err)
	elevationsM := make([]int16, tilePixels*tilePixels)
	_, err = binary.Decode(encoded, binary.LittleEndian, elevationsM)
	require.NoError(t, err)
	assert.Equal(t, int16(439), elevationsM[128*tilePixels+128])
	assert.Equal(t, []int16{0, 1062}, []int16{slices.Min(elevationsM), slices.Max(elevationsM)})
}
