package records

import (
	"errors"
	"fmt"
	"maps"
	"runtime"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"retie/server/internal/api"
)

const maxClockLead = 5 * time.Minute

// lenientOptions accept what the strict defaults refuse, so that one record's lone surrogate or repeated property
// fails neither its batch nor a tombstone.
var lenientOptions = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))

// Batch is a push request whose envelope is valid.
type Batch struct {
	epoch   string
	entries []batchEntry
}

// batchEntry holds a valid record, or the reason for its rejection.
type batchEntry struct {
	record    record
	rejection *api.Error
}

// Decoder validates push requests against the contract.
type Decoder struct {
	envelopeSchema *openapi3.Schema
	recordSchema   *openapi3.Schema
	contentSchemas map[api.RecordType]*openapi3.Schema
	maxRecordCount int
}

// NewDecoder returns a Decoder for the schemas of contract.
func NewDecoder(contract *openapi3.T) *Decoder {
	schemas := contract.Components.Schemas
	return &Decoder{
		envelopeSchema: schemas["PushRequest"].Value,
		recordSchema:   schemas["SyncRecord"].Value,
		contentSchemas: map[api.RecordType]*openapi3.Schema{
			api.RecordTypeRig:     schemas["RigContent"].Value,
			api.RecordTypeSession: schemas["SessionContent"].Value,
			api.RecordTypePhoto:   schemas["PhotoContent"].Value,
		},
		maxRecordCount: int(*schemas["PushRequest"].Value.Properties["records"].Value.MaxItems),
	}
}

// DecodeBatch validates body at the server time now. It fails only for an invalid envelope.
func (d *Decoder) DecodeBatch(body []byte, now time.Time) (Batch, error) {
	epoch, rawRecords, err := d.decodeEnvelope(body)
	if err != nil {
		return Batch{}, api.NewError(api.ErrorCodeInvalidRequest, "%v", err)
	}
	if len(rawRecords) > d.maxRecordCount {
		return Batch{}, api.NewError(api.ErrorCodePayloadTooLarge, "records has %d items, maximum is %d", len(rawRecords), d.maxRecordCount)
	}
	entries := make([]batchEntry, len(rawRecords))
	// Validation is most of a push's CPU time, so every core takes a share of the records.
	workerCount := min(runtime.GOMAXPROCS(0), len(rawRecords))
	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			for index := workerIndex; index < len(rawRecords); index += workerCount {
				entries[index] = d.decodeEntry(rawRecords[index], now)
			}
		})
	}
	workers.Wait()
	return Batch{epoch: epoch, entries: entries}, nil
}

func (d *Decoder) decodeEnvelope(body []byte) (epoch string, rawRecords []jsontext.Value, err error) {
	var envelope struct {
		Records         []jsontext.Value `json:"records"`
		OtherProperties map[string]any   `json:",embed"`
	}
	if err := json.Unmarshal(body, &envelope, lenientOptions); err != nil {
		return "", nil, api.DescribeSyntaxError("body", err)
	}
	// The records are validated one by one, so the schema sees an empty array in their place.
	properties := map[string]any{}
	maps.Copy(properties, envelope.OtherProperties)
	if envelope.Records != nil {
		properties["records"] = []any{}
	}
	if err := api.ValidateValue(d.envelopeSchema, "body", properties); err != nil {
		return "", nil, err
	}
	return properties["epoch"].(string), envelope.Records, nil
}

func (d *Decoder) decodeEntry(rawRecord jsontext.Value, now time.Time) batchEntry {
	decoded, err := d.decodeRecord(rawRecord)
	if err != nil {
		return batchEntry{rejection: api.NewError(api.ErrorCodeInvalidRecord, "%v", err)}
	}
	if maxUpdatedAt := now.Add(maxClockLead).UnixMilli(); decoded.Version.UpdatedAt > maxUpdatedAt {
		return batchEntry{rejection: api.NewError(api.ErrorCodeClockAhead, "updatedAt is %d, maximum is %d", decoded.Version.UpdatedAt, maxUpdatedAt)}
	}
	return batchEntry{record: decoded}
}

// decodeRecord returns a tombstone without content, rather than an error, if only its content is invalid.
func (d *Decoder) decodeRecord(rawRecord jsontext.Value) (record, error) {
	var value any
	var contentError error
	if err := json.Unmarshal(rawRecord, &value); err != nil {
		contentError = api.DescribeSyntaxError("record", err)
		value = nil
		if err := json.Unmarshal(rawRecord, &value, lenientOptions); err != nil {
			return record{}, contentError
		}
	}
	properties, ok := value.(map[string]any)
	if !ok {
		return record{}, errors.New("record is not an object")
	}
	// The content's schema depends on type, so the record's schema sees null in its place.
	contentValue, hasContent := properties["content"]
	if hasContent {
		properties["content"] = nil
	}
	if err := api.ValidateValue(d.recordSchema, "record", properties); err != nil {
		return record{}, err
	}
	decoded := readHeader(properties)
	if contentError == nil {
		decoded.Content, contentError = d.decodeContent(decoded, contentValue)
	}
	if contentError != nil && decoded.DeletedAt == nil {
		return record{}, contentError
	}
	return decoded, nil
}

// readHeader converts properties, which must match the SyncRecord schema.
func readHeader(properties map[string]any) record {
	header := record{
		Key:     recordKey{Type: api.RecordType(properties["type"].(string)), ID: uuid.MustParse(properties["id"].(string))},
		Version: version{UpdatedAt: int64(properties["updatedAt"].(float64)), WriteID: uuid.MustParse(properties["writeId"].(string))},
	}
	if deletedAt, ok := properties["deletedAt"].(float64); ok {
		header.DeletedAt = new(int64(deletedAt))
	}
	return header
}

func (d *Decoder) decodeContent(header record, value any) (*content, error) {
	if err := api.ValidateValue(d.contentSchemas[header.Key.Type], "content", value); err != nil {
		return nil, err
	}
	if containsNUL(value) {
		return nil, errors.New("content: text contains U+0000")
	}
	properties := value.(map[string]any)
	if header.Key.Type == api.RecordTypeSession {
		if misses, bites := properties["misses"].(float64), properties["bites"].(float64); misses > bites {
			return nil, fmt.Errorf("content.misses is %v, which exceeds content.bites %v", misses, bites)
		}
	}
	// Encoding the validated value again drops padding, so the schema bounds the stored size.
	encoded, err := json.Marshal(&value, json.Deterministic(true))
	if err != nil {
		return nil, err
	}
	decoded := &content{Version: header.Version, JSON: string(encoded)}
	if rigID, ok := properties["rigId"].(string); ok {
		decoded.RigID = uuid.NullUUID{UUID: uuid.MustParse(rigID), Valid: true}
	}
	if contentHash, ok := properties["contentHash"].(string); ok {
		decoded.ContentHash = &contentHash
	}
	return decoded, nil
}

// containsNUL reports whether any string in value contains U+0000, at which SQLite on a device would cut the text.
func containsNUL(value any) bool {
	switch typed := value.(type) {
	case string:
		return strings.Contains(typed, "\x00")
	case []any:
		return slices.ContainsFunc(typed, containsNUL)
	case map[string]any:
		for _, property := range typed {
			if containsNUL(property) {
				return true
			}
		}
	}
	return false
}
