package auth

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"retie/server/internal/api"
)

const tokenLifetime = 365 * 24 * time.Hour

// ErrInvalidToken is the error for every token that does not authenticate.
var ErrInvalidToken = api.NewError(api.ErrorCodeUnauthorized, "token is missing, invalid, expired or revoked")

// Identity is the account and the token that a request presented.
type Identity struct {
	AccountID string
	TokenID   string
}

type token struct {
	ID        string
	AccountID string
	ExpiresAt time.Time
}

// Authenticate returns the identity of signedToken, or ErrInvalidToken.
func (s *Service) Authenticate(ctx context.Context, signedToken string) (Identity, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.tokenSecret, nil }
	_, err := jwt.ParseWithClaims(signedToken, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithStrictDecoding())
	if err != nil {
		return Identity{}, ErrInvalidToken
	}
	identity := Identity{AccountID: claims.Subject, TokenID: claims.ID}
	return identity, s.CheckIdentity(ctx, identity)
}

// CheckIdentity returns ErrInvalidToken if the token of identity has expired or is revoked.
func (s *Service) CheckIdentity(ctx context.Context, identity Identity) error {
	err := s.db.WithContext(ctx).
		Take(&token{}, "id = ? AND account_id = ? AND expires_at > ?", identity.TokenID, identity.AccountID, time.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrInvalidToken
	}
	return err
}

// RevokeToken invalidates the token with tokenID.
func (s *Service) RevokeToken(ctx context.Context, tokenID string) error {
	return s.db.WithContext(ctx).Delete(&token{ID: tokenID}).Error
}

func (s *Service) issueToken(tx *gorm.DB, accountID string) (string, error) {
	now := time.Now()
	row := token{ID: uuid.NewString(), AccountID: accountID, ExpiresAt: now.Add(tokenLifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        row.ID,
		Subject:   accountID,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(row.ExpiresAt),
	}).SignedString(s.tokenSecret)
}
