package records

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/files"
)

// maxPageBytes ends a page of large records early, so that it fits a slow connection's timeout.
const maxPageBytes = 1 << 20

type record struct {
	OwnerID string         `gorm:"primaryKey"`
	Type    api.RecordType `gorm:"primaryKey"`
	ID      string         `gorm:"primaryKey"`
	// Version is the sync cursor: the account's version at the record's last write.
	Version int64
	// UpdatedAtMs is not named UpdatedAt, which GORM would overwrite.
	UpdatedAtMs int64
	Deleted     bool
	Body        string
	// FileIDs is nil in a write that keeps the stored list.
	FileIDs []string `gorm:"column:file_ids;serializer:json"`
}

// Store reads and writes records.
type Store struct {
	DB  *gorm.DB
	Now func() time.Time
}

// put stores incoming unless the stored record is as new or newer, and returns the one that won.
func (s *Store) put(ctx context.Context, incoming record) (record, error) {
	var winner record
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if incoming.Version, err = takeVersion(tx, incoming.OwnerID); err != nil {
			return err
		}
		stored := record{FileIDs: []string{}}
		read := tx.Where("owner_id = ? AND type = ? AND id = ?", incoming.OwnerID, incoming.Type, incoming.ID).Find(&stored)
		if read.Error != nil {
			return read.Error
		}
		if read.RowsAffected == 1 && stored.UpdatedAtMs >= incoming.UpdatedAtMs {
			winner = stored
			return nil
		}
		winner, err = s.replace(tx, stored, incoming)
		return err
	})
	if err != nil {
		return record{}, fmt.Errorf("put %s %s: %w", incoming.Type, incoming.ID, err)
	}
	return winner, nil
}

// takeVersion locks the account until the transaction ends, so its writes commit in version order
// and a cursor never skips one. A sequence or timestamp would not guarantee that.
func takeVersion(tx *gorm.DB, ownerID string) (int64, error) {
	var version int64
	update := tx.Raw("UPDATE accounts SET version = version + 1 WHERE id = ? RETURNING version", ownerID).Scan(&version)
	if update.Error == nil && update.RowsAffected == 0 {
		return 0, account.ErrNotFound
	}
	return version, update.Error
}

func (s *Store) replace(tx *gorm.DB, stored, incoming record) (record, error) {
	mentionedIDs := slices.Concat(stored.FileIDs, incoming.FileIDs)
	switch {
	case incoming.Deleted:
		incoming.Body, incoming.FileIDs = "{}", []string{}
	case incoming.FileIDs == nil:
		incoming.FileIDs = stored.FileIDs
	}

	if err := files.Retain(tx, incoming.OwnerID, subtract(incoming.FileIDs, stored.FileIDs)); err != nil {
		return record{}, err
	}
	// The conflict target is the whole primary key, which includes the owner.
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&incoming).Error; err != nil {
		return record{}, err
	}
	return incoming, s.releaseUnlistedFiles(tx, incoming.OwnerID, subtract(mentionedIDs, incoming.FileIDs))
}

// releaseUnlistedFiles releases those of candidateIDs that no record of the owner lists.
func (s *Store) releaseUnlistedFiles(tx *gorm.DB, ownerID string, candidateIDs []string) error {
	if len(candidateIDs) == 0 {
		return nil
	}
	var listedIDs []string
	err := tx.Raw(`
		SELECT DISTINCT file_id FROM records, jsonb_array_elements_text(file_ids) AS file_id
		WHERE owner_id = ? AND file_id IN ?`, ownerID, candidateIDs).Scan(&listedIDs).Error
	if err != nil {
		return fmt.Errorf("find listed files: %w", err)
	}
	return files.Release(tx, ownerID, subtract(candidateIDs, listedIDs), s.Now())
}

// list returns up to limit records with a version above since, in version order.
func (s *Store) list(ctx context.Context, ownerID string, recordType api.RecordType, since int64, limit int) (page []record, hasMore bool, err error) {
	db := s.DB.WithContext(ctx)
	rows, err := db.Model(&record{}).Where("owner_id = ? AND type = ? AND version > ?", ownerID, recordType, since).
		Order("version").Limit(limit + 1).Rows()
	if err != nil {
		return nil, false, fmt.Errorf("list %s: %w", recordType, err)
	}
	defer rows.Close()

	pageBytes := 0
	for rows.Next() {
		if len(page) == limit || pageBytes >= maxPageBytes {
			return page, true, nil
		}
		var row record
		if err := db.ScanRows(rows, &row); err != nil {
			return nil, false, fmt.Errorf("read %s: %w", recordType, err)
		}
		page = append(page, row)
		pageBytes += len(row.Body)
	}
	return page, false, rows.Err()
}

func subtract(ids, excludedIDs []string) []string {
	return slices.DeleteFunc(slices.Clone(ids), func(id string) bool { return slices.Contains(excludedIDs, id) })
}
