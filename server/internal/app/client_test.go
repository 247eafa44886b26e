package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
)

var codePattern = regexp.MustCompile(`code is (\d{6})\.`)

// client is one device. It checks every response against the contract.
type client struct {
	server    *instance
	t         testing.TB
	token     string
	accountID string
	epoch     string
	header    http.Header
}

type response struct {
	t      testing.TB
	status int
	header http.Header
	body   []byte
}

func (s *instance) newClient() *client {
	return &client{server: s, t: s.t, header: http.Header{}}
}

func (s *instance) signIn(email string) *client {
	device := s.newClient()
	signedIn := decodeBody[api.SignInResponse](device.verifyCode(email, device.receiveCode(email)))
	device.token, device.accountID = signedIn.Token, signedIn.AccountID
	device.epoch = device.pullPage("").Epoch
	return device
}

func (s *instance) signInSubscriber(email string) *client {
	device := s.signIn(email)
	device.verifyPurchase("purchase-" + uuid.NewString()).requireStatus(http.StatusOK)
	return device
}

// connectTo returns the same device on another instance.
func (c *client) connectTo(server *instance) *client {
	moved := *c
	moved.server = server
	return &moved
}

// reportTo returns the same device, failing the subtest t.
func (c *client) reportTo(t testing.TB) *client {
	bound := *c
	bound.t = t
	return &bound
}

func (c *client) newRequest(method, path, contentType string, body io.Reader) *http.Request {
	request, err := http.NewRequest(method, c.server.url+path, body)
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", contentType)
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	return request
}

func (c *client) send(method, path, contentType string, body io.Reader) response {
	c.t.Helper()
	request := c.newRequest(method, path, contentType, body)
	received, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	return readResponse(c.t, request, received)
}

func readResponse(t testing.TB, request *http.Request, received *http.Response) response {
	t.Helper()
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	if route, _, err := contractRouter.FindRoute(request); err == nil {
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 received.StatusCode,
			Header:                 received.Header,
			Body:                   io.NopCloser(bytes.NewReader(body)),
			Options:                &openapi3filter.Options{IncludeResponseStatus: true},
		}))
	}
	return response{t: t, status: received.StatusCode, header: received.Header, body: body}
}

func (c *client) get(path string) response {
	return c.send(http.MethodGet, path, "", nil)
}

func (c *client) postJSON(path string, value any) response {
	return c.postText(path, encodeJSON(c.t, value))
}

func (c *client) postText(path, body string) response {
	return c.send(http.MethodPost, path, "application/json", strings.NewReader(body))
}

func (c *client) requestCode(email string) response {
	return c.postJSON("/auth/email/request", object{"email": email})
}

// receiveCode requests a code and reads it from the mail server.
func (c *client) receiveCode(email string) string {
	c.requestCode(email).requireStatus(http.StatusNoContent)
	match := codePattern.FindStringSubmatch(c.server.mail.GetLastMessage(strings.ToLower(strings.TrimSpace(email))))
	require.NotNil(c.t, match)
	return match[1]
}

func (c *client) verifyCode(email, code string) response {
	return c.postJSON("/auth/email/verify", object{"email": email, "code": code})
}

func (c *client) verifyPurchase(purchaseRef string) response {
	return c.postJSON("/entitlement/verify", object{"platform": "android", "purchaseRef": purchaseRef})
}

func (c *client) deleteAccount() response {
	return c.send(http.MethodDelete, "/account", "", nil)
}

func (c *client) sendPush(records ...any) response {
	return c.postJSON("/sync/push", object{"epoch": c.epoch, "records": append([]any{}, records...)})
}

func (c *client) pushRecords(records ...any) []api.PushResult {
	c.t.Helper()
	results := decodeBody[api.PushResponse](c.sendPush(records...)).Results
	require.Len(c.t, results, len(records))
	return results
}

// storeRecords pushes records and requires that all are accepted.
func (c *client) storeRecords(records ...any) {
	c.t.Helper()
	for _, result := range c.pushRecords(records...) {
		require.Equal(c.t, api.PushResultStatusAccepted, result.Status, "error: %v", result.Error)
	}
}

func (c *client) sendPull(since string) response {
	return c.get("/sync/pull?since=" + url.QueryEscape(since))
}

func (c *client) pullPage(since string) api.PullResponse {
	c.t.Helper()
	return decodeBody[api.PullResponse](c.sendPull(since))
}

// pullChanges returns the records of every page after since, and the last cursor.
func (c *client) pullChanges(since string) ([]api.SyncRecord, string) {
	var records []api.SyncRecord
	for {
		page := c.pullPage(since)
		records, since = append(records, page.Records...), page.Cursor
		if !page.HasMore {
			return records, since
		}
	}
}

// requireStored requires that the account holds exactly expectedRecords, in the order of their changes.
func (c *client) requireStored(expectedRecords ...any) {
	c.t.Helper()
	records, _ := c.pullChanges("")
	require.JSONEq(c.t, encodeJSON(c.t, append([]any{}, expectedRecords...)), encodeJSON(c.t, append([]api.SyncRecord{}, records...)))
}

func (c *client) uploadPhoto(photo object, content []byte) response {
	return c.send(http.MethodPut, buildPhotoPath(photo), "image/jpeg", bytes.NewReader(content))
}

func (c *client) downloadPhoto(photo object) response {
	return c.get(buildPhotoPath(photo))
}

// storePhoto pushes a photo record for content and uploads its file.
func (c *client) storePhoto(content []byte) object {
	photo := buildPhoto(content)
	c.storeRecords(photo)
	c.uploadPhoto(photo, content).requireStatus(http.StatusNoContent)
	return photo
}

// dialEvents returns the socket, or nil and the response of the failed handshake.
func (c *client) dialEvents() (*websocket.Conn, response) {
	dialer := websocket.Dialer{Subprotocols: []string{"retie.v1", "bearer." + c.token}}
	socket, received, err := dialer.Dial("ws"+strings.TrimPrefix(c.server.url, "http")+"/sync/events", c.header)
	if err != nil {
		require.ErrorIs(c.t, err, websocket.ErrBadHandshake)
		return nil, readResponse(c.t, received.Request, received)
	}
	c.t.Cleanup(func() { socket.Close() })
	require.NoError(c.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket, response{t: c.t, status: received.StatusCode}
}

func (c *client) openEvents() *websocket.Conn {
	socket, handshake := c.dialEvents()
	handshake.requireStatus(http.StatusSwitchingProtocols)
	return socket
}

func (r response) requireStatus(expectedStatus int) response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.status, "body: %.300s", r.body)
	return r
}

func (r response) requireError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	r.requireStatus(expectedStatus)
	require.Equal(r.t, expectedCode, r.getErrorCode())
}

func (r response) getErrorCode() api.ErrorCode {
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	return body.Code
}

func decodeBody[Body any](r response) Body {
	r.t.Helper()
	r.requireStatus(http.StatusOK)
	var body Body
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	return body
}

func encodeJSON(t testing.TB, value any) string {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}
