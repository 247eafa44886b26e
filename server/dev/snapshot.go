package main

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"gorm.io/gorm"

	"retie/server/internal/account"
	"retie/server/internal/api"
)

// A snapshot is a directory with the account's rows as JSON and a copy of its photo files. It omits tokens and
// purchases, so devices stay signed in and subscribed across a restore.
const (
	rowsFileName       = "rows.json"
	filesDirectoryName = "files"
)

const exportRowsSQL = `
SELECT json_build_object(
	'account', (SELECT to_json(accounts) FROM accounts WHERE id = @accountID),
	'records', (SELECT coalesce(json_agg(records), '[]') FROM records WHERE account_id = @accountID),
	'photo_files', (SELECT coalesce(json_agg(photo_files), '[]') FROM photo_files WHERE account_id = @accountID))::text`

var importRowsStatements = []string{
	`DELETE FROM records WHERE account_id = @accountID`,
	`DELETE FROM photo_files WHERE account_id = @accountID`,
	`INSERT INTO records SELECT * FROM json_populate_recordset(NULL::records, CAST(@rows AS json) -> 'records')`,
	`INSERT INTO photo_files SELECT * FROM json_populate_recordset(NULL::photo_files, CAST(@rows AS json) -> 'photo_files')`,
	`UPDATE accounts SET (change_sequence, purged_sequence, record_count) = (
		SELECT change_sequence, purged_sequence, record_count
		FROM json_populate_record(NULL::accounts, CAST(@rows AS json) -> 'account'))
	WHERE id = @accountID`,
}

func (s controls) saveSnapshot(ctx context.Context, accountID string) error {
	snapshotDirectory, photoDirectory := s.resolveDirectories(accountID)
	return s.instance.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil {
			return err
		}
		var rows string
		if err := tx.Raw(exportRowsSQL, map[string]any{"accountID": accountID}).Scan(&rows).Error; err != nil {
			return err
		}
		if err := replaceDirectory(filepath.Join(snapshotDirectory, filesDirectoryName), photoDirectory); err != nil {
			return err
		}
		return os.WriteFile(filepath.Join(snapshotDirectory, rowsFileName), []byte(rows), 0o600)
	})
}

func (s controls) restoreSnapshot(ctx context.Context, accountID string) error {
	snapshotDirectory, photoDirectory := s.resolveDirectories(accountID)
	rows, err := os.ReadFile(filepath.Join(snapshotDirectory, rowsFileName))
	if errors.Is(err, fs.ErrNotExist) {
		return api.NewError(api.ErrorCodeNotFound, "account %s has no snapshot", accountID)
	}
	if err != nil {
		return err
	}
	err = s.instance.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil {
			return err
		}
		for _, statement := range importRowsStatements {
			if err := tx.Exec(statement, map[string]any{"accountID": accountID, "rows": string(rows)}).Error; err != nil {
				return err
			}
		}
		return replaceDirectory(photoDirectory, filepath.Join(snapshotDirectory, filesDirectoryName))
	})
	if err != nil {
		return err
	}
	return s.instance.RotateEpoch(ctx, accountID)
}

func (s controls) resolveDirectories(accountID string) (snapshotDirectory, photoDirectory string) {
	return filepath.Join(s.settings.dataDirectory, "snapshots", accountID), filepath.Join(s.settings.Storage.Directory, accountID)
}

// replaceDirectory makes destination a copy of source. An absent source counts as empty.
func replaceDirectory(destination, source string) error {
	if err := errors.Join(os.RemoveAll(destination), os.MkdirAll(source, 0o700)); err != nil {
		return err
	}
	return os.CopyFS(destination, os.DirFS(source))
}
