// Package photos stores the JPEG files of photo records, keyed by account and content hash.
package photos

import (
	"context"
	"errors"
	"io"
	"os"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"retie/server/internal/account"
	"retie/server/internal/api"
	"retie/server/internal/storage"
)

const storageName = "photo storage"

var errFileNotUploaded = api.NewError(api.ErrorCodeFileNotUploaded, "the photo's file has not been uploaded")

// photoFile is a row of photo_files.
type photoFile struct {
	AccountID   string `gorm:"primaryKey"`
	ContentHash string `gorm:"primaryKey"`
	ByteCount   int64
	IsStored    bool
}

func (f photoFile) buildKey() string {
	return f.AccountID + "/" + f.ContentHash + ".jpg"
}

// Service uploads, downloads and removes photo files.
type Service struct {
	db           *gorm.DB
	store        storage.Store
	maxByteCount int64
}

// NewService returns a Service that stores up to maxByteCount bytes per account.
func NewService(db *gorm.DB, store storage.Store, maxByteCount int64) *Service {
	return &Service{db: db, store: store, maxByteCount: maxByteCount}
}

// UploadFile verifies body against the photo record photoID and stores it. A repeated upload writes the file again,
// which repairs a file that the storage has lost.
func (s *Service) UploadFile(ctx context.Context, accountID, photoID string, body io.Reader) error {
	db := s.db.WithContext(ctx)
	contentHash, err := findContentHash(db, accountID, photoID)
	if err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp("", "retie-upload-")
	if err != nil {
		return err
	}
	defer os.Remove(temporaryFile.Name())
	defer temporaryFile.Close()
	byteCount, err := receiveJPEG(temporaryFile, body, contentHash)
	if err != nil {
		return err
	}
	file := photoFile{AccountID: accountID, ContentHash: contentHash, ByteCount: byteCount}
	// Committed before the file is written, so that the removal job finds the file after a crash.
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&file).Error; err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil {
			return err
		}
		if err := s.checkQuota(tx, file); err != nil {
			return err
		}
		if err := s.store.Put(ctx, file.buildKey(), temporaryFile); err != nil {
			return api.NewUnavailableError(storageName, err)
		}
		file.IsStored = true
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&file).Error
	})
}

// OpenFile returns the JPEG of the photo record photoID and its length in bytes.
func (s *Service) OpenFile(ctx context.Context, accountID, photoID string) (io.ReadCloser, int64, error) {
	db := s.db.WithContext(ctx)
	contentHash, err := findContentHash(db, accountID, photoID)
	if err != nil {
		return nil, 0, err
	}
	var file photoFile
	err = db.Take(&file, "account_id = ? AND content_hash = ? AND is_stored", accountID, contentHash).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, 0, errFileNotUploaded
	}
	if err != nil {
		return nil, 0, err
	}
	content, err := s.store.Open(ctx, file.buildKey())
	if errors.Is(err, storage.ErrNotFound) {
		return nil, 0, errFileNotUploaded
	}
	if err != nil {
		return nil, 0, api.NewUnavailableError(storageName, err)
	}
	return content, file.ByteCount, nil
}

// ListStoredHashes returns those of contentHashes whose files the account has uploaded.
func ListStoredHashes(tx *gorm.DB, accountID string, contentHashes []string) ([]string, error) {
	if len(contentHashes) == 0 {
		return nil, nil
	}
	var storedHashes []string
	err := tx.Model(&photoFile{}).Where("account_id = ? AND content_hash IN ? AND is_stored", accountID, contentHashes).
		Pluck("content_hash", &storedHashes).Error
	return storedHashes, err
}

func (s *Service) checkQuota(tx *gorm.DB, file photoFile) error {
	var otherByteCount int64
	err := tx.Model(&photoFile{}).Select("coalesce(sum(byte_count), 0)::bigint").
		Where("account_id = ? AND content_hash <> ? AND is_stored", file.AccountID, file.ContentHash).Scan(&otherByteCount).Error
	if err != nil {
		return err
	}
	if total := otherByteCount + file.ByteCount; total > s.maxByteCount {
		return api.NewError(api.ErrorCodeQuotaExceeded, "account would hold %d photo bytes, maximum is %d", total, s.maxByteCount)
	}
	return nil
}

func findContentHash(db *gorm.DB, accountID, photoID string) (string, error) {
	var contentHashes []string
	err := db.Table("records").
		Where("account_id = ? AND id = ? AND type = ? AND content IS NOT NULL", accountID, photoID, api.RecordTypePhoto).
		Pluck("content_hash", &contentHashes).Error
	if err != nil {
		return "", err
	}
	if len(contentHashes) == 0 {
		return "", api.NewError(api.ErrorCodePhotoNotFound, "account has no photo record with id %s", photoID)
	}
	return contentHashes[0], nil
}
