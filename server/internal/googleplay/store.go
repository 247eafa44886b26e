// Package googleplay verifies Google Play subscriptions through the Google Play Developer API.
package googleplay

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"

	"retie/server/internal/config"
	"retie/server/internal/entitlement"
)

// maxTokenLength keeps a token within the size of a PostgreSQL index entry.
const maxTokenLength = 2000

// grantingStates give access until the line item's expiryTime.
var grantingStates = []string{"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}

// Store implements entitlement.Store. Its StoreID is the purchase token.
type Store struct {
	settings config.GooglePlay
	service  *androidpublisher.Service
}

// NewStore authenticates with the service account file that settings names.
func NewStore(ctx context.Context, settings config.GooglePlay) (*Store, error) {
	service, err := androidpublisher.NewService(ctx, option.WithAuthCredentialsFile(option.ServiceAccount, settings.ServiceAccountFile))
	if err != nil {
		return nil, fmt.Errorf("read GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	return &Store{settings: settings, service: service}, nil
}

// VerifyReceipt asks Google Play for the state of the purchase token purchaseRef.
func (s *Store) VerifyReceipt(ctx context.Context, purchaseRef string) (entitlement.Subscription, error) {
	if len(purchaseRef) > maxTokenLength {
		return entitlement.Subscription{}, fmt.Errorf("%w: purchaseRef has %d characters, maximum is %d",
			entitlement.ErrInvalidReceipt, len(purchaseRef), maxTokenLength)
	}
	return s.FetchSubscription(ctx, purchaseRef)
}

// FetchSubscription calls purchases.subscriptionsv2.get.
func (s *Store) FetchSubscription(ctx context.Context, storeID string) (entitlement.Subscription, error) {
	purchase, err := s.service.Purchases.Subscriptionsv2.Get(s.settings.PackageName, storeID).Context(ctx).Do()
	if err != nil {
		return entitlement.Subscription{}, classifyError(err)
	}
	subscription := entitlement.Subscription{StoreID: storeID, ReplacedStoreID: purchase.LinkedPurchaseToken}
	if subscription.ExpiresAt, err = s.findExpiry(purchase.LineItems); err != nil {
		return entitlement.Subscription{}, err
	}
	subscription.IsActive = slices.Contains(grantingStates, purchase.SubscriptionState) &&
		subscription.ExpiresAt != nil && subscription.ExpiresAt.After(time.Now())
	return subscription, nil
}

// findExpiry returns the latest expiryTime among this app's products, or nil if the purchase is still pending.
func (s *Store) findExpiry(lineItems []*androidpublisher.SubscriptionPurchaseLineItem) (*time.Time, error) {
	var latest *time.Time
	hasProduct := false
	for _, item := range lineItems {
		if !slices.Contains(s.settings.ProductIDs, item.ProductId) {
			continue
		}
		hasProduct = true
		if item.ExpiryTime == "" {
			continue
		}
		expiresAt, err := time.Parse(time.RFC3339, item.ExpiryTime)
		if err != nil {
			return nil, fmt.Errorf("parse expiryTime: %w", err)
		}
		if latest == nil || expiresAt.After(*latest) {
			latest = &expiresAt
		}
	}
	if !hasProduct {
		return nil, fmt.Errorf("%w: no line item has a productId in %q", entitlement.ErrInvalidReceipt, s.settings.ProductIDs)
	}
	return latest, nil
}

// classifyError separates refusals from outages, and drops the request's URL, which contains the purchase token.
func classifyError(err error) error {
	if responseError, ok := errors.AsType[*googleapi.Error](err); ok {
		if isRefusal(responseError) {
			return fmt.Errorf("%w: Google Play returned status %d", entitlement.ErrInvalidReceipt, responseError.Code)
		}
		return fmt.Errorf("purchases.subscriptionsv2.get returned status %d", responseError.Code)
	}
	if requestError, ok := errors.AsType[*url.Error](err); ok {
		err = requestError.Err
	}
	return fmt.Errorf("call purchases.subscriptionsv2.get: %w", err)
}

// isRefusal reports whether the token is malformed (400), unknown, or expired over 60 days ago (410). The status 404
// alone is not enough, because a wrong package name causes it for every token.
func isRefusal(responseError *googleapi.Error) bool {
	isUnknownToken := slices.ContainsFunc(responseError.Errors, func(item googleapi.ErrorItem) bool {
		return item.Reason == "purchaseTokenNotFound"
	})
	return isUnknownToken || responseError.Code == http.StatusBadRequest || responseError.Code == http.StatusGone
}
