package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"net/mail"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"retie/server/internal/account"
	"retie/server/internal/api"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
	maxEmailLength      = 254
)

var (
	errInvalidEmail = api.NewError(api.ErrorCodeInvalidEmail, "email is not an address of the form name@domain")
	errInvalidCode  = api.NewError(api.ErrorCodeInvalidCode, "code does not match")
	errCodeExpired  = api.NewError(api.ErrorCodeCodeExpired, "email has no code that is unused, unexpired and has attempts left")
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode sends a new code to rawEmail. It replaces that address's previous code.
func (s *Service) RequestCode(ctx context.Context, rawEmail, clientNetwork string) error {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := s.limiter.CountRequest(ctx, "code_requests_per_ip", clientNetwork, s.limits.CodeRequestsPerIP); err != nil {
		return err
	}
	if err := s.limiter.CountRequest(ctx, "code_requests_per_email", email, s.limits.CodeRequestsPerEmail); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: time.Now().Add(codeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return err
	}
	err = s.mailer.SendSignInCode(ctx, email, code, codeLifetime)
	if errors.Is(err, ErrUnknownRecipient) {
		return api.NewError(api.ErrorCodeInvalidEmail, "the mail server reports that email does not exist")
	}
	if err != nil {
		return api.NewUnavailableError("the mail server", err)
	}
	return nil
}

// VerifyCode consumes the code of rawEmail and issues a token. It creates the account on first use.
func (s *Service) VerifyCode(ctx context.Context, rawEmail, code, clientNetwork string) (api.SignInResponse, error) {
	var response api.SignInResponse
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return response, err
	}
	if err := s.limiter.CountRequest(ctx, "code_attempts_per_ip", clientNetwork, s.limits.CodeAttemptsPerIP); err != nil {
		return response, err
	}
	if err := s.limiter.CountRequest(ctx, "code_attempts_per_email", email, s.limits.CodeAttemptsPerEmail); err != nil {
		return response, err
	}
	storedHash, err := s.countAttempt(ctx, email)
	if err != nil {
		return response, err
	}
	if !hmac.Equal(storedHash, s.hashCode(email, code)) {
		return response, errInvalidCode
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&signInCode{}, "email = ? AND code_hash = ?", email, storedHash)
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return errCodeExpired // A concurrent request consumed or replaced the code.
		}
		owner, err := account.FindOrCreate(tx, email)
		if err != nil {
			return err
		}
		response.AccountID = owner.ID
		response.Token, err = s.issueToken(tx, owner.ID)
		return err
	})
	return response, err
}

// countAttempt uses up one attempt and returns the code's hash. One statement does both, so concurrent requests
// cannot exceed maxCodeAttemptCount.
func (s *Service) countAttempt(ctx context.Context, email string) ([]byte, error) {
	var row signInCode
	update := s.db.WithContext(ctx).Model(&row).Clauses(clause.Returning{}).
		Where("email = ? AND attempt_count < ? AND expires_at > ?", email, maxCodeAttemptCount, time.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if update.Error != nil {
		return nil, update.Error
	}
	if update.RowsAffected == 0 {
		return nil, errCodeExpired
	}
	return row.CodeHash, nil
}

func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.codeSecret)
	mac.Write([]byte(email + "\x00" + code))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%06d", number), nil
}

// NormalizeEmail trims and lower-cases rawEmail. It accepts one bare address, without a display name or a comment.
func NormalizeEmail(rawEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(rawEmail))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailLength {
		return "", errInvalidEmail
	}
	return email, nil
}
