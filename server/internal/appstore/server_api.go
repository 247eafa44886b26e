package appstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/golang-jwt/jwt/v5"

	"retie/server/internal/entitlement"
)

const (
	apiTokenLifetime     = 5 * time.Minute
	maxResponseByteCount = 1 << 20
)

// notFoundErrorCodes are AccountNotFound, OriginalTransactionIdNotFound and TransactionIdNotFound. Their retryable
// variants (4040002, 4040006) count as outages.
var notFoundErrorCodes = []int{4040001, 4040005, 4040010}

// statusResponse is the body of "Get All Subscription Statuses", or of its error.
type statusResponse struct {
	ErrorCode int `json:"errorCode"`
	Data      []struct {
		LastTransactions []lastTransaction `json:"lastTransactions"`
	} `json:"data"`
}

type lastTransaction struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

func (s *Store) fetchLastTransaction(ctx context.Context, environment, originalTransactionID string) (lastTransaction, error) {
	response, err := s.sendRequest(ctx, s.baseURLs[environment]+"/inApps/v1/subscriptions/"+url.PathEscape(originalTransactionID))
	if err != nil {
		return lastTransaction{}, fmt.Errorf("request App Store subscription statuses: %w", err)
	}
	defer response.Body.Close()
	var body statusResponse
	if err := json.UnmarshalRead(io.LimitReader(response.Body, maxResponseByteCount), &body); err != nil {
		return lastTransaction{}, fmt.Errorf("decode App Store response with status %d: %w", response.StatusCode, err)
	}
	if slices.Contains(notFoundErrorCodes, body.ErrorCode) {
		return lastTransaction{}, fmt.Errorf("%w: the App Store has no such transaction", entitlement.ErrInvalidReceipt)
	}
	if response.StatusCode != http.StatusOK {
		return lastTransaction{}, fmt.Errorf("the App Store returned status %d with errorCode %d", response.StatusCode, body.ErrorCode)
	}
	// The response lists all of the customer's subscriptions in this app.
	for _, group := range body.Data {
		for _, transaction := range group.LastTransactions {
			if transaction.OriginalTransactionID == originalTransactionID {
				return transaction, nil
			}
		}
	}
	return lastTransaction{}, errors.New("the App Store response omits the requested originalTransactionId")
}

func (s *Store) sendRequest(ctx context.Context, requestURL string) (*http.Response, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": s.settings.IssuerID,
		"bid": s.settings.BundleID,
		"aud": "appstoreconnect-v1",
		"iat": now.Unix(),
		"exp": now.Add(apiTokenLifetime).Unix(),
	})
	token.Header["kid"] = s.settings.KeyID
	signedToken, err := token.SignedString(s.privateKey)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+signedToken)
	return http.DefaultClient.Do(request)
}
