package main

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"

	"retie/server/internal/entitlement"
)

const (
	purchaseRefPrefix    = "dev-purchase-"
	maxPurchaseRefLength = 200
	subscriptionPeriod   = 30 * 24 * time.Hour
)

// fakeMailer logs each code, and keeps the last code of each address in the Redis hash key.
type fakeMailer struct {
	client *redis.Client
	key    string
	logger *slog.Logger
}

func (m fakeMailer) SendSignInCode(ctx context.Context, email, code string, _ time.Duration) error {
	m.logger.InfoContext(ctx, "sign-in code", "email", email, "code", code)
	return m.client.HSet(ctx, m.key, email, code).Err()
}

func (m fakeMailer) getLastCode(ctx context.Context, email string) (string, error) {
	return m.client.HGet(ctx, m.key, email).Result()
}

// fakeStore treats each purchaseRef with purchaseRefPrefix as active, unless it is in the Redis set key.
type fakeStore struct {
	client *redis.Client
	key    string
}

func (s fakeStore) VerifyReceipt(ctx context.Context, purchaseRef string) (entitlement.Subscription, error) {
	if !strings.HasPrefix(purchaseRef, purchaseRefPrefix) || len(purchaseRef) > maxPurchaseRefLength {
		return entitlement.Subscription{}, fmt.Errorf("%w: purchaseRef must start with %q and have at most %d characters",
			entitlement.ErrInvalidReceipt, purchaseRefPrefix, maxPurchaseRefLength)
	}
	return s.FetchSubscription(ctx, purchaseRef)
}

func (s fakeStore) FetchSubscription(ctx context.Context, storeID string) (entitlement.Subscription, error) {
	isLapsed, err := s.client.SIsMember(ctx, s.key, storeID).Result()
	expiresAt := time.Now()
	if !isLapsed {
		expiresAt = expiresAt.Add(subscriptionPeriod)
	}
	return entitlement.Subscription{StoreID: storeID, IsActive: !isLapsed, ExpiresAt: &expiresAt}, err
}

func (s fakeStore) lapsePurchase(ctx context.Context, storeID string) error {
	return s.client.SAdd(ctx, s.key, storeID).Err()
}
