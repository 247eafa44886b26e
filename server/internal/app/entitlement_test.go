package app_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
	"retie/server/internal/entitlement"
)

var errStoreOutage = errors.New("store outage")

func (c *client) requireSubscribed() {
	c.t.Helper()
	c.sendPush().requireStatus(http.StatusOK)
}

func (c *client) requireNotSubscribed() {
	c.t.Helper()
	c.sendPush().requireError(http.StatusPaymentRequired, api.ErrorCodeSubscriptionRequired)
}

func TestActivePurchaseGrantsSyncAndReportsExpiry(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(email)
	device.requireNotSubscribed()
	expiresAt := time.Now().Add(time.Hour)
	server.store.setAnswer("p1", entitlement.Subscription{IsActive: true, ExpiresAt: &expiresAt}, nil)

	verified := decodeBody[api.EntitlementResponse](device.verifyPurchase("p1"))

	require.Equal(t, api.EntitlementResponse{Status: api.EntitlementResponseStatusActive, ExpiresAt: new(expiresAt.UnixMilli())}, verified)
	device.requireSubscribed()
}

func TestInactivePurchaseGrantsNothing(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(email)
	server.store.setAnswer("p1", entitlement.Subscription{}, nil)
	require.Equal(t, api.EntitlementResponseStatusInactive, decodeBody[api.EntitlementResponse](device.verifyPurchase("p1")).Status)
	device.requireNotSubscribed()
}

func TestInvalidReceiptGrantsNothing(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(email)
	server.store.setAnswer("p1", entitlement.Subscription{IsActive: true}, entitlement.ErrInvalidReceipt)
	device.verifyPurchase("p1").requireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
	device.requireNotSubscribed()
}

func TestReceiptOfUnconfiguredPlatformGets400(t *testing.T) {
	device := startServer(t, nil).signIn(email)
	device.postJSON("/entitlement/verify", object{"platform": "ios", "purchaseRef": "p1"}).
		requireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
}

func TestLapseBlocksOnlyPushAndUpload(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	photo := device.storePhoto(buildJPEG("a"))
	server.executeSQL("UPDATE purchases SET is_active = false")

	device.requireNotSubscribed()
	device.uploadPhoto(photo, buildJPEG("a")).requireError(http.StatusPaymentRequired, api.ErrorCodeSubscriptionRequired)
	device.requireStored(photo)
	device.downloadPhoto(photo).requireStatus(http.StatusOK)
	device.deleteAccount().requireStatus(http.StatusNoContent)
}

func TestVerifyingFromAnotherAccountMovesPurchase(t *testing.T) {
	server := startServer(t, nil)
	first, second := server.signIn(email), server.signIn(otherEmail)
	first.verifyPurchase("p1")
	second.verifyPurchase("p1")
	first.requireNotSubscribed()
	second.requireSubscribed()
}

func TestReplacedPurchaseStaysRetired(t *testing.T) {
	server := startServer(t, nil)
	first, second := server.signIn(email), server.signIn(otherEmail)
	first.verifyPurchase("old")
	server.store.setAnswer("new", entitlement.Subscription{IsActive: true, ReplacedStoreID: "old"}, nil)
	second.verifyPurchase("new")
	first.requireNotSubscribed()

	require.Equal(t, api.EntitlementResponseStatusInactive, decodeBody[api.EntitlementResponse](first.verifyPurchase("old")).Status)
	first.requireNotSubscribed()
}

func TestPendingReplacementRetiresNothing(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(email)
	device.verifyPurchase("old")
	server.store.setAnswer("new", entitlement.Subscription{ReplacedStoreID: "old"}, nil)
	device.verifyPurchase("new")
	device.requireSubscribed()
}

func TestStoreOutageDuringVerificationKeepsSubscription(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(email)
	device.verifyPurchase("p1")
	server.store.setAnswer("p1", entitlement.Subscription{}, errStoreOutage)
	device.verifyPurchase("p1").requireError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable)
	device.requireSubscribed()
}

func TestRecheckEndsSubscriptionOnlyOnStoreAnswer(t *testing.T) {
	const makeExpired = "UPDATE purchases SET expires_at = now() - interval '1 day'"
	renewed := entitlement.Subscription{IsActive: true, ExpiresAt: new(time.Now().AddDate(0, 1, 0))}
	for name, testCase := range map[string]struct {
		statement          string
		answer             storeAnswer
		expectedJobError   error
		expectedPushStatus int
	}{
		"renewed":      {makeExpired, storeAnswer{subscription: renewed}, nil, http.StatusOK},
		"expired":      {makeExpired, storeAnswer{}, nil, http.StatusPaymentRequired},
		"unknown":      {makeExpired, storeAnswer{err: entitlement.ErrInvalidReceipt}, nil, http.StatusPaymentRequired},
		"store outage": {makeExpired, storeAnswer{err: errStoreOutage}, errStoreOutage, http.StatusOK},
		"refunded":     {"UPDATE purchases SET checked_at = now() - interval '25 hours'", storeAnswer{}, nil, http.StatusPaymentRequired},
		"not yet due":  {"UPDATE purchases SET checked_at = now() - interval '1 hour'", storeAnswer{}, nil, http.StatusOK},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t, nil)
			device := server.signIn(email)
			device.verifyPurchase("p1")
			server.executeSQL(testCase.statement)
			server.store.setAnswer("p1", testCase.answer.subscription, testCase.answer.err)

			require.ErrorIs(t, server.runJob("recheck_purchases"), testCase.expectedJobError)

			device.sendPush().requireStatus(testCase.expectedPushStatus)
		})
	}
}

func TestReceiptChecksAreLimitedPerAccount(t *testing.T) {
	device := startServer(t, map[string]string{"RATE_LIMIT_RECEIPT_CHECKS_PER_ACCOUNT": "1"}).signInSubscriber(email)
	device.verifyPurchase("p1").requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
