package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"crownline/server/api"
	"crownline/server/internal/apptest"
)

const (
	email = "pilot@example.com"
	day   = 24 * time.Hour
)

func updateUser(client *apptest.Client, update api.UserUpdate) api.User {
	return apptest.Decode[api.User](client.SendJSON(http.MethodPatch, "/me", update))
}

func TestPilotRoleStartsTheTrial(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)

	user := updateUser(server.SignIn(email), api.UserUpdate{Role: new(api.RolePilot)})

	assert.Equal(t, api.EntitlementTrial, user.Entitlement)
	assert.Equal(t, new(server.Clock.Now().Add(7*day).UnixMilli()), user.TrialEndsAt)
}

func TestCrewRoleStartsNoTrial(t *testing.T) {
	t.Parallel()
	user := updateUser(apptest.Start(t, nil).SignIn(email), api.UserUpdate{Role: new(api.RoleCrew)})

	assert.Nil(t, user.TrialEndsAt)
}

func TestEndedTrialCannotBeRestarted(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	client := server.SignIn(email)
	client.SendJSON(http.MethodPost, "/me/trial", nil).RequireStatus(http.StatusOK)
	server.Clock.Advance(7 * day)

	client.SendJSON(http.MethodPost, "/me/trial", nil).RequireError(http.StatusConflict, api.ErrorCodeTrialUsed)
	assert.Equal(t, api.EntitlementNone, updateUser(client, api.UserUpdate{Role: new(api.RolePilot)}).Entitlement)
}

func TestClientCannotGrantItselfPro(t *testing.T) {
	t.Parallel()
	response := apptest.Start(t, nil).SignIn(email).SendJSON(http.MethodPatch, "/me", map[string]any{"entitlement": "pro"})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestDisclaimerKeepsItsFirstAcceptanceTime(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	client := server.SignIn(email)
	acceptedAt := server.Clock.Now().UnixMilli()
	updateUser(client, api.UserUpdate{DisclaimerAccepted: new(true)})
	server.Clock.Advance(time.Hour)

	assert.Equal(t, &acceptedAt, updateUser(client, api.UserUpdate{DisclaimerAccepted: new(true)}).DisclaimerAcceptedAt)
}

func TestUpdateChangesOnlyTheCallersName(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	client, other := server.SignIn(email), server.SignIn("crew@example.com")

	updateUser(client, api.UserUpdate{DisplayName: new(" Zoë O'Neil ")})

	assert.Equal(t, "Zoë O'Neil", apptest.Decode[api.User](client.Get("/me")).DisplayName)
	assert.Empty(t, apptest.Decode[api.User](other.Get("/me")).DisplayName)
}

func TestBlankNameOrControlCharacterIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, nil).SignIn(email)
	for _, name := range []string{"  ", "A\x00B"} {
		response := client.SendJSON(http.MethodPatch, "/me", api.UserUpdate{DisplayName: &name})

		assert.Equal(t, new("displayName"), response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue).Field)
	}
}

func TestDeletionEndsOnlyThatAccountsSessions(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, nil)
	client, secondDevice, other := server.SignIn(email), server.SignIn(email), server.SignIn("crew@example.com")

	client.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireStatus(http.StatusUnauthorized)
	secondDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
	other.Get("/me").RequireStatus(http.StatusOK)
}
