package account

import (
	"time"

	"crownline/server/api"
	"crownline/server/internal/apierror"
)

// TrialDuration is the length of an account's one trial.
const TrialDuration = 7 * 24 * time.Hour

// ErrNotFound means that the account was deleted, which also ends its sessions.
var ErrNotFound = apierror.New(api.ErrorCodeUnauthorized, "account does not exist")

// Account is a row of the accounts table.
type Account struct {
	ID                   string
	Email                string
	DisplayName          string
	Role                 *api.Role
	IsPro                bool
	TrialEndsAt          *time.Time
	CrewAddonSlots       int
	DisclaimerAcceptedAt *time.Time
}

// GetEntitlement returns what the account may use at the given time.
func (a Account) GetEntitlement(now time.Time) api.Entitlement {
	switch {
	case a.IsPro:
		return api.EntitlementPro
	case a.TrialEndsAt != nil && now.Before(*a.TrialEndsAt):
		return api.EntitlementTrial
	default:
		return api.EntitlementNone
	}
}

// ToUser returns the account as the API shows it at the given time.
func (a Account) ToUser(now time.Time) api.User {
	return api.User{
		ID:                   a.ID,
		Email:                a.Email,
		DisplayName:          a.DisplayName,
		Role:                 a.Role,
		Entitlement:          a.GetEntitlement(now),
		TrialEndsAt:          toUnixMilli(a.TrialEndsAt),
		CrewAddonSlots:       a.CrewAddonSlots,
		DisclaimerAcceptedAt: toUnixMilli(a.DisclaimerAcceptedAt),
	}
}

// startTrial does nothing for an account that has pro or has had its trial.
func (a *Account) startTrial(now time.Time) {
	if !a.IsPro && a.TrialEndsAt == nil {
		a.TrialEndsAt = new(now.Add(TrialDuration))
	}
}

func toUnixMilli(value *time.Time) *int64 {
	if value == nil {
		return nil
	}
	return new(value.UnixMilli())
}
