package testenv

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadRecordedFile returns a file under RECORDED_DATA_DIRECTORY, which must be set.
func ReadRecordedFile(t testing.TB, relativePath string) []byte {
	t.Helper()
	directory := os.Getenv("RECORDED_DATA_DIRECTORY")
	require.NotEmpty(t, directory, "RECORDED_DATA_DIRECTORY is not set")
	content, err := os.ReadFile(filepath.Join(directory, relativePath))
	require.NoError(t, err)
	return content
}
