package testsupport

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/pem"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Certificate is a generated certificate with its private key.
type Certificate struct {
	*x509.Certificate
	Key *ecdsa.PrivateKey
}

// IssueCertificate returns a certificate that is valid from a year ago to a year from now, with an empty extension
// for each of markerOIDs. It is self-signed if issuer is nil.
func IssueCertificate(t testing.TB, name string, isCA bool, issuer *Certificate, markerOIDs ...asn1.ObjectIdentifier) *Certificate {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             time.Now().AddDate(-1, 0, 0),
		NotAfter:              time.Now().AddDate(1, 0, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	for _, oid := range markerOIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: oid, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &Certificate{Certificate: template, Key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, key.Public(), issuer.Key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &Certificate{Certificate: certificate, Key: key}
}

// WriteFiles writes the certificate as DER and its key as PKCS #8 PEM, the formats that Apple distributes.
func (c *Certificate) WriteFiles(t testing.TB) (certificatePath, keyPath string) {
	directory := t.TempDir()
	certificatePath, keyPath = filepath.Join(directory, "root.cer"), filepath.Join(directory, "key.p8")
	keyDER, err := x509.MarshalPKCS8PrivateKey(c.Key)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(certificatePath, c.Raw, 0o600))
	require.NoError(t, os.WriteFile(keyPath, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER}), 0o600))
	return certificatePath, keyPath
}
