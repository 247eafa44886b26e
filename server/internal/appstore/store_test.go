package appstore_test

import (
	"encoding/asn1"
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"retie/server/internal/appstore"
	"retie/server/internal/config"
	"retie/server/internal/entitlement"
	"retie/server/internal/testsupport"
)

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	pastDate        = time.Now().Add(-time.Hour).UnixMilli()
	futureDate      = time.Now().Add(time.Hour).UnixMilli()
)

type object = map[string]any

// chain lists the certificates of an x5c header, leaf first.
type chain []*testsupport.Certificate

func issueChain(t *testing.T, root *testsupport.Certificate) chain {
	intermediate := testsupport.IssueCertificate(t, "intermediate", true, root, intermediateOID)
	return chain{testsupport.IssueCertificate(t, "leaf", false, intermediate, leafOID), intermediate, root}
}

// signTransaction returns the JWS of an unexpired purchase of the app, with overrides applied.
func (c chain) signTransaction(t *testing.T, overrides object) string {
	claims := jwt.MapClaims{
		"bundleId": "com.example.retie", "productId": "premium", "environment": "Production",
		"originalTransactionId": "1000", "signedDate": pastDate, "expiresDate": futureDate,
	}
	maps.Copy(claims, overrides)
	var x5c []string
	for _, certificate := range c {
		x5c = append(x5c, base64.StdEncoding.EncodeToString(certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = x5c
	signed, err := token.SignedString(c[0].Key)
	require.NoError(t, err)
	return signed
}

// fixture is a Store and a local App Store Server API, which starts with an active subscription.
type fixture struct {
	t              *testing.T
	store          *appstore.Store
	root           *testsupport.Certificate
	chain          chain
	responseStatus int
	responseBody   object
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{t: t, root: testsupport.IssueCertificate(t, "root", true, nil)}
	f.chain = issueChain(t, f.root)
	f.setSubscription(1, f.chain.signTransaction(t, nil), "")
	rootPath, keyPath := f.root.WriteFiles(t)
	var err error
	f.store, err = appstore.NewStore(config.AppStore{
		BundleID: "com.example.retie", ProductIDs: []string{"premium"}, Environments: []string{"Production"},
		IssuerID: "issuer", KeyID: "key", PrivateKeyFile: keyPath, RootCertificateFile: rootPath,
	})
	require.NoError(t, err)
	routes := http.NewServeMux()
	routes.HandleFunc("GET /inApps/v1/subscriptions/1000", f.serveStatuses)
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	f.store.SetBaseURL(server.URL)
	return f
}

func (f *fixture) serveStatuses(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return f.root.Key.Public(), nil },
		jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer("issuer"), jwt.WithExpirationRequired())
	if err != nil || token.Header["kid"] != "key" || claims["bid"] != "com.example.retie" {
		http.Error(writer, "Unauthenticated", http.StatusUnauthorized)
		return
	}
	writer.WriteHeader(f.responseStatus)
	json.NewEncoder(writer).Encode(f.responseBody)
}

func (f *fixture) setSubscription(status int, signedTransaction, signedRenewal string) {
	f.responseStatus = http.StatusOK
	f.responseBody = object{"environment": "Production", "data": []object{{"lastTransactions": []object{
		{"originalTransactionId": "999", "status": 1, "signedTransactionInfo": f.chain.signTransaction(f.t, object{"originalTransactionId": "999"})},
		{"originalTransactionId": "1000", "status": status, "signedTransactionInfo": signedTransaction, "signedRenewalInfo": signedRenewal},
	}}}}
}

func TestValidReceiptGivesActiveSubscription(t *testing.T) {
	f := newFixture(t)
	subscription, err := f.store.VerifyReceipt(t.Context(), f.chain.signTransaction(t, nil))
	require.NoError(t, err)
	require.Equal(t, entitlement.Subscription{StoreID: "Production:1000", IsActive: true, ExpiresAt: new(time.UnixMilli(futureDate))}, subscription)
}

func TestInvalidReceiptIsRefusedAlthoughSubscriptionIsActive(t *testing.T) {
	f := newFixture(t)
	foreignChain := issueChain(t, testsupport.IssueCertificate(t, "root", true, nil))
	unmarkedLeaf := testsupport.IssueCertificate(t, "leaf", false, f.chain[1])
	unmarkedIntermediate := testsupport.IssueCertificate(t, "intermediate", true, f.root)
	leafOfUnmarked := testsupport.IssueCertificate(t, "leaf", false, unmarkedIntermediate, leafOID)
	leafOfRoot := testsupport.IssueCertificate(t, "leaf", false, f.root, leafOID)
	leafWithOtherKey := &testsupport.Certificate{Certificate: f.chain[0].Certificate, Key: foreignChain[0].Key}
	unsigned, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, testCase := range map[string]struct{ receipt, expectedMessage string }{
		"foreign root":             {foreignChain.signTransaction(t, nil), "unknown authority"},
		"real root appended":       {chain{foreignChain[0], foreignChain[1], f.root}.signTransaction(t, nil), "unknown authority"},
		"missing leaf OID":         {chain{unmarkedLeaf, f.chain[1], f.root}.signTransaction(t, nil), leafOID.String()},
		"missing intermediate OID": {chain{leafOfUnmarked, unmarkedIntermediate, f.root}.signTransaction(t, nil), intermediateOID.String()},
		"unused intermediate":      {chain{leafOfRoot, f.chain[1], f.root}.signTransaction(t, nil), "did not issue"},
		"two certificates":         {f.chain[:2].signTransaction(t, nil), "x5c has 2"},
		"other signing key":        {chain{leafWithOtherKey, f.chain[1], f.root}.signTransaction(t, nil), "signature is invalid"},
		"expired certificate":      {f.chain.signTransaction(t, object{"signedDate": time.Now().AddDate(2, 0, 0).UnixMilli()}), "has expired"},
		"no algorithm":             {unsigned, "signing method"},
		"not a JWS":                {"dev-purchase-1", "malformed"},
		"other bundle id":          {f.chain.signTransaction(t, object{"bundleId": "com.example.other"}), "bundleId"},
		"other product":            {f.chain.signTransaction(t, object{"productId": "other"}), "productId"},
		"other environment":        {f.chain.signTransaction(t, object{"environment": "Sandbox"}), "environment"},
		"past expiry":              {f.chain.signTransaction(t, object{"expiresDate": pastDate}), "expired or revoked"},
		"revoked":                  {f.chain.signTransaction(t, object{"revocationDate": pastDate}), "expired or revoked"},
	} {
		t.Run(name, func(t *testing.T) {
			subscription, err := f.store.VerifyReceipt(t.Context(), testCase.receipt)
			require.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
			require.ErrorContains(t, err, testCase.expectedMessage)
			require.False(t, subscription.IsActive)
		})
	}
}

func TestServerAPIStatusDecidesAccess(t *testing.T) {
	for name, testCase := range map[string]struct {
		status           int
		transaction      object
		graceExpiresDate int64
		expectedIsActive bool
	}{
		"active":                  {1, nil, 0, true},
		"active with past expiry": {1, object{"expiresDate": pastDate}, 0, false},
		"active with revocation":  {1, object{"revocationDate": pastDate}, 0, false},
		"expired":                 {2, nil, 0, false},
		"billing retry":           {3, nil, 0, false},
		"in grace period":         {4, object{"expiresDate": pastDate}, futureDate, true},
		"after grace period":      {4, object{"expiresDate": pastDate}, pastDate, false},
		"revoked":                 {5, nil, 0, false},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			receipt := f.chain.signTransaction(t, testCase.transaction)
			f.setSubscription(testCase.status, receipt, f.chain.signTransaction(t, object{"gracePeriodExpiresDate": testCase.graceExpiresDate}))
			subscription, err := f.store.VerifyReceipt(t.Context(), receipt)
			require.NoError(t, err)
			require.Equal(t, testCase.expectedIsActive, subscription.IsActive)
		})
	}
}

func TestFetchSubscriptionReturnsRenewedExpiry(t *testing.T) {
	f := newFixture(t)
	f.setSubscription(1, f.chain.signTransaction(t, object{"expiresDate": futureDate + 1000}), "")
	subscription, err := f.store.FetchSubscription(t.Context(), "Production:1000")
	require.NoError(t, err)
	require.Equal(t, futureDate+1000, subscription.ExpiresAt.UnixMilli())
}

func TestUnknownTransactionIsRefusal(t *testing.T) {
	f := newFixture(t)
	f.responseStatus, f.responseBody = http.StatusNotFound, object{"errorCode": 4040010}
	_, err := f.store.FetchSubscription(t.Context(), "Production:1000")
	require.ErrorIs(t, err, entitlement.ErrInvalidReceipt)
}

func TestServerAPIFailureIsNoRefusal(t *testing.T) {
	for status, errorCode := range map[int]int{401: 0, 404: 4040002, 429: 4290000, 500: 5000000} {
		f := newFixture(t)
		f.responseStatus, f.responseBody = status, object{"errorCode": errorCode}
		_, err := f.store.FetchSubscription(t.Context(), "Production:1000")
		require.Error(t, err)
		require.NotErrorIs(t, err, entitlement.ErrInvalidReceipt)
	}
}

func TestResponseWithForeignSignatureIsNeitherGrantNorRefusal(t *testing.T) {
	f := newFixture(t)
	f.setSubscription(1, issueChain(t, testsupport.IssueCertificate(t, "root", true, nil)).signTransaction(t, nil), "")
	_, err := f.store.FetchSubscription(t.Context(), "Production:1000")
	require.Error(t, err)
	require.NotErrorIs(t, err, entitlement.ErrInvalidReceipt)
}
