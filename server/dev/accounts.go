package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/app"
)

const (
	pilotEmail = "pilot@crownline.test"
	crewEmail  = "crew@crownline.test"
)

// testAccount is the body of POST /dev/accounts.
type testAccount struct {
	Email       string          `json:"email"`
	DisplayName string          `json:"displayName"`
	Role        api.Role        `json:"role"`
	Entitlement api.Entitlement `json:"entitlement"`
	// TrialEndsAt defaults to a full trial from now when Entitlement is trial.
	TrialEndsAt    *int64 `json:"trialEndsAt"`
	CrewAddonSlots int    `json:"crewAddonSlots"`
}

var testLogins = []testAccount{
	{Email: pilotEmail, DisplayName: "Test Pilot", Role: api.RolePilot, Entitlement: api.EntitlementPro, CrewAddonSlots: 8},
	{Email: crewEmail, DisplayName: "Test Crew", Role: api.RoleCrew, Entitlement: api.EntitlementNone},
}

// createTestLogins creates the missing test logins, and leaves existing ones as they are.
func createTestLogins(ctx context.Context, instance *app.App) error {
	for _, login := range testLogins {
		_, err := instance.Accounts.GetByEmail(ctx, login.Email)
		if errors.Is(err, account.ErrNotFound) {
			_, err = saveTestAccount(ctx, instance, login)
		}
		if err != nil {
			return fmt.Errorf("create test login %s: %w", login.Email, err)
		}
	}
	return nil
}

// newAccountHandler creates or updates an account, and answers with a new session for it.
func newAccountHandler(instance *app.App) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		session, err := createTestSession(r, instance)
		if err != nil {
			writeJSON(w, http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: err.Error()})
			return
		}
		writeJSON(w, http.StatusOK, session)
	})
}

func createTestSession(r *http.Request, instance *app.App) (api.Session, error) {
	request := testAccount{DisplayName: "Test Pilot", Role: api.RolePilot, Entitlement: api.EntitlementNone}
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
		return api.Session{}, fmt.Errorf("decode body: %w", err)
	}
	if !request.Role.Valid() || !request.Entitlement.Valid() {
		return api.Session{}, fmt.Errorf("role %q or entitlement %q is unknown", request.Role, request.Entitlement)
	}
	saved, err := saveTestAccount(r.Context(), instance, request)
	if err != nil {
		return api.Session{}, err
	}
	token, err := instance.Sessions.Create(r.Context(), saved.ID)
	return api.Session{Token: token, User: saved.ToUser(instance.Now())}, err
}

func saveTestAccount(ctx context.Context, instance *app.App, request testAccount) (account.Account, error) {
	email, err := account.NormalizeEmail(request.Email)
	if err != nil {
		return account.Account{}, err
	}
	existing, err := instance.Accounts.GetOrCreate(ctx, email)
	if err != nil {
		return account.Account{}, err
	}
	now := instance.Now()
	return instance.Accounts.Update(ctx, existing.ID, func(target *account.Account) error {
		target.DisplayName = request.DisplayName
		target.Role = &request.Role
		target.IsPro = request.Entitlement == api.EntitlementPro
		target.CrewAddonSlots = request.CrewAddonSlots
		target.DisclaimerAcceptedAt = &now
		switch {
		case request.TrialEndsAt != nil:
			target.TrialEndsAt = new(time.UnixMilli(*request.TrialEndsAt))
		case request.Entitlement == api.EntitlementTrial:
			target.TrialEndsAt = new(now.Add(account.TrialDuration))
		default:
			target.TrialEndsAt = nil
		}
		return nil
	})
}
