package googleplay

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/option"

	"retie/server/internal/config"
	"retie/server/internal/entitlement"
)

const purchaseToken = "secret-purchase-token"

var (
	pastTime   = time.Now().Add(-time.Hour).UTC()
	futureTime = time.Now().Add(time.Hour).UTC()
)

type object = map[string]any

// startStore returns a Store whose local API answers purchaseToken with status and body.
func startStore(t *testing.T, status int, body object) (*Store, *httptest.Server) {
	routes := http.NewServeMux()
	routes.HandleFunc("GET /androidpublisher/v3/applications/com.example.retie/purchases/subscriptionsv2/tokens/"+purchaseToken,
		func(writer http.ResponseWriter, _ *http.Request) {
			writer.WriteHeader(status)
			json.NewEncoder(writer).Encode(body)
		})
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	service, err := androidpublisher.NewService(t.Context(), option.WithEndpoint(server.URL), option.WithHTTPClient(server.Client()))
	require.NoError(t, err)
	return &Store{settings: config.GooglePlay{PackageName: "com.example.retie", ProductIDs: []string{"premium"}}, service: service}, server
}

func verifyWithResponse(t *testing.T, status int, body object) (entitlement.Subscription, error) {
	store, _ := startStore(t, status, body)
	return store.VerifyReceipt(t.Context(), purchaseToken)
}

func buildPurchase(state, productID string, expiryTime any) object {
	return object{"subscriptionState": "SUBSCRIPTION_STATE_" + state, "lineItems": []object{{"productId": productID, "expiryTime": expiryTime}}}
}

func buildErrorBody(status int, reason string) object {
	return object{"error": object{"code": status, "errors": []object{{"reason": reason}}}}
}

func TestActivePurchaseReportsExpiryAndReplacedToken(t *testing.T) {
	purchase := buildPurchase("ACTIVE", "premium", futureTime)
	purchase["linkedPurchaseToken"] = "old-token"
	subscription, err := verifyWithResponse(t, http.StatusOK, purchase)
	require.NoError(t, err)
	require.Equal(t, entitlement.Subscription{StoreID: purchaseToken, IsActive: true, ExpiresAt: &futureTime, ReplacedStoreID: "old-token"}, subscription)
}

func TestStateAndExpiryDecideAccess(t *testing.T) {
	for _, testCase := range []struct {
		state            string
		expiryTime       any
		expectedIsActive bool
	}{
		{"ACTIVE", futureTime, true},
		{"ACTIVE", pastTime, false},
		{"IN_GRACE_PERIOD", futureTime, true},
		{"CANCELED", futureTime, true},
		{"CANCELED", pastTime, false},
		{"PENDING", nil, false},
		{"PAUSED", futureTime, false},
		{"ON_HOLD", futureTime, false},
		{"EXPIRED", futureTime, false},
		{"PENDING_PURCHASE_CANCELED", futureTime, false},
	} {
		t.Run(testCase.state, func(t *testing.T) {
			subscription, err := verifyWithResponse(t, http.StatusOK, buildPurchase(testCase.state, "premium", testCase.expiryTime))
			require.NoError(t, err)
			require.Equal(t, testCase.expectedIsActive, subscription.IsActive)
		})
	}
}

func TestOtherProductIsRefused(t *testing.T) {
	_, err := verifyWithResponse(t, http.StatusOK, buildPurchase("ACTIVE", "other", futureTime))
	require.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestInvalidTokenIsRefusal(t *testing.T) {
	for status, reason := range map[int]string{400: "invalid", 404: "purchaseTokenNotFound", 410: "purchaseTokenNoLongerValid"} {
		_, err := verifyWithResponse(t, status, buildErrorBody(status, reason))
		require.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
	}
}

func TestAPIFailureIsNoRefusal(t *testing.T) {
	for status, reason := range map[int]string{401: "permissionDenied", 404: "applicationNotFound", 429: "rateLimitExceeded", 503: "backendError"} {
		_, err := verifyWithResponse(t, status, buildErrorBody(status, reason))
		require.Error(t, err)
		require.NotErrorIs(t, err, entitlement.ErrInvalidReceipt)
	}
}

func TestConnectionErrorOmitsPurchaseToken(t *testing.T) {
	store, server := startStore(t, http.StatusOK, nil)
	server.Close()
	_, err := store.VerifyReceipt(t.Context(), purchaseToken)
	require.Error(t, err)
	require.NotContains(t, err.Error(), purchaseToken)
}
