package photos

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"io"
	"os"

	"retie/server/internal/api"
)

// jpegSignature is the start-of-image marker and the first byte of the next marker.
var jpegSignature = []byte{0xFF, 0xD8, 0xFF}

// receiveJPEG copies body to destination, checks that it is a JPEG with expectedHash, rewinds destination and returns
// the length in bytes.
func receiveJPEG(destination *os.File, body io.Reader, expectedHash string) (int64, error) {
	hash := sha256.New()
	byteCount, err := io.Copy(io.MultiWriter(destination, hash), body)
	if err != nil {
		return 0, err
	}
	signature := make([]byte, min(byteCount, int64(len(jpegSignature))))
	if _, err := destination.ReadAt(signature, 0); err != nil {
		return 0, err
	}
	if !bytes.Equal(signature, jpegSignature) {
		return 0, api.NewError(api.ErrorCodeUnsupportedMediaType, "body does not start with the JPEG signature")
	}
	if actualHash := hex.EncodeToString(hash.Sum(nil)); actualHash != expectedHash {
		return 0, api.NewError(api.ErrorCodeHashMismatch, "body has SHA-256 %s, contentHash is %s", actualHash, expectedHash)
	}
	_, err = destination.Seek(0, io.SeekStart)
	return byteCount, err
}
