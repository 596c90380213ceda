package memoryrooms_test

import (
	"testing"

	"crownline/server/dev/memoryrooms"
	"crownline/server/internal/team/rooms"
	"crownline/server/internal/team/rooms/roomstest"
)

func TestNetworkMeetsTheContract(t *testing.T) {
	roomstest.Run(t, func(*testing.T) (rooms.Rooms, rooms.Rooms) {
		network := memoryrooms.NewNetwork()
		return network.AddInstance(), network.AddInstance()
	})
}
