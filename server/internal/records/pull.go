package records

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"retie/server/internal/account"
	"retie/server/internal/api"
)

const (
	maxPageByteCount   = 256_000
	maxPageRecordCount = 600
	// Upper bounds of the JSON around a page's records, and around one record's content.
	pageOverheadByteCount   = 300
	recordOverheadByteCount = 190
)

// findPageSQL returns the first changes after @since that fit in @maxByteCount, and always the first one.
// octet_length reads only a value's header, so the content of a row that does not fit is never loaded.
// "sequence > 0" is the predicate of the index records_sequence.
const findPageSQL = `
SELECT sequence, has_next, type, id, updated_at, write_id, deleted_at, content
FROM (
	SELECT sequence, type, id, updated_at, write_id, deleted_at, content,
		lead(true, 1, false) OVER changes AS has_next,
		row_number() OVER changes AS row_number,
		sum(coalesce(octet_length(content), 0) + @overheadByteCount) OVER changes AS total_byte_count
	FROM records
	WHERE account_id = @accountID AND sequence > @since AND sequence > 0
	WINDOW changes AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
	ORDER BY sequence
	LIMIT @maxRecordCount
) AS candidates
WHERE total_byte_count <= @maxByteCount OR row_number = 1
ORDER BY sequence`

// PullPage returns the account's changes after the cursor since, or from the start if since is empty.
func (s *Service) PullPage(ctx context.Context, accountID, since string) (api.PullResponse, error) {
	var response api.PullResponse
	// One snapshot covers the account row and the records, so the counter is a valid cursor for the last page.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := forceIndexScans(tx); err != nil {
			return err
		}
		owner, err := account.Find(tx, accountID)
		if err != nil {
			return err
		}
		sinceSequence, err := resolveSince(since, owner)
		if err != nil {
			return err
		}
		changes, err := findPage(tx, accountID, sinceSequence)
		if err != nil {
			return err
		}
		next := cursor{epoch: owner.Epoch, sequence: owner.ChangeSequence, purgedSequence: owner.PurgedSequence}
		if changes.hasMore {
			next.sequence = changes.lastSequence
		}
		response = api.PullResponse{Records: changes.records, Cursor: next.String(), HasMore: changes.hasMore, Epoch: owner.Epoch}
		return tx.Raw("SELECT NOT EXISTS (SELECT FROM records WHERE account_id = ? AND deleted_at IS NULL)", accountID).
			Scan(&response.IsAccountEmpty).Error
	}, snapshot)
	response.ServerTime = time.Now().UnixMilli()
	return response, err
}

type page struct {
	records      []api.SyncRecord
	lastSequence int64
	hasMore      bool
}

func findPage(tx *gorm.DB, accountID string, sinceSequence int64) (page, error) {
	rows, err := tx.Raw(findPageSQL, map[string]any{
		"accountID":         accountID,
		"since":             sinceSequence,
		"maxRecordCount":    maxPageRecordCount,
		"maxByteCount":      maxPageByteCount - pageOverheadByteCount,
		"overheadByteCount": recordOverheadByteCount,
	}).Rows()
	if err != nil {
		return page{}, err
	}
	defer rows.Close()
	var changes page
	for rows.Next() {
		var changed api.SyncRecord
		err := rows.Scan(&changes.lastSequence, &changes.hasMore, &changed.Type, &changed.ID, &changed.UpdatedAt,
			&changed.WriteID, &changed.DeletedAt, (*[]byte)(&changed.Content))
		if err != nil {
			return page{}, err
		}
		changes.records = append(changes.records, changed)
	}
	return changes, rows.Err()
}
