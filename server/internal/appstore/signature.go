package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const chainLength = 3

// Apple marks the certificates that sign App Store data with these extensions.
var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload holds the fields that the server uses of JWSTransactionDecodedPayload and
// JWSRenewalInfoDecodedPayload. Dates are Unix milliseconds, and 0 if absent.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate             int64  `json:"signedDate"`
	Environment            string `json:"environment"`
	BundleID               string `json:"bundleId"`
	ProductID              string `json:"productId"`
	OriginalTransactionID  string `json:"originalTransactionId"`
	ExpiresDate            int64  `json:"expiresDate"`
	RevocationDate         int64  `json:"revocationDate"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
}

// verifySignature returns the payload of signedData if a certificate that chains to roots has signed it.
func verifySignature(signedData string, roots *x509.CertPool) (signedPayload, error) {
	var payload signedPayload
	getLeafKey := func(token *jwt.Token) (any, error) {
		// As in Apple's libraries, the chain must be valid at the signing time: a yearly receipt may outlive its leaf.
		leaf, err := verifyChain(token.Header["x5c"], roots, time.UnixMilli(payload.SignedDate))
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	_, err := jwt.ParseWithClaims(signedData, &payload, getLeafKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	return payload, err
}

// verifyChain returns the leaf of the x5c header. It ignores the header's own root, which anyone can supply.
func verifyChain(x5c any, roots *x509.CertPool, signedAt time.Time) (*x509.Certificate, error) {
	encodedChain, _ := x5c.([]any)
	if len(encodedChain) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(encodedChain), chainLength)
	}
	leaf, err := parseCertificate(encodedChain[0], leafOID)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(encodedChain[1], intermediateOID)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(chains, func(chain []*x509.Certificate) bool { return len(chain) == chainLength }) {
		return nil, errors.New("the intermediate certificate did not issue the leaf certificate")
	}
	return leaf, nil
}

func parseCertificate(encoded any, requiredOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	text, _ := encoded.(string)
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(requiredOID) }) {
		return nil, fmt.Errorf("extension %s is missing", requiredOID)
	}
	return certificate, nil
}
