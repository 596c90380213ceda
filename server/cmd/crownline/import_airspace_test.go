package main

import (
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/testenv"
)

func createCircle(name string) string {
	return "AC R\nAN " + name + "\nAL GND\nAH FL65\nV X=47:00:00 N 011:00:00 E\nDC 2\n"
}

func runImport(t *testing.T, fileName, content string, flags ...string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var output strings.Builder
	err := importAirspace(t.Context(), slog.New(slog.DiscardHandler), append([]string{path}, flags...), &output, io.Discard)
	return output.String(), err
}

// useNewDatabase returns a function that lists the stored airspaces' names.
func useNewDatabase(t *testing.T) (listNames func() []string) {
	config := testenv.CreateDatabase(t)
	t.Setenv("DATABASE_URL", config.URL)
	db := testenv.OpenDatabase(t, config, slog.New(slog.DiscardHandler))
	return func() (names []string) {
		require.NoError(t, db.Raw("SELECT body->>'name' FROM airspaces ORDER BY 1").Scan(&names).Error)
		return names
	}
}

func TestDryRunNeedsNoDatabaseAndPrintsTheCountLast(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	output, err := runImport(t, "zones.txt", createCircle("A")+createCircle("B"), "--dry-run")

	require.NoError(t, err)
	assert.Regexp(t, "\tB\tunclassified\trestricted\tGND\tFL65\n2 airspaces\n$", output)
}

func TestImportReplacesOnlyItsOwnSource(t *testing.T) {
	listNames := useNewDatabase(t)
	for _, file := range [][2]string{{"north.txt", "Old north"}, {"south.txt", "South"}, {"north.txt", "New north"}} {
		_, err := runImport(t, file[0], createCircle(file[1]))
		require.NoError(t, err)
	}
	assert.Equal(t, []string{"New north", "South"}, listNames())
}

func TestFileWithAnErrorChangesNothing(t *testing.T) {
	listNames := useNewDatabase(t)
	_, err := runImport(t, "2026.txt", createCircle("Old"), "--source", "north")
	require.NoError(t, err)

	_, err = runImport(t, "2027.txt", createCircle("New")+"AC R\nDP nowhere\n", "--source", "north")

	require.ErrorContains(t, err, "2027.txt: line 8: ")
	assert.Equal(t, []string{"Old"}, listNames())
}
