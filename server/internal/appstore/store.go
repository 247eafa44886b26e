// Package appstore verifies App Store subscriptions by their signed transactions and the App Store Server API.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"fmt"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"retie/server/internal/config"
	"retie/server/internal/entitlement"
)

// Values of a subscription's status that grant access. The others are 2 expired, 3 billing retry and 5 revoked.
const (
	statusActive      = 1
	statusGracePeriod = 4
)

// Store implements entitlement.Store. Its StoreID is "<environment>:<originalTransactionId>".
type Store struct {
	settings   config.AppStore
	roots      *x509.CertPool
	privateKey *ecdsa.PrivateKey
	// baseURLs maps an environment to its App Store Server API.
	baseURLs map[string]string
}

// NewStore reads the root certificate (DER) and the API key (PEM) that settings names.
func NewStore(settings config.AppStore) (*Store, error) {
	root, err := readFileAs(settings.RootCertificateFile, x509.ParseCertificate)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	privateKey, err := readFileAs(settings.PrivateKeyFile, jwt.ParseECPrivateKeyFromPEM)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Store{
		settings:   settings,
		roots:      roots,
		privateKey: privateKey,
		baseURLs: map[string]string{
			"Production": "https://api.storekit.apple.com",
			"Sandbox":    "https://api.storekit-sandbox.apple.com",
		},
	}, nil
}

// VerifyReceipt checks the signed transaction purchaseRef and then asks the App Store for its current state.
func (s *Store) VerifyReceipt(ctx context.Context, purchaseRef string) (entitlement.Subscription, error) {
	receipt, err := verifySignature(purchaseRef, s.roots)
	if err == nil {
		err = s.checkOwnership(receipt)
	}
	if err != nil {
		return entitlement.Subscription{}, fmt.Errorf("%w: %v", entitlement.ErrInvalidReceipt, err)
	}
	subscription, status, err := s.fetchState(ctx, receipt.Environment, receipt.OriginalTransactionID)
	if err != nil {
		return entitlement.Subscription{}, err
	}
	// An old receipt must not claim a subscription that has since renewed. In a grace period, the newest one is expired.
	isExpired := receipt.ExpiresDate <= time.Now().UnixMilli() && status != statusGracePeriod
	if subscription.IsActive && (isExpired || receipt.RevocationDate != 0) {
		return entitlement.Subscription{}, fmt.Errorf("%w: transaction is expired or revoked; send the current one", entitlement.ErrInvalidReceipt)
	}
	return subscription, nil
}

// FetchSubscription asks the App Store for the current state of storeID.
func (s *Store) FetchSubscription(ctx context.Context, storeID string) (entitlement.Subscription, error) {
	environment, originalTransactionID, _ := strings.Cut(storeID, ":")
	subscription, _, err := s.fetchState(ctx, environment, originalTransactionID)
	return subscription, err
}

// checkOwnership fails unless transaction is a purchase of this app's subscription in an accepted environment.
func (s *Store) checkOwnership(transaction signedPayload) error {
	switch {
	case transaction.BundleID != s.settings.BundleID:
		return fmt.Errorf("bundleId is %q, expected %q", transaction.BundleID, s.settings.BundleID)
	case !slices.Contains(s.settings.Environments, transaction.Environment):
		return fmt.Errorf("environment is %q, expected one of %q", transaction.Environment, s.settings.Environments)
	case !slices.Contains(s.settings.ProductIDs, transaction.ProductID):
		return fmt.Errorf("productId is %q, expected one of %q", transaction.ProductID, s.settings.ProductIDs)
	}
	return nil
}

// fetchState returns the subscription and its App Store status. A response with a bad signature is an outage and not
// a refusal, so that a wrong root certificate downgrades no account.
func (s *Store) fetchState(ctx context.Context, environment, originalTransactionID string) (entitlement.Subscription, int, error) {
	subscription := entitlement.Subscription{StoreID: environment + ":" + originalTransactionID}
	last, err := s.fetchLastTransaction(ctx, environment, originalTransactionID)
	if err != nil {
		return subscription, 0, err
	}
	transaction, err := verifySignature(last.SignedTransactionInfo, s.roots)
	if err != nil {
		return subscription, 0, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	if err := s.checkOwnership(transaction); err != nil {
		return subscription, 0, fmt.Errorf("%w: %v", entitlement.ErrInvalidReceipt, err)
	}
	expiresAt := time.UnixMilli(transaction.ExpiresDate)
	if last.Status == statusGracePeriod {
		renewal, err := verifySignature(last.SignedRenewalInfo, s.roots)
		if err != nil {
			return subscription, 0, fmt.Errorf("verify signedRenewalInfo: %w", err)
		}
		expiresAt = time.UnixMilli(renewal.GracePeriodExpiresDate)
	}
	grantsAccess := last.Status == statusActive || last.Status == statusGracePeriod
	subscription.IsActive = grantsAccess && transaction.RevocationDate == 0 && expiresAt.After(time.Now())
	subscription.ExpiresAt = &expiresAt
	return subscription, last.Status, nil
}

func readFileAs[Value any](path string, parse func([]byte) (*Value, error)) (*Value, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return parse(content)
}
