package rooms

import (
	"encoding/binary"
	"time"

	"github.com/google/uuid"
)

// An envelope is the publishing instance's id, the kind, the time in Unix milliseconds, the length
// of the user id, the user id and the payload.
const (
	kindOffset         = len(uuid.UUID{})
	timeOffset         = kindOffset + 1
	userIDLengthOffset = timeOffset + 8
	userIDOffset       = userIDLengthOffset + 1
)

func encodeEnvelope(instanceID uuid.UUID, event Event) []byte {
	data := make([]byte, 0, userIDOffset+len(event.UserID)+len(event.Payload))
	data = append(data, instanceID[:]...)
	data = append(data, byte(event.Kind))
	data = binary.BigEndian.AppendUint64(data, uint64(event.Time.UnixMilli()))
	data = append(data, byte(len(event.UserID)))
	data = append(data, event.UserID...)
	return append(data, event.Payload...)
}

func decodeEnvelope(teamID string, data []byte) (instanceID uuid.UUID, event Event, ok bool) {
	if len(data) < userIDOffset {
		return uuid.Nil, Event{}, false
	}
	payloadOffset := userIDOffset + int(data[userIDLengthOffset])
	if len(data) < payloadOffset {
		return uuid.Nil, Event{}, false
	}
	return uuid.UUID(data[:kindOffset]), Event{
		TeamID:  teamID,
		Kind:    Kind(data[kindOffset]),
		UserID:  string(data[userIDOffset:payloadOffset]),
		Time:    time.UnixMilli(int64(binary.BigEndian.Uint64(data[timeOffset:]))),
		Payload: data[payloadOffset:],
	}, true
}
