package account

// CrewAddonSlotCount is the number of team slots that the crew add-on gives.
const CrewAddonSlotCount = 4

// Grant changes what an account has paid for. A nil field keeps its value. No API request makes
// one: it comes from the operator, or from a store's verified notification.
type Grant struct {
	IsPro        *bool
	HasCrewAddon *bool
}

// Apply is the change to pass to Store.Update.
func (g Grant) Apply(account *Account) error {
	if g.IsPro != nil {
		account.IsPro = *g.IsPro
	}
	if g.HasCrewAddon != nil {
		account.CrewAddonSlots = 0
		if *g.HasCrewAddon {
			account.CrewAddonSlots = CrewAddonSlotCount
		}
	}
	return nil
}
