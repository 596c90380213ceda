package database_test

import (
	"os"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/api"
	"crownline/server/internal/apptest"
	"crownline/server/internal/database"
	"crownline/server/internal/testenv"
	"crownline/server/migrations"
)

// restoreFixture returns a database that holds the rows of fixturePath at the given migration.
func restoreFixture(t *testing.T, fixturePath string, version int64) database.Config {
	t.Helper()
	config := testenv.CreateEmptyDatabase(t)
	pool, err := testenv.OpenDatabase(t, config, testenv.Logger).DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	statements, err := os.ReadFile(fixturePath)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), string(statements))
	require.NoError(t, err)
	return config
}

func TestDataStoredAtMigration6OpensWhole(t *testing.T) {
	t.Parallel()
	config := restoreFixture(t, "testdata/schema-6.sql", 6)

	require.NoError(t, database.Migrate(t.Context(), config, testenv.Logger))

	client := apptest.Start(t, map[string]string{"DATABASE_URL": config.URL}).SignIn("pilot@example.com")
	assert.Equal(t, api.EntitlementPro, apptest.Decode[api.User](client.Get("/me")).Entitlement)
	assert.JSONEq(t, `{"cursor": 2, "hasMore": false, "records": [
		{"id": "kept", "updatedAt": 1798783200000, "deleted": false, "body": {"notes": "Föhn"}, "fileIds": ["segment"]},
		{"id": "removed", "updatedAt": 1798783260000, "deleted": true, "body": {}, "fileIds": []}
	]}`, string(client.Get("/flights").Body))
	assert.Equal(t, []byte("CLT\x01"), client.Get("/files/segment").Body)
	assert.Contains(t, string(client.Get("/teams/current").Body), "ACDEFH")
}
