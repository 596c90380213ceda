package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/httpserver"
)

// RenewedTokenHeader is the response header that carries a renewed session token.
const RenewedTokenHeader = "X-Session-Token"

const (
	day             = 24 * time.Hour
	sessionLifetime = 90 * day
	// renewalAge is the age from which a used token is renewed.
	renewalAge = day
	// tileTokenPeriod is how long a session's tile token stays the same, which keeps the map's
	// cached URLs valid. Each token lasts two periods.
	tileTokenPeriod = 30 * day

	sessionAudience = "session"
	tileAudience    = "tiles"
)

var errUnauthorized = apierror.New(api.ErrorCodeUnauthorized, "token is missing, invalid or expired")

type session struct {
	ID        string
	AccountID string
	ExpiresAt time.Time
}

// SignOutHook lets another package take part in ending a session.
type SignOutHook struct {
	// Before runs in the transaction that deletes the session.
	Before func(tx *gorm.DB, accountID string) error
	// After runs once the deletion is committed.
	After func(caller httpserver.Caller)
}

// Sessions issues and checks tokens. A token is valid only while its session's row exists.
type Sessions struct {
	DB     *gorm.DB
	Secret Secret
	Now    func() time.Time

	signOutHooks []SignOutHook
}

// AddSignOutHook registers hook. Call it before the server starts.
func (s *Sessions) AddSignOutHook(hook SignOutHook) {
	s.signOutHooks = append(s.signOutHooks, hook)
}

// Create starts a session for the account and returns its token.
func (s *Sessions) Create(ctx context.Context, accountID string) (string, error) {
	now := s.Now()
	row := session{ID: uuid.NewString(), AccountID: accountID, ExpiresAt: now.Add(sessionLifetime)}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return s.signToken(row.ID, sessionAudience, now, sessionLifetime)
}

// CreateTileToken returns a token that authorizes only tile requests.
func (s *Sessions) CreateTileToken(sessionID string) (string, error) {
	return s.signToken(sessionID, tileAudience, s.Now().Truncate(tileTokenPeriod), 2*tileTokenPeriod)
}

// AuthenticateSession checks the Bearer token, and renews it once it is renewalAge old.
func (s *Sessions) AuthenticateSession(c *gin.Context) (httpserver.Caller, error) {
	ctx := c.Request.Context()
	caller, issuedAt, err := s.checkToken(ctx, httpserver.GetBearerToken(c), sessionAudience)
	if err != nil || s.Now().Sub(issuedAt) < renewalAge {
		return caller, err
	}
	token, err := s.renew(ctx, caller.SessionID)
	if err != nil {
		return httpserver.Caller{}, err
	}
	c.Header(RenewedTokenHeader, token)
	return caller, nil
}

// AuthenticateTile checks the tile token in the query.
func (s *Sessions) AuthenticateTile(c *gin.Context) (httpserver.Caller, error) {
	caller, _, err := s.checkToken(c.Request.Context(), c.Query("token"), tileAudience)
	return caller, err
}

// DeleteExpired removes the sessions whose tokens have all expired.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Now()).Delete(&session{}).Error
}

func (s *Sessions) end(ctx context.Context, caller httpserver.Caller) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, hook := range s.signOutHooks {
			if err := hook.Before(tx, caller.AccountID); err != nil {
				return err
			}
		}
		return tx.Where("id = ?", caller.SessionID).Delete(&session{}).Error
	})
	if err != nil {
		return fmt.Errorf("end session: %w", err)
	}
	for _, hook := range s.signOutHooks {
		hook.After(caller)
	}
	return nil
}

func (s *Sessions) renew(ctx context.Context, sessionID string) (string, error) {
	now := s.Now()
	err := s.DB.WithContext(ctx).Model(&session{}).Where("id = ?", sessionID).Update("expires_at", now.Add(sessionLifetime)).Error
	if err != nil {
		return "", fmt.Errorf("renew session: %w", err)
	}
	return s.signToken(sessionID, sessionAudience, now, sessionLifetime)
}

func (s *Sessions) signToken(sessionID, audience string, issuedAt time.Time, lifetime time.Duration) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   sessionID,
		Audience:  jwt.ClaimStrings{audience},
		IssuedAt:  jwt.NewNumericDate(issuedAt),
		ExpiresAt: jwt.NewNumericDate(issuedAt.Add(lifetime)),
	}).SignedString(s.getSigningKey())
}

func (s *Sessions) checkToken(ctx context.Context, token, audience string) (caller httpserver.Caller, issuedAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.getSigningKey(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil || claims.IssuedAt == nil {
		return httpserver.Caller{}, time.Time{}, errUnauthorized
	}

	var row session
	err = s.DB.WithContext(ctx).Where("id = ?", claims.Subject).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return httpserver.Caller{}, time.Time{}, errUnauthorized
	}
	if err != nil {
		return httpserver.Caller{}, time.Time{}, fmt.Errorf("read session: %w", err)
	}
	return httpserver.Caller{AccountID: row.AccountID, SessionID: row.ID}, claims.IssuedAt.Time, nil
}

func (s *Sessions) getSigningKey() []byte {
	return s.Secret.computeMAC("token signing key", "")
}
