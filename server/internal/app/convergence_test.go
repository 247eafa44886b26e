package app_test

import (
	"fmt"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"retie/server/internal/api"
)

func TestPollingReaderMissesNoRecordOfEightWritersOnTwoInstances(t *testing.T) {
	const writerCount, pushCount, batchSize = 8, 25, 4
	server := startServer(t, nil)
	reader := server.signInSubscriber(email)
	writers := []*client{reader, reader.connectTo(server.startInstance())}
	var areWritersDone atomic.Bool
	go func() {
		defer areWritersDone.Store(true)
		runConcurrently(writerCount, func(index int) {
			for range pushCount {
				writers[index%2].storeRecords(buildSessions(batchSize)...)
			}
		})
	}()

	seenIDs := map[string]bool{}
	cursor := ""
	for isLastPoll := false; !isLastPoll; {
		isLastPoll = areWritersDone.Load()
		var records []api.SyncRecord
		records, cursor = reader.pullChanges(cursor)
		for _, record := range records {
			seenIDs[record.ID] = true
		}
	}
	require.Equal(t, writerCount*pushCount*batchSize, len(seenIDs))
}

// drawWrites returns writes to few ids at few times, so that conflicts and ties are common.
func drawWrites(t *rapid.T) []any {
	writeNumbers := rapid.SliceOfNDistinct(rapid.IntRange(0, 255), 1, 10, rapid.ID).Draw(t, "writeNumbers")
	var writes []any
	for _, writeNumber := range writeNumbers {
		write := buildRig().
			with("id", fmt.Sprintf("%08x%s", rapid.IntRange(0, 2).Draw(t, "idNumber"), defaultRigID[8:])).
			with("writeId", fmt.Sprintf("%02x%s", writeNumber, defaultRigID[2:])).
			with("updatedAt", rapid.Int64Range(0, 3).Draw(t, "updatedAt")).
			withContent("name", fmt.Sprint("Write ", writeNumber))
		if rapid.Bool().Draw(t, "isDeleted") {
			write = write.with("deletedAt", writeNumber)
		}
		if rapid.Bool().Draw(t, "isInvalid") {
			write = write.withContent("name", "")
		}
		writes = append(writes, write)
	}
	return writes
}

func TestAnyOrderAndRepetitionOfPushesGivesSameState(t *testing.T) {
	server := startServer(t, nil)
	inOrder, shuffled := server.signInSubscriber(email), server.signInSubscriber(otherEmail)
	pullSortedRecords := func(device *client) []api.SyncRecord {
		records, _ := device.pullChanges("")
		slices.SortFunc(records, func(a, b api.SyncRecord) int { return strings.Compare(a.ID, b.ID) })
		return records
	}
	rapid.Check(t, func(t *rapid.T) {
		server.executeSQL("DELETE FROM records")
		writes := drawWrites(t)
		repeats := rapid.SliceOfN(rapid.SampledFrom(writes), 0, 5).Draw(t, "repeats")
		reordered := rapid.Permutation(slices.Concat(writes, repeats)).Draw(t, "reordered")

		inOrder.pushRecords(writes...)
		for batch := range slices.Chunk(reordered, rapid.IntRange(1, 5).Draw(t, "batchSize")) {
			shuffled.pushRecords(batch...)
		}

		require.Equal(t, pullSortedRecords(inOrder), pullSortedRecords(shuffled))
	})
}
