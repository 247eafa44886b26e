package records

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"retie/server/internal/account"
)

// TombstoneRetention is how long the server keeps a tombstone after receiving it.
const TombstoneRetention = 30 * 24 * time.Hour

// purgeSQL keeps the tombstone of a rig that has a live session or photo, because a device will restore that rig.
const purgeSQL = `
WITH purged AS (
	DELETE FROM records
	WHERE account_id = @accountID AND deleted_at IS NOT NULL AND received_at < @cutoff
		AND (type <> 'rig' OR id NOT IN (
			SELECT DISTINCT rig_id FROM records WHERE account_id = @accountID AND deleted_at IS NULL AND rig_id IS NOT NULL))
	RETURNING sequence
)
UPDATE accounts SET
	purged_sequence = greatest(purged_sequence, (SELECT max(sequence) FROM purged)),
	record_count = record_count - (SELECT count(*) FROM purged)
WHERE id = @accountID`

// PurgeTombstones runs PurgeAccountTombstones for every account that has an expired tombstone.
func (s *Service) PurgeTombstones(ctx context.Context) error {
	var accountIDs []string
	err := s.db.WithContext(ctx).Table("records").Where("deleted_at IS NOT NULL AND received_at < ?", calculateCutoff()).
		Distinct().Pluck("account_id", &accountIDs).Error
	if err != nil {
		return err
	}
	var errs []error
	for _, accountID := range accountIDs {
		if err := s.PurgeAccountTombstones(ctx, accountID); !errors.Is(err, account.ErrNotFound) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}

// PurgeAccountTombstones deletes the account's tombstones that are older than TombstoneRetention.
func (s *Service) PurgeAccountTombstones(ctx context.Context, accountID string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil {
			return err
		}
		return tx.Exec(purgeSQL, map[string]any{"accountID": accountID, "cutoff": calculateCutoff()}).Error
	})
}

func calculateCutoff() time.Time {
	return time.Now().Add(-TombstoneRetention)
}
