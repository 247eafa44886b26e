package storage_test

import (
	"io"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"retie/server/internal/config"
	"retie/server/internal/storage"
)

const key = "account/hash.jpg"

func startS3Server(t *testing.T) config.Storage {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return config.Storage{S3Bucket: "photos", S3Region: "us-east-1", S3Endpoint: server.URL, S3AccessKeyID: "id", S3SecretAccessKey: "secret"}
}

func runOnEachStore(t *testing.T, test func(t *testing.T, store storage.Store)) {
	for name, settings := range map[string]config.Storage{"disk": {Directory: t.TempDir()}, "S3": startS3Server(t)} {
		t.Run(name, func(t *testing.T) {
			store, err := storage.NewStore(settings)
			require.NoError(t, err)
			test(t, store)
		})
	}
}

func requireContent(t *testing.T, store storage.Store, expectedContent string) {
	exists, err := store.Exists(t.Context(), key)
	require.NoError(t, err)
	require.True(t, exists)
	reader, err := store.Open(t.Context(), key)
	require.NoError(t, err)
	defer reader.Close()
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.Equal(t, expectedContent, string(content))
}

func requireAbsent(t *testing.T, store storage.Store) {
	exists, err := store.Exists(t.Context(), key)
	require.NoError(t, err)
	require.False(t, exists)
	_, err = store.Open(t.Context(), key)
	require.ErrorIs(t, err, storage.ErrNotFound)
}

// failingReader fails in place of reaching the end of its content.
type failingReader struct {
	io.ReadSeeker
}

func (r failingReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.ReadSeeker.Read(buffer)
	if err == io.EOF {
		return byteCount, io.ErrClosedPipe
	}
	return byteCount, err
}

func TestOpenReturnsContentOfLastPut(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, strings.NewReader("first and longer")))
		require.NoError(t, store.Put(t.Context(), key, strings.NewReader("second")))
		requireContent(t, store, "second")
	})
}

func TestUnknownKeyIsAbsent(t *testing.T) {
	runOnEachStore(t, requireAbsent)
}

func TestDeleteRemovesFile(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, strings.NewReader("content")))
		require.NoError(t, store.Delete(t.Context(), key))
		requireAbsent(t, store)
	})
}

func TestDeleteOfUnknownKeySucceeds(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Delete(t.Context(), key))
	})
}

func TestFailedPutKeepsPreviousContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, strings.NewReader("complete")))
		require.Error(t, store.Put(t.Context(), key, failingReader{strings.NewReader("partial")}))
		requireContent(t, store, "complete")
	})
}
