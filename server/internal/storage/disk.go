package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
	partialSuffix = ".partial"
)

// diskStore requires that writes to one key do not overlap, which the account lock ensures.
type diskStore struct {
	directory string
}

func newDiskStore(directory string) (Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	return diskStore{directory: directory}, nil
}

func (s diskStore) Put(_ context.Context, key string, content io.ReadSeeker) error {
	path := s.resolvePath(key)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	if err := writeFile(path+partialSuffix, content); err != nil {
		return errors.Join(err, removeFile(path+partialSuffix))
	}
	if err := os.Rename(path+partialSuffix, path); err != nil {
		return err
	}
	return errors.Join(syncDirectory(filepath.Dir(path)), syncDirectory(s.directory))
}

func (s diskStore) Open(_ context.Context, key string) (io.ReadCloser, error) {
	file, err := os.Open(s.resolvePath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return file, err
}

func (s diskStore) Exists(_ context.Context, key string) (bool, error) {
	_, err := os.Stat(s.resolvePath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return false, nil
	}
	return err == nil, err
}

// Delete also removes the partial file that a crash during Put leaves.
func (s diskStore) Delete(_ context.Context, key string) error {
	path := s.resolvePath(key)
	return errors.Join(removeFile(path), removeFile(path+partialSuffix))
}

func (s diskStore) resolvePath(key string) string {
	return filepath.Join(s.directory, filepath.FromSlash(key))
}

func writeFile(path string, content io.Reader) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Sync(), file.Close())
}

// syncDirectory makes the directory's entries survive a power failure, as the database row that refers to them does.
func syncDirectory(path string) error {
	if runtime.GOOS == "windows" {
		return nil // Windows cannot flush a directory.
	}
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func removeFile(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
