package team

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crownline/server/api"
)

// maxNoticesPerKind bounds a team's notices, and with them the size of the joined message.
const maxNoticesPerKind = 20

// notice is a row of the team_notices table.
type notice struct {
	TeamID         string
	ID             string
	SenderID       string
	Kind           api.TeamNoticeKind
	Location       *api.TeamLocation `gorm:"serializer:json"`
	ComposedAt     time.Time
	CreatedVersion int64
	UpdatedVersion int64

	SenderName string `gorm:"->"`
	// ReceiverIDs are the accounts that have acknowledged the notice.
	ReceiverIDs []string `gorm:"->;serializer:json"`
}

func (notice) TableName() string {
	return "team_notices"
}

// addNotice stores entry once. Repeating it only has its delivery state sent again.
func (s *Store) addNotice(ctx context.Context, entry notice) error {
	return s.changeTeam(ctx, entry.TeamID, entry.SenderID, func(tx *gorm.DB, version int64) error {
		entry.CreatedVersion, entry.UpdatedVersion = version, version
		insertion := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "team_id"}, {Name: "id"}},
			DoUpdates: clause.AssignmentColumns([]string{"updated_version"}),
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("team_notices.sender_id = excluded.sender_id")}},
		}).Create(&entry)
		if insertion.Error != nil {
			return fmt.Errorf("store notice: %w", insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return newInvalidMessageError("id %q belongs to another member's notice", entry.ID)
		}
		return tx.Exec(`
			DELETE FROM team_notices WHERE (team_id, id) IN (
				SELECT team_id, id FROM team_notices WHERE team_id = ? AND kind = ? ORDER BY created_version DESC OFFSET ?)`,
			entry.TeamID, entry.Kind, maxNoticesPerKind).Error
	})
}

// acknowledgeNotice ignores an unknown notice, the account's own, and a repetition.
func (s *Store) acknowledgeNotice(ctx context.Context, teamID, accountID, noticeID string) error {
	return s.changeTeam(ctx, teamID, accountID, func(tx *gorm.DB, version int64) error {
		return tx.Exec(`
			WITH receipt AS (
				INSERT INTO team_notice_receipts
				SELECT team_id, id, ? FROM team_notices WHERE team_id = ? AND id = ? AND sender_id <> ?
				ON CONFLICT DO NOTHING RETURNING team_id, notice_id)
			UPDATE team_notices SET updated_version = ? WHERE (team_id, id) IN (SELECT team_id, notice_id FROM receipt)`,
			accountID, teamID, noticeID, accountID, version).Error
	})
}

func listNotices(tx *gorm.DB, teamID string) (notices []notice, err error) {
	err = tx.Raw(`
		SELECT notices.*, accounts.display_name AS sender_name, (
			SELECT coalesce(json_agg(account_id), '[]') FROM team_notice_receipts AS receipts
			WHERE receipts.team_id = notices.team_id AND receipts.notice_id = notices.id) AS receiver_ids
		FROM team_notices AS notices JOIN accounts ON accounts.id = sender_id
		WHERE team_id = ? ORDER BY created_version`, teamID).Scan(&notices).Error
	return notices, err
}
