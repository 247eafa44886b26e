// Package auth signs accounts in with one-time email codes, and issues and checks their tokens.
package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"retie/server/internal/config"
	"retie/server/internal/ratelimit"
)

// ErrUnknownRecipient means that the address does not exist. Every other error of a Mailer counts as an outage.
var ErrUnknownRecipient = errors.New("unknown recipient")

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string, lifetime time.Duration) error
}

// Service implements sign-in and token checks.
type Service struct {
	db          *gorm.DB
	mailer      Mailer
	limiter     *ratelimit.Limiter
	limits      config.RateLimits
	codeSecret  []byte
	tokenSecret []byte
}

// NewService returns a Service with the secrets and rate limits of settings.
func NewService(db *gorm.DB, mailer Mailer, limiter *ratelimit.Limiter, settings config.Server) *Service {
	return &Service{
		db:          db,
		mailer:      mailer,
		limiter:     limiter,
		limits:      settings.RateLimits,
		codeSecret:  []byte(settings.CodeSecret),
		tokenSecret: []byte(settings.TokenSecret),
	}
}

// RemoveExpiredCredentials deletes expired sign-in codes and tokens.
func (s *Service) RemoveExpiredCredentials(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Delete(&signInCode{}, "expires_at <= ?", time.Now()).Error; err != nil {
		return err
	}
	return db.Delete(&token{}, "expires_at <= ?", time.Now()).Error
}
