package records

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
)

const exampleID = "11111111-1111-4111-8111-111111111111"

// The decoder's workers run outside the HTTP recovery middleware, so no input may make them panic.
func FuzzDecodedRecordMatchesContract(f *testing.F) {
	contract, err := api.LoadContract(f.Context())
	require.NoError(f, err)
	decoder := NewDecoder(contract)
	const conditions = `"conditions":{"clarity":null,"wind":"calm","depthM":1.5,"timeOfDay":null}`
	for recordType, content := range map[string]string{
		"photo": fmt.Sprintf(`{"rigId":%q,"contentHash":"%064d","caption":null,"position":0}`, exampleID, 0),
		"session": `{"rigId":"` + exampleID + `","startedAt":-1,"utcOffsetMinutes":0,"durationMinutes":null,"catches":1,` +
			`"bites":2,"misses":1,"catchNotes":null,"confidence":3,"notes":"a",` + conditions + `}`,
		"rig": `{"name":"\ud83c"}`,
	} {
		for _, deletedAt := range []string{"null", "1"} {
			f.Add(fmt.Appendf(nil, `{"epoch":%[1]q,"records":[{"type":%q,"id":%[1]q,"updatedAt":1,"writeId":%[1]q,"deletedAt":%[3]s,"content":%s}]}`,
				exampleID, recordType, deletedAt, content))
		}
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		batch, err := decoder.DecodeBatch(body, time.Now())
		if err != nil {
			require.IsType(t, &api.Error{}, err)
		}
		for _, entry := range batch.entries {
			if entry.rejection != nil {
				continue
			}
			encoded, err := json.Marshal(entry.record.toSyncRecord())
			require.NoError(t, err)
			var value any
			require.NoError(t, json.Unmarshal(encoded, &value))
			require.NoError(t, api.ValidateValue(decoder.recordSchema, "record", value))
		}
	})
}
