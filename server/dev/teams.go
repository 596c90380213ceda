package main

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http"

	"crownline/server/api"
	"crownline/server/dev/memoryrooms"
	"crownline/server/dev/simcrew"
	"crownline/server/internal/app"
	"crownline/server/internal/team/rooms"
)

const maxVehicleCount = 7

// selectTeamRooms returns nil for the Redis rooms, which are the app's default.
func selectTeamRooms(name string) (rooms.Rooms, error) {
	switch name {
	case "", "memory":
		return memoryrooms.NewNetwork().AddInstance(), nil
	case "redis":
		return nil, nil
	default:
		return nil, fmt.Errorf("TEAM_ROOMS is %q, expected memory or redis", name)
	}
}

// newCrewHandler puts simulated vehicles into the team with the path's code. They leave the socket
// when the team ends, the pilot removes them or the server stops.
func newCrewHandler(instance *app.App) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var request struct {
			Count int `json:"count"`
		}
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil || request.Count < 1 || request.Count > maxVehicleCount {
			writeJSON(w, http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: fmt.Sprintf("count must be 1 to %d", maxVehicleCount)})
			return
		}
		ownAddress := fmt.Sprint(r.Context().Value(http.LocalAddrContextKey))
		userIDs := make([]string, request.Count)
		for index := range userIDs {
			var err error
			if userIDs[index], err = startVehicle(r.Context(), instance, ownAddress, r.PathValue("code"), index+1); err != nil {
				writeJSON(w, http.StatusConflict, api.Error{Code: api.ErrorCodeConflict, Message: fmt.Sprintf("vehicle %d: %s", index+1, err)})
				return
			}
		}
		writeJSON(w, http.StatusOK, map[string][]string{"userIds": userIDs})
	})
}

func startVehicle(ctx context.Context, instance *app.App, address, code string, number int) (userID string, err error) {
	driver, err := saveTestAccount(ctx, instance, testAccount{
		Email:       "chase-" + rand.Text() + "@crownline.test",
		DisplayName: fmt.Sprintf("Chase %d", number),
		Role:        api.RoleCrew,
		Entitlement: api.EntitlementNone,
	})
	if err != nil {
		return "", err
	}
	token, err := instance.Sessions.Create(ctx, driver.ID)
	if err != nil {
		return "", err
	}
	vehicle, err := simcrew.Join(ctx, address, token, code)
	if err != nil {
		return "", err
	}
	go vehicle.Drive()
	return driver.ID, nil
}
