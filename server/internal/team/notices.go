package team

import (
	"slices"
	"time"

	"crownline/server/api"
)

// noticeLog is a team's notices, oldest first.
type noticeLog []notice

func isPilotOnly(kind api.TeamNoticeKind) bool {
	return isAboutField(kind) || kind == api.TeamNoticeKindLanded
}

func isAboutField(kind api.TeamNoticeKind) bool {
	return kind == api.TeamNoticeKindIntendedField || kind == api.TeamNoticeKindFieldCleared
}

// findLatestFieldNotice returns the zero notice when there is none.
func (l noticeLog) findLatestFieldNotice() notice {
	for _, entry := range slices.Backward(l) {
		if isAboutField(entry.Kind) {
			return entry
		}
	}
	return notice{}
}

func (l noticeLog) findIntendedField(now time.Time) *api.TeamNotice {
	if latest := l.findLatestFieldNotice(); latest.Kind == api.TeamNoticeKindIntendedField {
		return new(latest.toAPI(now))
	}
	return nil
}

func (l noticeLog) findLanding(now time.Time) *api.TeamNotice {
	for _, entry := range slices.Backward(l) {
		if entry.Kind == api.TeamNoticeKindLanded {
			return new(entry.toAPI(now))
		}
	}
	return nil
}

// listUndelivered returns the notices created after sinceVersion that recipient has yet to
// acknowledge. It leaves out superseded fields, which would send the crew the wrong way.
func (l noticeLog) listUndelivered(recipient member, sinceVersion int64, now time.Time) []api.TeamNotice {
	latestFieldID := l.findLatestFieldNotice().ID
	undelivered := []api.TeamNotice{}
	for _, entry := range l {
		isNew := entry.CreatedVersion > max(sinceVersion, recipient.JoinedVersion)
		isKnown := entry.SenderID == recipient.AccountID || slices.Contains(entry.ReceiverIDs, recipient.AccountID)
		isSuperseded := isAboutField(entry.Kind) && entry.ID != latestFieldID
		if isNew && !isKnown && !isSuperseded {
			undelivered = append(undelivered, entry.toAPI(now))
		}
	}
	return undelivered
}

// listDeliveries returns the states of senderID's notices that were updated after sinceVersion.
func (l noticeLog) listDeliveries(senderID, pilotID string, sinceVersion int64) []api.TeamDelivery {
	deliveries := []api.TeamDelivery{}
	for _, entry := range l {
		if entry.SenderID == senderID && entry.UpdatedVersion > sinceVersion {
			deliveries = append(deliveries, entry.toDelivery(pilotID))
		}
	}
	return deliveries
}

func (n notice) toAPI(now time.Time) api.TeamNotice {
	return api.TeamNotice{
		ID:         n.ID,
		SenderID:   n.SenderID,
		SenderName: n.SenderName,
		Kind:       n.Kind,
		Location:   n.Location,
		AgeMs:      computeAgeMs(n.ComposedAt, now),
	}
}

func (n notice) toDelivery(pilotID string) api.TeamDelivery {
	isDelivered := slices.Contains(n.ReceiverIDs, pilotID)
	if n.SenderID == pilotID {
		isDelivered = len(n.ReceiverIDs) > 0
	}
	return api.TeamDelivery{NoticeID: n.ID, IsDelivered: isDelivered, DeliveredUserIds: n.ReceiverIDs}
}

// computeAgeMs is never negative, although another instance's clock may be slightly ahead.
func computeAgeMs(since, now time.Time) int64 {
	return max(0, now.Sub(since).Milliseconds())
}
