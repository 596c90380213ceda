package main

import (
	"encoding/json"
	"fmt"
	"net/http"

	"crownline/server/api"
	"crownline/server/internal/account"
)

var grantsByProduct = map[string]account.Grant{
	"pro":       {IsPro: new(true)},
	"crewAddon": {HasCrewAddon: new(true)},
}

// newPurchaseHandler stands in for a store's notification of a purchase.
func newPurchaseHandler(accounts *account.Store) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := applyPurchase(r, accounts); err != nil {
			writeJSON(w, http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: err.Error()})
			return
		}
		w.WriteHeader(http.StatusNoContent)
	})
}

func applyPurchase(r *http.Request, accounts *account.Store) error {
	var purchase struct {
		AccountID string `json:"accountId"`
		ProductID string `json:"productId"`
	}
	if err := json.NewDecoder(r.Body).Decode(&purchase); err != nil {
		return fmt.Errorf("decode body: %w", err)
	}
	grant, isKnown := grantsByProduct[purchase.ProductID]
	if !isKnown {
		return fmt.Errorf("productId %q is unknown", purchase.ProductID)
	}
	_, err := accounts.Update(r.Context(), purchase.AccountID, grant.Apply)
	return err
}
