package app_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
)

func requireRejected(t *testing.T, result api.PushResult, expectedCode api.ErrorCode) {
	t.Helper()
	require.Equal(t, api.PushResultStatusRejected, result.Status)
	require.Equal(t, expectedCode, result.Error.Code)
}

func TestPushedRecordsArePulledUnchanged(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	records := []any{
		buildRig().withContent("name", strings.Repeat("🎣", 60)).withContent("parentRigId", defaultRigID),
		buildRig().withContent("notes", "'); DROP TABLE records; -- <b>\"?\" @since \\u0000 \u2028\r\n{NULL}"),
		buildRig().withContent("components", slices.Repeat([]object{buildComponent()}, 60)),
		buildSession().withContent("startedAt", -86_400_000).withContent("durationMinutes", nil),
		buildPhoto(buildJPEG("a")),
		buildSession().toTombstone(),
	}
	device.storeRecords(records...)
	device.requireStored(records...)
}

func TestLaterVersionReplacesRecord(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	rig := buildRig()
	edited := rig.withContent("name", "Texas rig").toNextVersion()
	device.storeRecords(rig)
	device.storeRecords(edited)
	device.requireStored(edited)
}

func TestLosingPushReturnsWinner(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	rig := buildRig()
	winner := rig.withContent("name", "Texas rig").toNextVersion()
	device.storeRecords(winner)
	result := device.pushRecords(rig)[0]
	require.Equal(t, api.PushResultStatusSuperseded, result.Status)
	require.JSONEq(t, encodeJSON(t, winner), encodeJSON(t, result.Winner))
}

func TestGreaterWriteIDWinsAtEqualUpdatedAt(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	lesser := buildRig().with("writeId", "9fffffff-ffff-4fff-bfff-ffffffffffff")
	greater := lesser.with("writeId", "a0000000-0000-4000-8000-000000000000")
	device.pushRecords(lesser, greater, lesser)
	device.requireStored(greater)
}

func TestReplayIsAcceptedAndIsNoChange(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	rig := buildRig()
	device.storeRecords(rig)
	cursor := device.pullPage("").Cursor
	device.storeRecords(rig)
	require.Empty(t, device.pullPage(cursor).Records)
}

func TestRecordsOfDifferentTypesMayShareID(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	rig := buildRig()
	session := buildSession().with("id", rig["id"])
	device.storeRecords(rig, session)
	device.requireStored(rig, session)
}

func TestRecordOverFiveMinutesAheadIsRejected(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	within := buildRig().with("updatedAt", time.Now().Add(4*time.Minute).UnixMilli())
	beyond := buildRig().with("updatedAt", time.Now().Add(6*time.Minute).UnixMilli())
	requireRejected(t, device.pushRecords(within, beyond)[1], api.ErrorCodeClockAhead)
	device.requireStored(within)
}

func TestInvalidRecordDoesNotFailItsBatch(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	rig, session := buildRig(), buildSession()
	var validRecords []any
	for name, invalidRecord := range map[string]any{
		"null":                   nil,
		"array":                  []int{1},
		"unknown type":           rig.with("type", "boat"),
		"upper-case id":          rig.with("id", "AAAAAAAA-1111-4111-8111-111111111111"),
		"id with a newline":      rig.with("id", defaultRigID+"\n"),
		"missing writeId":        rig.without("writeId"),
		"missing deletedAt":      rig.without("deletedAt"),
		"null updatedAt":         rig.with("updatedAt", nil),
		"fractional updatedAt":   rig.with("updatedAt", 1.5),
		"huge deletedAt":         rig.with("deletedAt", 1e30),
		"extra property":         rig.with("localUri", "file://a"),
		"missing content":        rig.without("content"),
		"null content":           rig.with("content", nil),
		"content of other type":  rig.with("content", session["content"]),
		"missing nullable field": rig.with("content", rig.getContent().without("notes")),
		"extra content field":    rig.withContent("owner", "a"),
		"empty name":             rig.withContent("name", ""),
		"61 code points":         rig.withContent("name", strings.Repeat("🎣", 61)),
		"invalid parentRigId":    rig.withContent("parentRigId", "1"),
		"21 tags":                rig.withContent("tags", slices.Repeat([]string{"a"}, 21)),
		"61 components":          rig.withContent("components", slices.Repeat([]object{buildComponent()}, 61)),
		"NUL in a component":     rig.withContent("components", []object{buildComponent().with("size", "a\x00")}),
		"lone surrogate":         rig.withContent("name", json.RawMessage(`"\ud83c"`)),
		"invalid UTF-8":          rig.withContent("name", json.RawMessage("\"\xff\"")),
		"deep nesting":           rig.withContent("notes", json.RawMessage(strings.Repeat("[", 5000)+strings.Repeat("]", 5000))),
		"depth over 500":         rig.withContent("conditions", buildConditions().with("depthM", 500.01)),
		"number beyond float64":  rig.withContent("conditions", buildConditions().with("depthM", json.RawMessage("1e999"))),
		"unknown clarity":        rig.withContent("conditions", buildConditions().with("clarity", "green")),
		"count as text":          session.withContent("catches", "2"),
		"null rigId":             session.withContent("rigId", nil),
		"misses over bites":      session.withContent("misses", 6),
		"path as contentHash":    buildPhoto(nil).withContent("contentHash", "../"+strings.Repeat("a", 61)),
	} {
		t.Run(name, func(t *testing.T) {
			before, after := buildRig(), buildSession()
			validRecords = append(validRecords, before, after)
			requireRejected(t, device.reportTo(t).pushRecords(before, invalidRecord, after)[1], api.ErrorCodeInvalidRecord)
		})
	}
	device.requireStored(validRecords...)
}

func TestRejectionNamesInvalidField(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	result := device.pushRecords(buildRig().withContent("components", []object{buildComponent().with("position", -1)}))[0]
	require.Contains(t, result.Error.Message, "content.components.0.position")
}

func TestTombstoneWithInvalidContentKeepsLastValidContent(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	rig := buildRig()
	tombstone := rig.toTombstone()
	device.storeRecords(rig)
	device.storeRecords(tombstone.withContent("name", json.RawMessage(`"\ud83c"`)))
	device.requireStored(tombstone)
}

func TestTombstoneThatNeverHadValidContentHasNullContent(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	tombstone := buildRig().toTombstone()
	device.storeRecords(tombstone.withContent("name", ""))
	device.requireStored(tombstone.with("content", nil))
}

func TestPushWithAnotherEpochGets409AndStoresNothing(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	device.epoch = uuid.NewString()
	device.sendPush(buildRig()).requireError(http.StatusConflict, api.ErrorCodeEpochChanged)
	device.requireStored()
}

func TestRecordQuotaRejectsNewRecordsAndAllowsEdits(t *testing.T) {
	device := startServer(t, map[string]string{"QUOTA_RECORD_COUNT": "1"}).signInSubscriber(email)
	rig := buildRig()
	device.storeRecords(rig)
	edited := rig.toNextVersion()
	requireRejected(t, device.pushRecords(buildRig(), edited)[0], api.ErrorCodeQuotaExceeded)
	device.requireStored(edited)
}

func TestSyncOfOneEditTransfersUnder5KB(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	device.storeRecords(buildSessions(100)...)
	_, cursor := device.pullChanges("")
	rig := buildRig()
	byteCount := len(device.sendPull(cursor).body) + len(encodeJSON(t, rig)) + len(device.sendPush(rig).requireStatus(http.StatusOK).body)
	require.Less(t, byteCount, 5000)
}
