// Package account owns the account row, whose lock serializes the writes to an account's records and files.
package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"retie/server/internal/api"
)

// ErrNotFound means that the account was deleted. Its tokens were deleted with it, so the client gets 401.
var ErrNotFound = api.NewError(api.ErrorCodeUnauthorized, "account does not exist")

// Account is a row of accounts.
type Account struct {
	ID    string
	Email string
	// Epoch changes when the account's data is restored from a backup.
	Epoch string
	// ChangeSequence is the highest sequence number that a record has received.
	ChangeSequence int64
	// PurgedSequence is the highest sequence number of a purged tombstone.
	PurgedSequence int64
	RecordCount    int64
}

// FindOrCreate returns the account of email, which it creates if necessary.
func FindOrCreate(tx *gorm.DB, email string) (Account, error) {
	candidate := Account{ID: uuid.NewString(), Email: email, Epoch: uuid.NewString()}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return Account{}, err
	}
	var account Account
	err := tx.Take(&account, "email = ?", email).Error
	return account, err
}

// Find returns the account with accountID, or ErrNotFound.
func Find(tx *gorm.DB, accountID string) (Account, error) {
	var account Account
	err := tx.Take(&account, "id = ?", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Account{}, ErrNotFound
	}
	return account, err
}

// Lock is Find, and holds the account's lock until the transaction tx ends.
func Lock(tx *gorm.DB, accountID string) (Account, error) {
	return Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), accountID)
}

// Delete removes the account with its records, tokens, purchases and sign-in code. Its photo files become
// unreferenced, and photos.Service removes them.
func Delete(ctx context.Context, db *gorm.DB, accountID string) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := Lock(tx, accountID)
		if err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM records WHERE account_id = ?", accountID).Error; err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE email = ?", account.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&account).Error
	})
}

// ListIDs returns the id of every account.
func ListIDs(ctx context.Context, db *gorm.DB) ([]string, error) {
	var accountIDs []string
	err := db.WithContext(ctx).Model(&Account{}).Pluck("id", &accountIDs).Error
	return accountIDs, err
}

// RotateEpoch gives the account a new epoch, which invalidates its cursors.
func RotateEpoch(ctx context.Context, db *gorm.DB, accountID string) error {
	return db.WithContext(ctx).Model(&Account{ID: accountID}).Update("epoch", uuid.NewString()).Error
}
