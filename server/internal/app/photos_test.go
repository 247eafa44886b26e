package app_test

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
)

const maxPhotoByteCount = 10 << 20

func TestPhotoOfMaximumSizeIsDownloadedUnchangedFromAnotherInstance(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	content := buildJPEG(strings.Repeat("a", maxPhotoByteCount-3))
	photo := device.storePhoto(content)
	require.True(t, bytes.Equal(content, device.connectTo(server.startInstance()).downloadPhoto(photo).body))
}

func TestHasFileIsTrueForEveryRecordWithUploadedHash(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	device.storePhoto(buildJPEG("uploaded"))
	results := device.pushRecords(buildPhoto(buildJPEG("uploaded")), buildPhoto(buildJPEG("absent")), buildRig())
	require.Equal(t, []*bool{new(true), new(false), nil}, []*bool{results[0].HasFile, results[1].HasFile, results[2].HasFile})
}

func TestConcurrentUploadsOfOnePhotoStoreOneFile(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	photo := buildPhoto(buildJPEG("a"))
	device.storeRecords(photo)
	runConcurrently(4, func(int) { device.uploadPhoto(photo, buildJPEG("a")).requireStatus(http.StatusNoContent) })
	require.Len(t, server.listPhotoFiles(), 1)
}

func TestUploadWithoutRecordGets404(t *testing.T) {
	device := startServer(t, nil).signInSubscriber(email)
	device.uploadPhoto(buildPhoto(buildJPEG("a")), buildJPEG("a")).requireError(http.StatusNotFound, api.ErrorCodePhotoNotFound)
}

func TestInvalidUploadStoresNothing(t *testing.T) {
	server := startServer(t, nil)
	subscriber := server.signInSubscriber(email)
	oversized := buildJPEG(strings.Repeat("a", maxPhotoByteCount-2))
	for name, testCase := range map[string]struct {
		declared, uploaded []byte
		expectedStatus     int
		expectedCode       api.ErrorCode
	}{
		"other hash": {buildJPEG("a"), buildJPEG("b"), http.StatusBadRequest, api.ErrorCodeHashMismatch},
		"not a JPEG": {[]byte("<html>"), []byte("<html>"), http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType},
		"empty":      {nil, nil, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType},
		"oversized":  {oversized, oversized, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			device, photo := subscriber.reportTo(t), buildPhoto(testCase.declared)
			device.storeRecords(photo)
			// MultiReader hides the length, so the server must count the bytes.
			chunkedBody := io.MultiReader(bytes.NewReader(testCase.uploaded))
			device.send(http.MethodPut, buildPhotoPath(photo), "image/jpeg", chunkedBody).requireError(testCase.expectedStatus, testCase.expectedCode)
			require.Empty(t, server.listPhotoFiles())
		})
	}
}

func TestInterruptedUploadLeavesNoFile(t *testing.T) {
	temporaryDirectory := t.TempDir()
	server := startServer(t, nil)
	t.Setenv("TMPDIR", temporaryDirectory)
	device := server.signInSubscriber(email)
	content := buildJPEG(strings.Repeat("a", 1<<20))
	photo := buildPhoto(content)
	device.storeRecords(photo)
	interruptedBody := io.MultiReader(bytes.NewReader(content[:len(content)/2]), iotest.ErrReader(io.ErrClosedPipe))
	request := device.newRequest(http.MethodPut, buildPhotoPath(photo), "image/jpeg", interruptedBody)
	request.ContentLength = int64(len(content))

	_, err := http.DefaultClient.Do(request)

	require.Error(t, err)
	require.Eventually(t, func() bool { return strings.Contains(server.logs.String(), `"method":"PUT"`) }, waitTimeout, pollInterval)
	device.downloadPhoto(photo).requireError(http.StatusNotFound, api.ErrorCodeFileNotUploaded)
	require.Empty(t, server.listPhotoFiles())
	temporaryFiles, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	require.Empty(t, temporaryFiles)
}

func TestStorageFailureGives503AndLeavesFileUnstored(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	photo := buildPhoto(buildJPEG("a"))
	device.storeRecords(photo)
	// A file in place of the account's directory makes the write fail.
	require.NoError(t, os.WriteFile(filepath.Join(server.environment["PHOTO_DIRECTORY"], device.accountID), nil, 0o600))

	device.uploadPhoto(photo, buildJPEG("a")).requireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	require.False(t, *device.pushRecords(photo)[0].HasFile)
}

func TestPhotoQuotaRefusesNewFileAndAllowsRepeatedUpload(t *testing.T) {
	device := startServer(t, map[string]string{"QUOTA_PHOTO_BYTES": "7"}).signInSubscriber(email)
	stored, excess := device.storePhoto(buildJPEG("a")), buildPhoto(buildJPEG("b"))
	device.storeRecords(excess)
	device.uploadPhoto(excess, buildJPEG("b")).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)
	device.uploadPhoto(stored, buildJPEG("a")).requireStatus(http.StatusNoContent)
}

func TestFileOfRetainedTombstoneIsKept(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	photo := device.storePhoto(buildJPEG("a"))
	device.storeRecords(photo.toTombstone())
	require.NoError(t, server.runJob("remove_unreferenced_files"))
	require.Equal(t, buildJPEG("a"), device.downloadPhoto(photo).body)
}

func TestFileSharedWithLiveRecordIsKept(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	variantPhoto := buildPhoto(buildJPEG("a"))
	device.storeRecords(device.storePhoto(buildJPEG("a")).toTombstone(), variantPhoto)
	server.purgeAllTombstones()
	require.NoError(t, server.runJob("remove_unreferenced_files"))
	require.Equal(t, buildJPEG("a"), device.downloadPhoto(variantPhoto).body)
}

func TestConcurrentJobsRemoveAllFilesOfPurgedRecords(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	for index := range 45 {
		device.storeRecords(device.storePhoto(buildJPEG(fmt.Sprint(index))).toTombstone())
	}
	server.purgeAllTombstones()
	instances := []*instance{server, server.startInstance()}

	runConcurrently(2, func(index int) { require.NoError(t, instances[index].runJob("remove_unreferenced_files")) })

	require.Empty(t, server.listPhotoFiles())
	require.Zero(t, server.countRows("photo_files"))
}

func TestHasFileIsTruthfulWhenPushRacesWithRemoval(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	for round := range 10 {
		content := buildJPEG(fmt.Sprint(round))
		device.storeRecords(device.storePhoto(content).toTombstone())
		server.purgeAllTombstones()
		removalErrors := make(chan error)
		go func() { removalErrors <- server.runJob("remove_unreferenced_files") }()
		photo := buildPhoto(content)
		hasFile := *device.pushRecords(photo)[0].HasFile
		require.NoError(t, <-removalErrors)
		require.Equal(t, hasFile, device.downloadPhoto(photo).status == http.StatusOK)
	}
}

func TestEpochRotationAsksForFilesThatRestoreLost(t *testing.T) {
	server := startServer(t, nil)
	device := server.signInSubscriber(email)
	lost := device.storePhoto(buildJPEG("lost"))
	require.NoError(t, os.Remove(server.listPhotoFiles()[0]))
	kept := device.storePhoto(buildJPEG("kept"))

	require.NoError(t, server.RotateEpoch(t.Context(), device.accountID))

	device.epoch = device.pullPage("").Epoch
	results := device.pushRecords(lost, kept)
	require.Equal(t, []bool{false, true}, []bool{*results[0].HasFile, *results[1].HasFile})
}
