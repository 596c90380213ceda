package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crownline/server/api"
	"crownline/server/internal/account"
	"crownline/server/internal/apierror"
	"crownline/server/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	codeValueCount  = 1_000_000
)

const codeMailText = `Your Crownline sign-in code is %s.

Enter it in the app within 10 minutes. It works once.

If you didn't ask for a code, you can ignore this email. Nobody can sign in without it.
`

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	RequestID    string
	CodeHash     []byte
	AttemptCount int
	IsUsed       bool
	ExpiresAt    time.Time
}

// Codes creates, mails and redeems sign-in codes. An address has at most one.
type Codes struct {
	DB     *gorm.DB
	Secret Secret
	Sender mail.Sender
	Now    func() time.Time
}

// createRequest replaces the address's code with a pending request, and returns the request's id.
func (c *Codes) createRequest(ctx context.Context, email string) (string, error) {
	row := signInCode{Email: email, RequestID: uuid.NewString(), ExpiresAt: c.Now().Add(codeLifetime)}
	if err := c.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store code request: %w", err)
	}
	return row.RequestID, nil
}

// Send generates and mails the code of a request, so that the code never passes through the job
// queue. It does nothing once the request is expired, used or replaced.
func (c *Codes) Send(ctx context.Context, requestID string) error {
	var emails []string
	err := c.DB.WithContext(ctx).Model(&signInCode{}).
		Where("request_id = ? AND NOT is_used AND expires_at > ?", requestID, c.Now()).Pluck("email", &emails).Error
	if err != nil {
		return fmt.Errorf("read code request %s: %w", requestID, err)
	}
	if len(emails) == 0 {
		return nil
	}
	email := emails[0]

	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	update := c.DB.WithContext(ctx).Model(&signInCode{}).Where("request_id = ?", requestID).Update("code_hash", c.hashCode(email, code))
	if update.Error != nil {
		return fmt.Errorf("store code of request %s: %w", requestID, update.Error)
	}
	if update.RowsAffected == 0 {
		return nil
	}
	return c.Sender.Send(ctx, mail.Message{To: email, Subject: "Your Crownline sign-in code", Text: fmt.Sprintf(codeMailText, code)})
}

// Redeem counts the attempt, compares and marks the code used in one autocommitted statement, so
// that concurrent guesses cannot exceed maxCodeAttempts.
func (c *Codes) Redeem(ctx context.Context, email, code string) error {
	var isMatch bool
	err := c.DB.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = ?)
		WHERE email = ? AND code_hash IS NOT NULL AND NOT is_used AND attempt_count < ? AND expires_at > ?
		RETURNING is_used`, c.hashCode(email, code), email, maxCodeAttempts, c.Now()).Scan(&isMatch).Error
	if err != nil {
		return fmt.Errorf("redeem code: %w", err)
	}
	if !isMatch {
		return apierror.NewForField(api.ErrorCodeInvalidCode, "code", "code is wrong, used or expired")
	}
	return nil
}

// DeleteExpired removes the codes that can no longer be redeemed.
func (c *Codes) DeleteExpired(ctx context.Context) error {
	return c.DB.WithContext(ctx).Where("expires_at <= ?", c.Now()).Delete(&signInCode{}).Error
}

// DeleteAccountCode removes the code of an account that is being deleted.
func DeleteAccountCode(tx *gorm.DB, deleted account.Account) error {
	return tx.Where("email = ?", deleted.Email).Delete(&signInCode{}).Error
}

func (c *Codes) hashCode(email, code string) []byte {
	return c.Secret.computeMAC("sign-in code", email+" "+code)
}
