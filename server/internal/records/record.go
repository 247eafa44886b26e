// Package records validates, merges, pages and purges the synced records of an account.
package records

import (
	"bytes"
	"cmp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"retie/server/internal/api"
)

// Service implements push, pull and the tombstone purge.
type Service struct {
	db             *gorm.DB
	maxRecordCount int64
}

// NewService returns a Service that stores up to maxRecordCount records per account, tombstones included.
func NewService(db *gorm.DB, maxRecordCount int64) *Service {
	return &Service{db: db, maxRecordCount: maxRecordCount}
}

type recordKey struct {
	Type api.RecordType
	ID   uuid.UUID
}

type version struct {
	UpdatedAt int64
	WriteID   uuid.UUID
}

// isAfter orders versions by UpdatedAt and then by the bytes of WriteID, which is also the order of its lower-case text.
func (v version) isAfter(other version) bool {
	return cmp.Or(cmp.Compare(v.UpdatedAt, other.UpdatedAt), bytes.Compare(v.WriteID[:], other.WriteID[:])) > 0
}

// content is a record's validated JSON and the values that queries need from it.
type content struct {
	// Version is the write that supplied JSON.
	Version     version
	JSON        string
	RigID       uuid.NullUUID
	ContentHash *string
}

type record struct {
	Key       recordKey
	Version   version
	DeletedAt *int64
	// Content is nil in a tombstone that has no valid content.
	Content *content
}

// mergeRecords returns the later version of stored and pushed, with the latest valid content of the two, and reports
// whether that differs from stored. Both parts are maxima, so the order of pushes does not affect the final state.
func mergeRecords(stored, pushed record) (merged record, isChanged bool) {
	merged = stored
	if pushed.Version.isAfter(stored.Version) {
		merged.Version, merged.DeletedAt = pushed.Version, pushed.DeletedAt
		isChanged = true
	}
	if pushed.Content != nil && (stored.Content == nil || pushed.Content.Version.isAfter(stored.Content.Version)) {
		merged.Content = pushed.Content
		isChanged = true
	}
	return merged, isChanged
}

// getContentHash returns the hash of a photo's file, or nil.
func (r record) getContentHash() *string {
	if r.Content == nil {
		return nil
	}
	return r.Content.ContentHash
}

func (r record) toSyncRecord() api.SyncRecord {
	syncRecord := api.SyncRecord{
		Type:      r.Key.Type,
		ID:        r.Key.ID.String(),
		UpdatedAt: r.Version.UpdatedAt,
		WriteID:   r.Version.WriteID.String(),
		DeletedAt: r.DeletedAt,
	}
	if r.Content != nil {
		syncRecord.Content = []byte(r.Content.JSON)
	}
	return syncRecord
}
