package photos

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"retie/server/internal/account"
)

// removalBatchSize bounds how long one removal holds the account lock.
const removalBatchSize = 20

// isUnreferenced matches a row of photo_files that no live record and no retained tombstone refers to.
const isUnreferenced = `NOT EXISTS (
	SELECT FROM records WHERE records.account_id = photo_files.account_id AND records.content_hash = photo_files.content_hash)`

// RemoveUnreferencedFiles runs RemoveAccountUnreferencedFiles for every account that has such files.
func (s *Service) RemoveUnreferencedFiles(ctx context.Context) error {
	var accountIDs []string
	err := s.db.WithContext(ctx).Model(&photoFile{}).Where(isUnreferenced).Distinct().Pluck("account_id", &accountIDs).Error
	if err != nil {
		return err
	}
	var errs []error
	for _, accountID := range accountIDs {
		errs = append(errs, s.RemoveAccountUnreferencedFiles(ctx, accountID))
	}
	return errors.Join(errs...)
}

// RemoveAccountUnreferencedFiles deletes the files that no record of the account refers to. The account may be deleted.
//
// The files are hidden in one transaction and deleted in later ones. If a deletion then fails to commit, no row
// claims a missing file, which would stop a device from uploading it again.
func (s *Service) RemoveAccountUnreferencedFiles(ctx context.Context, accountID string) error {
	err := s.runWithAccountLock(ctx, accountID, func(tx *gorm.DB) error {
		return tx.Model(&photoFile{}).Where("account_id = ?", accountID).Where(isUnreferenced).Update("is_stored", false).Error
	})
	for hasMore := true; hasMore && err == nil; {
		err = s.runWithAccountLock(ctx, accountID, func(tx *gorm.DB) error {
			removedCount, err := s.removeHiddenFiles(ctx, tx, accountID)
			hasMore = removedCount == removalBatchSize
			return err
		})
	}
	return err
}

func (s *Service) removeHiddenFiles(ctx context.Context, tx *gorm.DB, accountID string) (int, error) {
	var files []photoFile
	err := tx.Where("account_id = ? AND NOT is_stored", accountID).Where(isUnreferenced).Limit(removalBatchSize).Find(&files).Error
	if err != nil || len(files) == 0 {
		return 0, err
	}
	for _, file := range files {
		if err := s.store.Delete(ctx, file.buildKey()); err != nil {
			return 0, err
		}
	}
	return len(files), tx.Delete(&files).Error
}

// MarkMissingFiles hides the account's files that the storage does not hold, so that devices upload them again. After
// a restore, the database and the storage may come from different times.
func (s *Service) MarkMissingFiles(ctx context.Context, accountID string) error {
	return s.runWithAccountLock(ctx, accountID, func(tx *gorm.DB) error {
		var files []photoFile
		if err := tx.Find(&files, "account_id = ? AND is_stored", accountID).Error; err != nil {
			return err
		}
		for _, file := range files {
			exists, err := s.store.Exists(ctx, file.buildKey())
			if err != nil {
				return err
			}
			if exists {
				continue
			}
			if err := tx.Model(&file).Update("is_stored", false).Error; err != nil {
				return err
			}
		}
		return nil
	})
}

// runWithAccountLock runs action in a transaction. A deleted account needs no lock, because nothing can write to it.
func (s *Service) runWithAccountLock(ctx context.Context, accountID string, action func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil && !errors.Is(err, account.ErrNotFound) {
			return err
		}
		return action(tx)
	})
}
