package team

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestCodesHaveSixCharactersAndNoLookAlikes(t *testing.T) {
	t.Parallel()
	for range 1000 {
		require.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, generateCode())
	}
}
