// Package storage keeps photo files on local disk or in an S3-compatible bucket.
package storage

import (
	"context"
	"errors"
	"io"

	"retie/server/internal/config"
)

// ErrNotFound means that no file has the key.
var ErrNotFound = errors.New("file not found")

// Store maps slash-separated keys to files.
type Store interface {
	// Put stores content under key. The file appears complete or not at all.
	Put(ctx context.Context, key string, content io.ReadSeeker) error
	// Open returns the content of key, or ErrNotFound.
	Open(ctx context.Context, key string) (io.ReadCloser, error)
	// Exists reports whether key has a file.
	Exists(ctx context.Context, key string) (bool, error)
	// Delete removes the file of key. It succeeds if there is none.
	Delete(ctx context.Context, key string) error
}

// NewStore returns the Store that settings selects.
func NewStore(settings config.Storage) (Store, error) {
	if settings.S3Bucket != "" {
		return newS3Store(settings), nil
	}
	return newDiskStore(settings.Directory)
}
