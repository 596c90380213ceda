package files

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/apierror"
	"crownline/server/internal/database"
)

// releaseGracePeriod covers a split or merge whose records reach the server far apart.
const releaseGracePeriod = 30 * 24 * time.Hour

type file struct {
	OwnerID    string `gorm:"primaryKey"`
	ID         string `gorm:"primaryKey"`
	Content    []byte
	ReleasedAt *time.Time
}

// Store reads and writes files.
type Store struct {
	DB  *gorm.DB
	Now func() time.Time
}

func (s *Store) create(ctx context.Context, ownerID, id string, content []byte) error {
	insert := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&file{OwnerID: ownerID, ID: id, Content: content})
	if database.IsForeignKeyViolation(insert.Error) {
		return account.ErrNotFound
	}
	if insert.Error != nil {
		return fmt.Errorf("store file %s: %w", id, insert.Error)
	}
	if insert.RowsAffected == 1 {
		return nil
	}
	stored, err := s.getContent(ctx, ownerID, id)
	if err != nil {
		return err
	}
	if !bytes.Equal(stored, content) {
		return apierror.NewForField(api.ErrorCodeFileConflict, "id", "file %s is stored with different content", id)
	}
	return nil
}

func (s *Store) getContent(ctx context.Context, ownerID, id string) ([]byte, error) {
	var row file
	err := s.DB.WithContext(ctx).Where("owner_id = ? AND id = ?", ownerID, id).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.NewForField(api.ErrorCodeNotFound, "id", "file %s does not exist", id)
	}
	if err != nil {
		return nil, fmt.Errorf("read file %s: %w", id, err)
	}
	return row.Content, nil
}

// DeleteReleased removes the files that were released over releaseGracePeriod ago.
func (s *Store) DeleteReleased(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("released_at < ?", s.Now().Add(-releaseGracePeriod)).Delete(&file{}).Error
}

// Retain cancels the removal of the files, or returns a missing_files error. Its row locks make a
// concurrent DeleteReleased either skip a file or finish first, which reports it as missing.
func Retain(tx *gorm.DB, ownerID string, ids []string) error {
	if len(ids) == 0 {
		return nil
	}
	var storedIDs []string
	err := tx.Raw("UPDATE files SET released_at = NULL WHERE owner_id = ? AND id IN ? RETURNING id", ownerID, ids).Scan(&storedIDs).Error
	if err != nil {
		return fmt.Errorf("retain files: %w", err)
	}
	missingIDs := slices.DeleteFunc(slices.Clone(ids), func(id string) bool { return slices.Contains(storedIDs, id) })
	if len(missingIDs) > 0 {
		missingErr := apierror.NewForField(api.ErrorCodeMissingFiles, "fileIds", "%d of fileIds are not stored", len(missingIDs))
		missingErr.Body.MissingFileIds = &missingIDs
		return missingErr
	}
	return nil
}

// Release schedules the removal of files that no live record lists any more.
func Release(tx *gorm.DB, ownerID string, ids []string, now time.Time) error {
	if len(ids) == 0 {
		return nil
	}
	return tx.Model(&file{}).Where("owner_id = ? AND id IN ?", ownerID, ids).Update("released_at", now).Error
}
