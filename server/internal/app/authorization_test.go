package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
	"retie/server/internal/testsupport"
)

// resignToken returns token with changed claims, signed by method with key.
func resignToken(t *testing.T, token string, changedClaims object, method jwt.SigningMethod, key any) string {
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	for name, value := range changedClaims {
		claims[name] = value
	}
	signed, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return signed
}

// callAuthenticatedRoutes returns the response of every operation for which the contract requires a token.
func callAuthenticatedRoutes(device *client) []response {
	_, handshake := device.dialEvents()
	responses := []response{handshake}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if usesDefaultSecurity := operation.Security == nil; usesDefaultSecurity {
				url := strings.Replace(path, "{id}", defaultRigID, 1)
				responses = append(responses, device.send(method, url, "application/json", strings.NewReader("{}")))
			}
		}
	}
	return responses
}

func TestEveryAuthenticatedRouteRefusesInvalidTokens(t *testing.T) {
	server := startServer(t, nil)
	secret := []byte(testsupport.TokenSecret)
	valid, other := server.signInSubscriber(email), server.signIn(otherEmail)
	revoked := server.signIn(email)
	revoked.postText("/auth/logout", "").requireStatus(http.StatusNoContent)
	expired := server.signIn("expired@example.com")
	server.executeSQL("UPDATE tokens SET expires_at = now() - interval '1 second' WHERE account_id = ?", expired.accountID)
	deleted := server.signIn("deleted@example.com")
	deleted.deleteAccount().requireStatus(http.StatusNoContent)
	validParts, otherParts := strings.Split(valid.token, "."), strings.Split(other.token, ".")

	for name, token := range map[string]string{
		"missing":            "",
		"malformed":          "abc",
		"revoked":            revoked.token,
		"expired row":        expired.token,
		"deleted account":    deleted.token,
		"expired claim":      resignToken(t, valid.token, object{"exp": time.Now().Unix() - 1}, jwt.SigningMethodHS256, secret),
		"altered payload":    validParts[0] + "." + otherParts[1] + "." + validParts[2],
		"mismatched subject": resignToken(t, valid.token, object{"sub": other.accountID}, jwt.SigningMethodHS256, secret),
		"other secret":       resignToken(t, valid.token, nil, jwt.SigningMethodHS256, []byte("another-secret-of-at-least-32-bytes")),
		"other algorithm":    resignToken(t, valid.token, nil, jwt.SigningMethodHS512, secret),
		"no algorithm":       resignToken(t, valid.token, nil, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
	} {
		t.Run(name, func(t *testing.T) {
			device := server.newClient().reportTo(t)
			device.token = token
			responses := callAuthenticatedRoutes(device)
			require.Len(t, responses, 8)
			for _, refused := range responses {
				refused.requireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
			}
		})
	}
}

func TestLogoutKeepsOtherTokensOfAccount(t *testing.T) {
	server := startServer(t, nil)
	phone, tablet := server.signIn(email), server.signIn(email)
	phone.postText("/auth/logout", "").requireStatus(http.StatusNoContent)
	tablet.sendPull("").requireStatus(http.StatusOK)
}

func TestAccountsKeepSeparateRecordsUnderOneID(t *testing.T) {
	server := startServer(t, nil)
	owner, other := server.signInSubscriber(email), server.signInSubscriber(otherEmail)
	rig := buildRig()
	owner.storeRecords(rig)
	other.requireStored()

	otherTombstone := rig.withContent("name", "Other rig").toTombstone()
	other.storeRecords(otherTombstone)

	owner.requireStored(rig)
	other.requireStored(otherTombstone)
}

func TestCursorOfAnotherAccountRevealsNothing(t *testing.T) {
	server := startServer(t, nil)
	owner := server.signInSubscriber(email)
	cursor := owner.pullPage("").Cursor
	owner.storeRecords(buildRig())
	server.signIn(otherEmail).sendPull(cursor).requireError(http.StatusConflict, api.ErrorCodeEpochChanged)
}

func TestAccountCannotReadAnotherAccountsPhoto(t *testing.T) {
	server := startServer(t, nil)
	photo := server.signInSubscriber(email).storePhoto(buildJPEG("private"))
	other := server.signInSubscriber(otherEmail)
	other.downloadPhoto(photo).requireError(http.StatusNotFound, api.ErrorCodePhotoNotFound)

	require.False(t, *other.pushRecords(photo)[0].HasFile)
	other.downloadPhoto(photo).requireError(http.StatusNotFound, api.ErrorCodeFileNotUploaded)
}

func TestAccountCannotReplaceAnotherAccountsPhoto(t *testing.T) {
	server := startServer(t, nil)
	owner, other := server.signInSubscriber(email), server.signInSubscriber(otherEmail)
	photo := owner.storePhoto(buildJPEG("original"))
	replacement := buildPhoto(buildJPEG("replacement")).with("id", photo["id"]).toNextVersion()
	other.storeRecords(replacement)
	other.uploadPhoto(replacement, buildJPEG("replacement")).requireStatus(http.StatusNoContent)

	require.Equal(t, buildJPEG("original"), owner.downloadPhoto(photo).body)
}

func TestAccountDeletionRemovesAllItsData(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	device.storePhoto(buildJPEG("a"))
	device.receiveCode(email)

	device.deleteAccount().requireStatus(http.StatusNoContent)

	for _, tableName := range []string{"accounts", "tokens", "sign_in_codes", "purchases", "records", "photo_files"} {
		require.Zero(t, server.countRows(tableName), tableName)
	}
	require.Empty(t, server.listPhotoFiles())
}

func TestAccountDeletionKeepsAnotherAccountsIdenticalPhoto(t *testing.T) {
	server := startServer(t, nil)
	deleted, other := server.signInSubscriber(email), server.signInSubscriber(otherEmail)
	deleted.storePhoto(buildJPEG("a"))
	photo := other.storePhoto(buildJPEG("a"))
	deleted.deleteAccount().requireStatus(http.StatusNoContent)
	require.Equal(t, buildJPEG("a"), other.downloadPhoto(photo).body)
}

func TestPushesDuringAccountDeletionLeaveNoRecord(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	runConcurrently(8, func(index int) {
		if index == 4 {
			device.deleteAccount().requireStatus(http.StatusNoContent)
			return
		}
		device.sendPush(buildSessions(5)...)
	})
	require.Zero(t, server.countRows("records"))
}
