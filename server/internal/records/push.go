package records

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"retie/server/internal/account"
	"retie/server/internal/api"
	"retie/server/internal/photos"
)

var errEpochChanged = api.NewError(api.ErrorCodeEpochChanged, "the account was restored from a backup; pull from the start")

// PushOutcome is the committed result of a batch.
type PushOutcome struct {
	// Results has one item per record of the batch, in the same order.
	Results    []api.PushResult
	HasChanges bool
}

// PushBatch merges the valid records of batch into the account, in one transaction under the account lock.
func (s *Service) PushBatch(ctx context.Context, accountID string, batch Batch) (PushOutcome, error) {
	var outcome PushOutcome
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := forceIndexScans(tx); err != nil {
			return err
		}
		owner, err := account.Lock(tx, accountID)
		if err != nil {
			return err
		}
		if owner.Epoch != batch.epoch {
			return errEpochChanged
		}
		recordsByKey, err := findRecords(tx, accountID, batch.listValidKeys())
		if err != nil {
			return err
		}
		changes := mergeBatch(recordsByKey, batch, s.maxRecordCount-owner.RecordCount)
		if err := saveChanges(tx, owner, changes); err != nil {
			return err
		}
		storedHashes, err := photos.ListStoredHashes(tx, accountID, listContentHashes(recordsByKey))
		if err != nil {
			return err
		}
		outcome.HasChanges = len(changes.records) > 0
		outcome.Results = make([]api.PushResult, len(batch.entries))
		for index, entry := range batch.entries {
			outcome.Results[index] = buildResult(entry, recordsByKey, storedHashes)
		}
		return nil
	})
	return outcome, err
}

func (b Batch) listValidKeys() []recordKey {
	keys := make([]recordKey, 0, len(b.entries))
	for _, entry := range b.entries {
		if entry.rejection == nil {
			keys = append(keys, entry.record.Key)
		}
	}
	return keys
}

// changeSet holds the records to write, each key once, of which newRecordCount have no row yet.
type changeSet struct {
	records        []record
	newRecordCount int64
}

// mergeBatch merges batch into recordsByKey. It leaves out new records beyond maxNewRecordCount.
func mergeBatch(recordsByKey map[recordKey]record, batch Batch, maxNewRecordCount int64) changeSet {
	var changes changeSet
	changeIndexByKey := make(map[recordKey]int, len(batch.entries))
	for _, entry := range batch.entries {
		if entry.rejection != nil {
			continue
		}
		key := entry.record.Key
		merged, isChanged := entry.record, true
		if stored, exists := recordsByKey[key]; exists {
			merged, isChanged = mergeRecords(stored, entry.record)
		} else if changes.newRecordCount < maxNewRecordCount {
			changes.newRecordCount++
		} else {
			continue
		}
		if !isChanged {
			continue
		}
		recordsByKey[key] = merged
		if index, isRepeated := changeIndexByKey[key]; isRepeated {
			changes.records[index] = merged
		} else {
			changeIndexByKey[key] = len(changes.records)
			changes.records = append(changes.records, merged)
		}
	}
	return changes
}

func listContentHashes(recordsByKey map[recordKey]record) []string {
	var contentHashes []string
	for _, stored := range recordsByKey {
		if contentHash := stored.getContentHash(); contentHash != nil {
			contentHashes = append(contentHashes, *contentHash)
		}
	}
	return contentHashes
}

// buildResult compares entry with recordsByKey, the state after the whole batch.
func buildResult(entry batchEntry, recordsByKey map[recordKey]record, storedHashes []string) api.PushResult {
	if entry.rejection != nil {
		return api.PushResult{Status: api.PushResultStatusRejected, Error: entry.rejection.Body()}
	}
	stored, exists := recordsByKey[entry.record.Key]
	if !exists {
		rejection := api.NewError(api.ErrorCodeQuotaExceeded, "account holds its maximum number of records")
		return api.PushResult{Status: api.PushResultStatusRejected, Error: rejection.Body()}
	}
	result := api.PushResult{Status: api.PushResultStatusAccepted}
	if stored.Version != entry.record.Version {
		result = api.PushResult{Status: api.PushResultStatusSuperseded, Winner: new(stored.toSyncRecord())}
	}
	if contentHash := stored.getContentHash(); contentHash != nil {
		result.HasFile = new(slices.Contains(storedHashes, *contentHash))
	}
	return result
}
