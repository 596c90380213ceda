package team

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
)

const (
	baseSlots = 4
	maxSlots  = 8
	// abandonmentAge lets a team that is set up in the evening last until the morning's flight.
	abandonmentAge = 24 * time.Hour
)

// team is a row of the teams table.
type team struct {
	ID      string
	Code    string
	PilotID string
	Version int64
	// CrewAddonSlots is read from the pilot's account, so that an add-on takes effect at once.
	CrewAddonSlots int `gorm:"->"`
}

func (t team) getSlotCount() int {
	return min(maxSlots, baseSlots+t.CrewAddonSlots)
}

func (t team) toAPI() api.Team {
	return api.Team{ID: t.ID, Code: t.Code, PilotID: t.PilotID, MaxSlots: t.getSlotCount()}
}

// Store reads and writes teams. A transaction locks the acting account first and teams second.
type Store struct {
	DB  *gorm.DB
	Now func() time.Time
}

// create returns a new team with pilot as its only member, or the team that pilot already leads.
func (s *Store) create(ctx context.Context, pilot account.Account) (api.Team, error) {
	var result team
	err := s.runTransaction(ctx, pilot.ID, func(tx *gorm.DB) (err error) {
		result, err = findCurrentTeam(tx, pilot.ID)
		switch {
		case errors.Is(err, errTeamNotFound):
			result, err = s.insertTeam(tx, pilot)
		case err == nil && result.PilotID != pilot.ID:
			err = apierror.New(api.ErrorCodeConflict, "the account is crew in another team")
		}
		return err
	})
	return result.toAPI(), err
}

func (s *Store) insertTeam(tx *gorm.DB, pilot account.Account) (team, error) {
	if pilot.GetEntitlement(s.Now()) == api.EntitlementNone {
		return team{}, apierror.New(api.ErrorCodeSubscriptionRequired, "creating a team needs trial or pro")
	}
	for {
		created := team{ID: uuid.NewString(), Code: generateCode(), PilotID: pilot.ID, Version: 1, CrewAddonSlots: pilot.CrewAddonSlots}
		insertion := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "code"}}, DoNothing: true}).Create(&created)
		if insertion.Error != nil {
			return team{}, fmt.Errorf("create team: %w", insertion.Error)
		}
		if insertion.RowsAffected == 1 {
			return created, s.insertMember(tx, created.ID, pilot.ID, created.Version)
		}
	}
}

func (s *Store) getCurrent(ctx context.Context, accountID string) (team, error) {
	return findCurrentTeam(s.DB.WithContext(ctx), accountID)
}

// join makes the account a member of the team with the given normalized code. previousTeamID is
// the team that the account left for it, if any.
func (s *Store) join(ctx context.Context, caller httpserver.Caller, code string) (teamID, previousTeamID string, err error) {
	accountID := caller.AccountID
	err = s.runTransaction(ctx, accountID, func(tx *gorm.DB) error {
		if err := checkSession(tx, caller.SessionID); err != nil {
			return err
		}
		target, err := findTeam(tx, "teams.code = ?", code)
		if err != nil {
			return err
		}
		teamID = target.ID
		previous, err := findCurrentTeam(tx, accountID)
		switch {
		case errors.Is(err, errTeamNotFound):
			return s.admit(tx, target, accountID)
		case err != nil || previous.ID == target.ID:
			return err
		case previous.PilotID == accountID:
			return errAlreadyInTeam
		}
		previousTeamID = previous.ID
		return s.transferMember(tx, previous, target, accountID)
	})
	return teamID, previousTeamID, err
}

func (s *Store) transferMember(tx *gorm.DB, from, to team, accountID string) error {
	// Locking in id order keeps two opposite transfers from deadlocking.
	if err := tx.Exec("SELECT 1 FROM teams WHERE id IN (?, ?) ORDER BY id FOR NO KEY UPDATE", from.ID, to.ID).Error; err != nil {
		return fmt.Errorf("lock teams: %w", err)
	}
	if err := errors.Join(MarkAccountChanged(tx, accountID), deleteMember(tx, accountID)); err != nil {
		return err
	}
	return s.admit(tx, to, accountID)
}

// admit counts under the team's row lock, which makes the limit hold across instances.
func (s *Store) admit(tx *gorm.DB, target team, accountID string) error {
	version, err := incrementVersion(tx, target.ID)
	if err != nil {
		return err
	}
	var status struct {
		MemberCount int
		IsRemoved   bool
	}
	err = tx.Raw(`
		SELECT (SELECT count(*) FROM team_members WHERE team_id = ?) AS member_count,
			EXISTS (SELECT FROM team_removals WHERE team_id = ? AND account_id = ?) AS is_removed`,
		target.ID, target.ID, accountID).Scan(&status).Error
	switch {
	case err != nil:
		return fmt.Errorf("count members: %w", err)
	case status.IsRemoved:
		return errRemoved
	case status.MemberCount >= target.getSlotCount():
		return errTeamFull
	}
	return s.insertMember(tx, target.ID, accountID, version)
}

func (s *Store) insertMember(tx *gorm.DB, teamID, accountID string, version int64) error {
	return tx.Exec("INSERT INTO team_members (account_id, team_id, joined_version, last_seen_at) VALUES (?, ?, ?, ?)",
		accountID, teamID, version, s.Now()).Error
}

// leave takes the account out of the team, which ends if the account is its pilot.
func (s *Store) leave(ctx context.Context, teamID, accountID string) error {
	return s.changeTeam(ctx, teamID, accountID, func(tx *gorm.DB, _ int64) error {
		if err := tx.Where("id = ? AND pilot_id = ?", teamID, accountID).Delete(&team{}).Error; err != nil {
			return fmt.Errorf("end team %s: %w", teamID, err)
		}
		return deleteMember(tx, accountID)
	})
}

// remove takes memberID out of the team and bars it from joining again.
func (s *Store) remove(ctx context.Context, teamID, pilotID, memberID string) error {
	return s.changeTeam(ctx, teamID, pilotID, func(tx *gorm.DB, _ int64) error {
		return tx.Exec(`
			WITH removed AS (DELETE FROM team_members WHERE team_id = ? AND account_id = ? RETURNING team_id, account_id)
			INSERT INTO team_removals SELECT team_id, account_id FROM removed`, teamID, memberID).Error
	})
}

// DeleteAbandoned ends the teams of which no member has been seen for abandonmentAge.
func (s *Store) DeleteAbandoned(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Where("NOT EXISTS (SELECT FROM team_members WHERE team_id = teams.id AND last_seen_at > ?)", s.Now().Add(-abandonmentAge)).
		Delete(&team{}).Error
}

// MarkAccountChanged makes every instance check the sockets in the account's team again. Call it in
// the transaction that deletes the account or one of its sessions.
func MarkAccountChanged(tx *gorm.DB, accountID string) error {
	return tx.Exec("UPDATE teams SET version = version + 1 WHERE id = (SELECT team_id FROM team_members WHERE account_id = ?)", accountID).Error
}

// runTransaction serializes the transactions of one account.
func (s *Store) runTransaction(ctx context.Context, accountID string, run func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT 1 FROM accounts WHERE id = ? FOR NO KEY UPDATE", accountID).Error; err != nil {
			return fmt.Errorf("lock account %s: %w", accountID, err)
		}
		return run(tx)
	})
}

// changeTeam calls apply with the team's next version, provided that the account is still a member.
func (s *Store) changeTeam(ctx context.Context, teamID, accountID string, apply func(tx *gorm.DB, version int64) error) error {
	return s.runTransaction(ctx, accountID, func(tx *gorm.DB) error {
		version, err := incrementVersion(tx, teamID)
		if err != nil {
			return err
		}
		current, err := findCurrentTeam(tx, accountID)
		if err != nil {
			return err
		}
		if current.ID != teamID {
			return errNotJoined
		}
		return apply(tx, version)
	})
}

// incrementVersion also locks the team until tx ends, so versions are in commit order.
func incrementVersion(tx *gorm.DB, teamID string) (version int64, err error) {
	update := tx.Raw("UPDATE teams SET version = version + 1 WHERE id = ? RETURNING version", teamID).Scan(&version)
	if update.Error != nil {
		return 0, fmt.Errorf("lock team %s: %w", teamID, update.Error)
	}
	if update.RowsAffected == 0 {
		return 0, errTeamNotFound
	}
	return version, nil
}

// checkSession catches a sign-out that happened on another instance after the handshake.
func checkSession(tx *gorm.DB, sessionID string) error {
	lookup := tx.Exec("SELECT 1 FROM sessions WHERE id = ?", sessionID)
	if lookup.Error == nil && lookup.RowsAffected == 0 {
		return errSessionEnded
	}
	return lookup.Error
}

func deleteMember(tx *gorm.DB, accountID string) error {
	return tx.Exec("DELETE FROM team_members WHERE account_id = ?", accountID).Error
}

func findCurrentTeam(tx *gorm.DB, accountID string) (team, error) {
	return findTeam(tx, "teams.id = (SELECT team_id FROM team_members WHERE account_id = ?)", accountID)
}

func findTeam(tx *gorm.DB, condition, value string) (team, error) {
	var found team
	err := tx.Select("teams.*, accounts.crew_addon_slots").Joins("JOIN accounts ON accounts.id = teams.pilot_id").
		Where(condition, value).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return team{}, errTeamNotFound
	}
	if err != nil {
		return team{}, fmt.Errorf("read team: %w", err)
	}
	return found, nil
}
