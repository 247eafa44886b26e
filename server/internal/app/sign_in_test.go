package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
	"retie/server/internal/testsupport"
)

func buildWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignInWithMailedCodeGivesWorkingToken(t *testing.T) {
	device := startServer(t, nil).newClient()
	device.token = decodeBody[api.SignInResponse](device.verifyCode(email, device.receiveCode(email))).Token
	device.sendPull("").requireStatus(http.StatusOK)
}

func TestSignInIgnoresCaseAndSurroundingSpaceOfEmail(t *testing.T) {
	server := startServer(t, nil)
	require.Equal(t, server.signIn(email).accountID, server.signIn("  Angler@Example.COM ").accountID)
}

func TestCodeRequestAnswersNewAndKnownAddressesAlike(t *testing.T) {
	server := startServer(t, nil)
	server.signIn(email)
	known, unknown := server.newClient().requestCode(email), server.newClient().requestCode(otherEmail)
	require.Equal(t, known.status, unknown.status)
	require.Equal(t, known.body, unknown.body)
}

func TestCodeRequestRefusesInvalidEmail(t *testing.T) {
	device := startServer(t, nil).newClient()
	for _, invalidEmail := range []string{
		"angler", "Angler <a@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com",
		"a\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		device.requestCode(invalidEmail).requireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
	}
}

func TestWrongCodeFails(t *testing.T) {
	device := startServer(t, nil).newClient()
	device.verifyCode(email, buildWrongCode(device.receiveCode(email))).requireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeOfAnotherAddressFails(t *testing.T) {
	device := startServer(t, nil).newClient()
	device.verifyCode(otherEmail, device.receiveCode(email)).requireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestExpiredCodeFails(t *testing.T) {
	server := startServer(t, nil)
	device := server.newClient()
	code := device.receiveCode(email)
	server.executeSQL("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")
	device.verifyCode(email, code).requireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestReusedCodeFails(t *testing.T) {
	device := startServer(t, nil).newClient()
	code := device.receiveCode(email)
	device.verifyCode(email, code).requireStatus(http.StatusOK)
	device.verifyCode(email, code).requireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestConcurrentUsesOfCorrectCodeIssueOneToken(t *testing.T) {
	server := startServer(t, nil)
	device := server.newClient()
	code := device.receiveCode(email)
	runConcurrently(5, func(int) { device.verifyCode(email, code) })
	require.Equal(t, 1, server.countRows("tokens"))
}

func TestFiftyConcurrentGuessesGetFiveAttempts(t *testing.T) {
	device := startServer(t, map[string]string{"RATE_LIMIT_CODE_ATTEMPTS_PER_EMAIL": "100"}).newClient()
	code := device.receiveCode(email)
	errorCodes := make([]api.ErrorCode, 50)
	runConcurrently(50, func(index int) { errorCodes[index] = device.verifyCode(email, buildWrongCode(code)).getErrorCode() })

	countByCode := map[api.ErrorCode]int{}
	for _, errorCode := range errorCodes {
		countByCode[errorCode]++
	}
	require.Equal(t, map[api.ErrorCode]int{api.ErrorCodeInvalidCode: 5, api.ErrorCodeCodeExpired: 45}, countByCode)
	device.verifyCode(email, code).requireError(http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestNewCodeHasItsOwnAttempts(t *testing.T) {
	device := startServer(t, nil).newClient()
	wrongCode := buildWrongCode(device.receiveCode(email))
	for range 5 {
		device.verifyCode(email, wrongCode)
	}
	device.verifyCode(email, device.receiveCode(email)).requireStatus(http.StatusOK)
}

func TestCodeRequestsAreLimitedPerEmailAcrossInstances(t *testing.T) {
	server := startServer(t, map[string]string{"RATE_LIMIT_CODE_REQUESTS_PER_EMAIL": "1"})
	server.newClient().requestCode(email).requireStatus(http.StatusNoContent)
	limited := server.startInstance().newClient().requestCode(email)
	limited.requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.NotEmpty(t, limited.header.Get("Retry-After"))
}

func TestCodeAttemptsAreLimitedPerEmail(t *testing.T) {
	device := startServer(t, map[string]string{"RATE_LIMIT_CODE_ATTEMPTS_PER_EMAIL": "1"}).newClient()
	device.verifyCode(email, "000000")
	device.verifyCode(email, device.receiveCode(email)).requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestCodeAttemptsAreLimitedPerIP(t *testing.T) {
	device := startServer(t, map[string]string{"RATE_LIMIT_CODE_ATTEMPTS_PER_IP": "1"}).newClient()
	device.verifyCode(email, "000000")
	device.verifyCode(otherEmail, "000000").requireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestCodeRequestsAreLimitedPerClientNetwork(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxies       string
		forwardedAddresses   []string
		expectedSecondStatus int
	}{
		"header from an untrusted peer":  {"", []string{"192.0.2.1", "192.0.2.2"}, http.StatusTooManyRequests},
		"two clients of a trusted proxy": {"127.0.0.0/8", []string{"192.0.2.1", "192.0.2.2"}, http.StatusNoContent},
		"client-supplied first entry":    {"127.0.0.0/8", []string{"192.0.2.1", "192.0.2.2, 192.0.2.1"}, http.StatusTooManyRequests},
		"one IPv6 /64":                   {"127.0.0.0/8", []string{"2001:db8::1", "2001:db8::2"}, http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			overrides := map[string]string{"RATE_LIMIT_CODE_REQUESTS_PER_IP": "1", "TRUSTED_PROXIES": testCase.trustedProxies}
			device := startServer(t, overrides).newClient()
			var last response
			for index, address := range testCase.forwardedAddresses {
				device.header.Set("X-Forwarded-For", address)
				last = device.requestCode(fmt.Sprintf("angler%d@example.com", index))
			}
			last.requireStatus(testCase.expectedSecondStatus)
		})
	}
}

func TestCodeRequestGets503WhenMailServerIsDown(t *testing.T) {
	server := startServer(t, nil)
	server.signIn(email)
	server.mail.Stop()
	server.newClient().requestCode(email).requireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestCodeRequestGets400WhenMailServerReportsUnknownAddress(t *testing.T) {
	device := startServer(t, nil).newClient()
	device.requestCode("angler@"+testsupport.UnknownMailDomain).requireError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestCodeRequestGets503WhenMailServerRefusesToRelay(t *testing.T) {
	device := startServer(t, nil).newClient()
	device.requestCode("angler@"+testsupport.ForbiddenMailDomain).requireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestCodeIsNotSentWithoutTLSWhenStartTLSIsRequired(t *testing.T) {
	shared := newDeployment(t)
	shared.mail.Settings.Security = "starttls"
	shared.startInstance().newClient().requestCode(email).requireStatus(http.StatusServiceUnavailable)
	require.Empty(t, shared.mail.GetLastMessage(email))
}

func TestCredentialJobRemovesOnlyExpiredCodesAndTokens(t *testing.T) {
	server := startServer(t, nil)
	server.signIn(email).receiveCode(email)
	server.executeSQL("UPDATE sign_in_codes SET expires_at = now() - interval '1 second'")
	server.executeSQL("UPDATE tokens SET expires_at = now() - interval '1 second'")
	current := server.signIn(otherEmail)
	code := current.receiveCode(otherEmail)

	require.NoError(t, server.runJob("remove_expired_credentials"))

	require.Equal(t, 1, server.countRows("sign_in_codes"))
	require.Equal(t, 1, server.countRows("tokens"))
	current.sendPull("").requireStatus(http.StatusOK)
	current.verifyCode(otherEmail, code).requireStatus(http.StatusOK)
}
