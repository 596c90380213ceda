package database_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"crownline/server/internal/database"
	"crownline/server/internal/testenv"
)

func TestInstancesMayMigrateAtOnce(t *testing.T) {
	t.Parallel()
	config := testenv.CreateEmptyDatabase(t)
	var instances errgroup.Group

	for range 3 {
		instances.Go(func() error { return database.Migrate(t.Context(), config, testenv.Logger) })
	}

	assert.NoError(t, instances.Wait())
}

func TestQueryLogOmitsParameters(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	db := testenv.OpenDatabase(t, testenv.CreateEmptyDatabase(t), slog.New(slog.NewTextHandler(&log, nil)))
	var result int

	require.Error(t, db.Exec("DELETE FROM absent WHERE email = ?", "private").Error)
	require.Error(t, db.Raw("SELECT 1 FROM absent WHERE email = ?", "private").Scan(&result).Error)

	assert.Contains(t, log.String(), "SELECT 1 FROM absent")
	assert.NotContains(t, log.String(), "private")
}
