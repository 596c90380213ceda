package rooms_test

import (
	"testing"

	"crownline/server/internal/team/rooms"
	"crownline/server/internal/team/rooms/roomstest"
	"crownline/server/internal/testenv"
)

func TestRedisMeetsTheContract(t *testing.T) {
	roomstest.Run(t, func(t *testing.T) (rooms.Rooms, rooms.Rooms) {
		redis := testenv.OpenRedis(t)
		return rooms.NewRedis(redis.Client, redis.Prefix, testenv.Logger), rooms.NewRedis(redis.Client, redis.Prefix, testenv.Logger)
	})
}
