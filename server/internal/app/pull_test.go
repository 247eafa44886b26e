package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
)

// buildLargeRig returns a rig of about 100 KB.
func buildLargeRig() object {
	shortText := strings.Repeat("🎣", 60)
	component := buildComponent().with("description", shortText+shortText).
		with("color", shortText).with("size", shortText).with("material", shortText).with("lengthText", shortText)
	return buildRig().withContent("components", slices.Repeat([]object{component}, 60))
}

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	rig := buildRig()
	device.storeRecords(rig, buildSession())
	cursor := device.pullPage("").Cursor
	edited := rig.toNextVersion()
	device.storeRecords(edited)
	require.JSONEq(t, encodeJSON(t, []any{edited}), encodeJSON(t, device.pullPage(cursor).Records))
}

func TestPagesHoldAtMost256KBAndCoverEveryRecord(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	records := []any{buildLargeRig(), buildLargeRig(), buildLargeRig(), buildLargeRig(), buildLargeRig()}
	for range 700 {
		records = append(records, buildRig().toTombstone().with("content", nil))
	}
	records = append(records, buildSessions(700)...)
	for batch := range slices.Chunk(records, 500) {
		device.storeRecords(batch...)
	}
	for page := (api.PullResponse{HasMore: true}); page.HasMore; {
		pulled := device.sendPull(page.Cursor)
		page = decodeBody[api.PullResponse](pulled)
		require.NotEmpty(t, page.Records)
		require.LessOrEqual(t, len(pulled.body), 256_000)
	}
	device.requireStored(records...)
}

func TestPullIsGzippedOnRequest(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	device.storeRecords(buildSessions(50)...)
	received, err := http.DefaultClient.Do(device.newRequest(http.MethodGet, "/sync/pull", "", nil))
	require.NoError(t, err)
	defer received.Body.Close()
	require.True(t, received.Uncompressed, "the transport should have decompressed a gzip response")
}

func TestAccountIsEmptyExactlyWhenItHasNoLiveRecord(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	require.True(t, device.pullPage("").IsAccountEmpty)
	rig := buildRig()
	device.storeRecords(rig)
	require.False(t, device.pullPage(device.pullPage("").Cursor).IsAccountEmpty)
	device.storeRecords(rig.toTombstone())
	require.True(t, device.pullPage("").IsAccountEmpty)
}

func TestMalformedCursorGets400(t *testing.T) {
	device := startServer(t, nil).signIn(email)
	for _, since := range []string{"0", "2026-01-01", "\x00", device.epoch + ".-1.0", device.epoch + ".99999999999999999999.0"} {
		device.sendPull(since).requireError(http.StatusBadRequest, api.ErrorCodeInvalidCursor)
	}
}

func TestEpochRotationInvalidatesCursorsOfAllAccounts(t *testing.T) {
	server := startServer(t, nil)
	first, second := server.signIn(email), server.signIn(otherEmail)
	firstCursor, secondCursor := first.pullPage("").Cursor, second.pullPage("").Cursor

	accountCount, err := server.RotateAllEpochs(t.Context())

	require.NoError(t, err)
	require.Equal(t, 2, accountCount)
	first.sendPull(firstCursor).requireError(http.StatusConflict, api.ErrorCodeEpochChanged)
	second.sendPull(secondCursor).requireError(http.StatusConflict, api.ErrorCodeEpochChanged)
}

func TestCursorAheadOfAccountGets409(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	device.storeRecords(buildRig())
	cursor := device.pullPage("").Cursor
	server.executeSQL("UPDATE accounts SET change_sequence = 0")
	device.sendPull(cursor).requireError(http.StatusConflict, api.ErrorCodeEpochChanged)
}

func TestPurgeRemovesOnlyTombstonesReceivedOver30DaysAgo(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	live, recent := buildRig(), buildSession().toTombstone()
	device.storeRecords(live, buildSession().toTombstone(), recent)
	server.executeSQL("UPDATE records SET received_at = now() - interval '30 days 1 minute'")
	server.executeSQL("UPDATE records SET received_at = now() - interval '29 days 22 hours' WHERE id = ?", recent["id"])

	require.NoError(t, server.runJob("purge_tombstones"))

	device.requireStored(live, recent)
}

func TestRetentionOfOldRecordStartsAtItsDeletion(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	rig := buildRig()
	device.storeRecords(rig)
	server.executeSQL("UPDATE records SET received_at = now() - interval '1 year'")
	tombstone := rig.toTombstone()
	device.storeRecords(tombstone)
	require.NoError(t, server.runJob("purge_tombstones"))
	device.requireStored(tombstone)
}

func TestPurgeKeepsRigUntilItHasNoLiveChild(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	rig := buildRig().with("id", defaultRigID).toTombstone()
	session := buildSession()
	device.storeRecords(rig, session)
	server.purgeAllTombstones()
	device.requireStored(rig, session)

	device.storeRecords(session.toTombstone())
	server.purgeAllTombstones()
	device.requireStored()
}

func TestOnlyCursorBeforePurgedTombstoneGets410(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	cursorBefore := device.pullPage("").Cursor
	device.storeRecords(buildRig().toTombstone())
	cursorAfter := device.pullPage("").Cursor

	server.purgeAllTombstones()

	device.sendPull(cursorBefore).requireError(http.StatusGone, api.ErrorCodeCursorExpired)
	device.sendPull(cursorAfter).requireStatus(http.StatusOK)
}

func TestPullFromStartGetsNo410ForEarlierPurge(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	rigs := []any{buildLargeRig(), buildLargeRig(), buildLargeRig(), buildLargeRig(), buildLargeRig()}
	device.storeRecords(rigs...)
	device.storeRecords(buildSession().toTombstone())
	server.purgeAllTombstones()
	device.requireStored(rigs...)
}

func TestPurgeOfPulledRecordExpiresPullInProgress(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	pulledRig := buildLargeRig()
	device.storeRecords(pulledRig, buildLargeRig(), buildLargeRig())
	firstPage := device.pullPage("")
	require.True(t, firstPage.HasMore)
	device.storeRecords(pulledRig.toTombstone())
	server.purgeAllTombstones()
	device.sendPull(firstPage.Cursor).requireError(http.StatusGone, api.ErrorCodeCursorExpired)
}

func TestConcurrentPurgesFreeQuotaOnce(t *testing.T) {
	server := startServer(t, map[string]string{"QUOTA_RECORD_COUNT": "2"})
	device := server.signInSubscriber(email)
	device.storeRecords(buildRig(), buildSession().toTombstone())
	server.executeSQL("UPDATE records SET received_at = now() - interval '31 days'")
	instances := []*instance{server, server.startInstance()}

	runConcurrently(4, func(index int) { require.NoError(t, instances[index%2].runJob("purge_tombstones")) })

	results := device.pushRecords(buildRig(), buildRig())
	require.Equal(t, api.PushResultStatusAccepted, results[0].Status)
	requireRejected(t, results[1], api.ErrorCodeQuotaExceeded)
}
