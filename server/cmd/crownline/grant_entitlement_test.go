package main

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crownline/server/internal/account"
	"crownline/server/internal/testenv"
)

const grantedEmail = "pilot@example.com"

// grantInOrder runs the command once per argument list on a new account, and returns the account.
func grantInOrder(t *testing.T, argumentLists ...[]string) (account.Account, error) {
	t.Helper()
	logger := slog.New(slog.DiscardHandler)
	config := testenv.CreateDatabase(t)
	t.Setenv("DATABASE_URL", config.URL)
	accounts := account.NewStore(testenv.OpenDatabase(t, config, logger))
	_, err := accounts.GetOrCreate(t.Context(), grantedEmail)
	require.NoError(t, err)

	for _, arguments := range argumentLists {
		if err := runGrantEntitlement(t.Context(), logger, arguments); err != nil {
			return account.Account{}, err
		}
	}
	return accounts.GetByEmail(t.Context(), grantedEmail)
}

func TestGrantGivesProAndTheAddon(t *testing.T) {
	granted, err := grantInOrder(t, []string{"--pro", "--crew-addon", "Pilot@Example.com"})

	require.NoError(t, err)
	assert.True(t, granted.IsPro)
	assert.Equal(t, 4, granted.CrewAddonSlots)
}

func TestRevokingProKeepsTheAddon(t *testing.T) {
	granted, err := grantInOrder(t, []string{"--pro", "--crew-addon", grantedEmail}, []string{"--pro=false", grantedEmail})

	require.NoError(t, err)
	assert.False(t, granted.IsPro)
	assert.Equal(t, 4, granted.CrewAddonSlots)
}

func TestGrantNamesAnUnknownAddress(t *testing.T) {
	_, err := grantInOrder(t, []string{"--pro", "other@example.com"})

	assert.ErrorContains(t, err, "other@example.com")
}

func TestGrantWithoutAFlagIsRefused(t *testing.T) {
	_, _, err := parseGrant([]string{grantedEmail})

	assert.ErrorContains(t, err, "usage")
}
