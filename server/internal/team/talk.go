package team

import (
	"encoding/binary"
	"time"

	"crownline/server/api"
)

const (
	audioFrameType      = 1
	audioTalkIDOffset   = 1
	audioSequenceOffset = 5
	audioHeaderBytes    = 7
	maxAudioSampleCount = 1600
	audioFrameDuration  = 100 * time.Millisecond

	maxAudioDelay   = 2 * time.Second
	maxTalkDuration = 60 * time.Second
	// talkIdleTimeout frees the floor of a talker whose signal is lost without the socket closing.
	talkIdleTimeout = 5 * time.Second
)

type audioFrame struct {
	talkID   uint32
	sequence int
	// data is the whole frame, which is relayed unchanged.
	data []byte
}

func parseAudioFrame(data []byte) (audioFrame, error) {
	if len(data) <= audioHeaderBytes || len(data) > audioHeaderBytes+maxAudioSampleCount || data[0] != audioFrameType {
		return audioFrame{}, newInvalidMessageError("binary frame of %d bytes is not a ptt_chunk", len(data))
	}
	return audioFrame{
		talkID:   binary.BigEndian.Uint32(data[audioTalkIDOffset:]),
		sequence: int(binary.BigEndian.Uint16(data[audioSequenceOffset:])),
		data:     data,
	}, nil
}

// talk is one press of the button.
type talk struct {
	id     uint32
	userID string
	// talker is nil when the socket is on another instance.
	talker    *client
	startedAt time.Time

	// The fields below are guarded by the room's mutex.
	lastAudioAt  time.Time
	nextSequence int
	// streamOrigin is when frame 0 would have arrived, judged by the least delayed frame so far.
	streamOrigin   time.Time
	leaseRenewedAt time.Time
}

func newTalk(id uint32, userID string, talker *client, now time.Time) *talk {
	return &talk{id: id, userID: userID, talker: talker, startedAt: now, lastAudioAt: now, leaseRenewedAt: now}
}

// acceptFrame reports whether frame belongs to this talk and is neither repeated nor late.
func (t *talk) acceptFrame(frame audioFrame, now time.Time) bool {
	if frame.talkID != t.id || frame.sequence < t.nextSequence || t.hasTimedOut(now) {
		return false
	}
	// The first frame sets the origin, because a microphone can take seconds to start.
	origin := now.Add(-time.Duration(frame.sequence) * audioFrameDuration)
	if t.nextSequence == 0 || origin.Before(t.streamOrigin) {
		t.streamOrigin = origin
	}
	t.nextSequence = frame.sequence + 1
	if origin.Sub(t.streamOrigin) > maxAudioDelay {
		return false
	}
	t.lastAudioAt = now
	return true
}

func (t *talk) hasTimedOut(now time.Time) bool {
	return now.Sub(t.startedAt) >= maxTalkDuration || now.Sub(t.lastAudioAt) >= talkIdleTimeout
}

func (t *talk) encodeStartEvent() []byte {
	return encodeEvent(api.TeamTalkStartEvent{Type: api.TeamTalkStartEventTypePttStart, TalkID: int64(t.id), UserID: t.userID})
}

func (t *talk) encodeEndEvent(reason api.TeamTalkEndEventReason) []byte {
	return encodeEvent(api.TeamTalkEndEvent{Type: api.TeamTalkEndEventTypePttEnd, TalkID: int64(t.id), UserID: t.userID, Reason: reason})
}
