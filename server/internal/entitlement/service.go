// Package entitlement records which account holds which store subscription.
package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"retie/server/internal/account"
	"retie/server/internal/api"
	"retie/server/internal/ratelimit"
)

const (
	storeTimeout = 8 * time.Second
	// An active purchase is rechecked when it expires within recheckWindow, and after maxCheckAge to detect refunds.
	recheckWindow = time.Hour
	maxCheckAge   = 24 * time.Hour
)

// ErrInvalidReceipt wraps a store's definite refusal. Every other error of a Store counts as an outage.
var ErrInvalidReceipt = errors.New("invalid receipt")

// Subscription is a store's current state of one purchase.
type Subscription struct {
	// StoreID identifies the purchase across renewals.
	StoreID   string
	IsActive  bool
	ExpiresAt *time.Time
	// ReplacedStoreID is the purchase that this one replaces, or empty.
	ReplacedStoreID string
}

// Store is the billing service of one platform.
type Store interface {
	// VerifyReceipt returns the subscription of a receipt that a client sent.
	VerifyReceipt(ctx context.Context, purchaseRef string) (Subscription, error)
	// FetchSubscription returns the subscription with a StoreID that VerifyReceipt returned.
	FetchSubscription(ctx context.Context, storeID string) (Subscription, error)
}

// purchase is a row of purchases. Only a store's answer changes IsActive: the passing of ExpiresAt does not, so a
// store outage downgrades no account.
type purchase struct {
	Platform  api.Platform `gorm:"primaryKey"`
	StoreID   string       `gorm:"primaryKey"`
	AccountID *string
	IsActive  bool
	IsRetired bool
	ExpiresAt *time.Time
	CheckedAt time.Time
}

// Service verifies purchases and answers whether an account may sync.
type Service struct {
	db            *gorm.DB
	stores        map[api.Platform]Store
	limiter       *ratelimit.Limiter
	checksPerHour int
}

// NewService returns a Service that allows each account checksPerHour calls of VerifyPurchase.
func NewService(db *gorm.DB, stores map[api.Platform]Store, limiter *ratelimit.Limiter, checksPerHour int) *Service {
	return &Service{db: db, stores: stores, limiter: limiter, checksPerHour: checksPerHour}
}

// RequireSubscription fails unless the account holds an active purchase.
func (s *Service) RequireSubscription(ctx context.Context, accountID string) error {
	err := s.db.WithContext(ctx).Take(&purchase{}, "account_id = ? AND is_active", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.NewError(api.ErrorCodeSubscriptionRequired, "account has no active subscription")
	}
	return err
}

// VerifyPurchase asks the store about request and assigns the purchase to the account, which removes it from any other.
func (s *Service) VerifyPurchase(ctx context.Context, accountID string, request api.EntitlementRequest) (api.EntitlementResponse, error) {
	response := api.EntitlementResponse{Status: api.EntitlementResponseStatusInactive}
	if err := s.limiter.CountRequest(ctx, "receipt_checks_per_account", accountID, s.checksPerHour); err != nil {
		return response, err
	}
	subscription, err := s.verifyReceipt(ctx, request)
	if err != nil {
		return response, err
	}
	isGranted, err := s.assignPurchase(ctx, accountID, request.Platform, subscription)
	if isGranted {
		response.Status = api.EntitlementResponseStatusActive
	}
	if subscription.ExpiresAt != nil {
		response.ExpiresAt = new(subscription.ExpiresAt.UnixMilli())
	}
	return response, err
}

func (s *Service) verifyReceipt(ctx context.Context, request api.EntitlementRequest) (Subscription, error) {
	store, ok := s.stores[request.Platform]
	if !ok {
		return Subscription{}, api.NewError(api.ErrorCodeInvalidReceipt, "platform %s is not configured", request.Platform)
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	subscription, err := store.VerifyReceipt(ctx, request.PurchaseRef)
	if errors.Is(err, ErrInvalidReceipt) {
		return Subscription{}, api.NewError(api.ErrorCodeInvalidReceipt, "%v", err)
	}
	if err != nil {
		return Subscription{}, &api.Error{Code: api.ErrorCodeStoreUnavailable, Message: "the store did not answer", Cause: err}
	}
	return subscription, nil
}

// assignPurchase stores subscription and reports whether it entitles the account. A retired purchase never does.
func (s *Service) assignPurchase(ctx context.Context, accountID string, platform api.Platform, subscription Subscription) (bool, error) {
	isGranted := false
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil {
			return err
		}
		unlessRetired := clause.Where{Exprs: []clause.Expression{gorm.Expr("NOT purchases.is_retired")}}
		upsert := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: unlessRetired}).Create(&purchase{
			Platform:  platform,
			StoreID:   subscription.StoreID,
			AccountID: &accountID,
			IsActive:  subscription.IsActive,
			ExpiresAt: subscription.ExpiresAt,
			CheckedAt: time.Now(),
		})
		if upsert.Error != nil {
			return upsert.Error
		}
		isGranted = subscription.IsActive && upsert.RowsAffected == 1
		if !isGranted || subscription.ReplacedStoreID == "" {
			return nil
		}
		retired := purchase{Platform: platform, StoreID: subscription.ReplacedStoreID, IsRetired: true, CheckedAt: time.Now()}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&retired).Error
	})
	return isGranted, err
}

// RecheckPurchases refreshes the active purchases that are due. A purchase whose store fails keeps its state.
func (s *Service) RecheckPurchases(ctx context.Context) error {
	now := time.Now()
	var duePurchases []purchase
	err := s.db.WithContext(ctx).Order("checked_at").
		Find(&duePurchases, "is_active AND (expires_at < ? OR checked_at < ?)", now.Add(recheckWindow), now.Add(-maxCheckAge)).Error
	if err != nil {
		return err
	}
	failureCount := 0
	var lastError error
	for _, due := range duePurchases {
		if err := s.recheckPurchase(ctx, due); err != nil {
			failureCount++
			lastError = err
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("recheck failed for %d of %d purchases, last error: %w", failureCount, len(duePurchases), lastError)
	}
	return nil
}

func (s *Service) recheckPurchase(ctx context.Context, due purchase) error {
	store, ok := s.stores[due.Platform]
	if !ok {
		return fmt.Errorf("platform %s is not configured", due.Platform)
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	subscription, err := store.FetchSubscription(ctx, due.StoreID)
	if errors.Is(err, ErrInvalidReceipt) {
		subscription = Subscription{IsActive: false}
	} else if err != nil {
		return err
	}
	// The checked_at condition discards this answer if another request has stored a later one.
	return s.db.WithContext(ctx).Model(&due).Where("checked_at = ?", due.CheckedAt).Updates(map[string]any{
		"is_active":  subscription.IsActive,
		"expires_at": subscription.ExpiresAt,
		"checked_at": time.Now(),
	}).Error
}
