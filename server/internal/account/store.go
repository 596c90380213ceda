package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// DeletionHook lets another package take part in deleting an account. Rows that reference the
// account with ON DELETE CASCADE need none.
type DeletionHook struct {
	// Before runs in the deleting transaction, while the account's rows still exist.
	Before func(tx *gorm.DB, account Account) error
	// After runs once the deletion is committed.
	After func(ctx context.Context, account Account)
}

// Store reads and writes accounts.
type Store struct {
	db            *gorm.DB
	deletionHooks []DeletionHook
}

// NewStore returns a store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// AddDeletionHook registers hook. Call it before the server starts.
func (s *Store) AddDeletionHook(hook DeletionHook) {
	s.deletionHooks = append(s.deletionHooks, hook)
}

// Get returns the account with the given id, or ErrNotFound.
func (s *Store) Get(ctx context.Context, id string) (Account, error) {
	return takeAccount(s.db.WithContext(ctx).Where("id = ?", id))
}

// GetByEmail returns the account with the given normalized address, or ErrNotFound.
func (s *Store) GetByEmail(ctx context.Context, email string) (Account, error) {
	return takeAccount(s.db.WithContext(ctx).Where("email = ?", email))
}

// GetOrCreate returns the account with the given normalized address, creating it if needed.
func (s *Store) GetOrCreate(ctx context.Context, email string) (Account, error) {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).
		Create(&Account{ID: uuid.NewString(), Email: email}).Error
	if err != nil {
		return Account{}, fmt.Errorf("create account: %w", err)
	}
	return s.GetByEmail(ctx, email)
}

// Update applies change to the locked account and stores the result. An error from change stores
// nothing.
func (s *Store) Update(ctx context.Context, id string, change func(account *Account) error) (Account, error) {
	var account Account
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if account, err = lockAccount(tx, id); err != nil {
			return err
		}
		if err := change(&account); err != nil {
			return err
		}
		// Without Select, Updates skips zero values.
		return tx.Model(&account).Select("*").Omit("id", "email").Updates(account).Error
	})
	if err != nil {
		return Account{}, fmt.Errorf("update account %s: %w", id, err)
	}
	return account, nil
}

// Delete removes the account and everything that belongs to it, in one transaction.
func (s *Store) Delete(ctx context.Context, id string) error {
	var account Account
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if account, err = lockAccount(tx, id); err != nil {
			return err
		}
		for _, hook := range s.deletionHooks {
			if hook.Before == nil {
				continue
			}
			if err := hook.Before(tx, account); err != nil {
				return err
			}
		}
		return tx.Where("id = ?", id).Delete(&Account{}).Error
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", id, err)
	}
	for _, hook := range s.deletionHooks {
		if hook.After != nil {
			hook.After(context.WithoutCancel(ctx), account)
		}
	}
	return nil
}

func lockAccount(tx *gorm.DB, id string) (Account, error) {
	return takeAccount(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Where("id = ?", id))
}

func takeAccount(query *gorm.DB) (Account, error) {
	var account Account
	err := query.Take(&account).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Account{}, ErrNotFound
	}
	if err != nil {
		return Account{}, fmt.Errorf("read account: %w", err)
	}
	return account, nil
}
