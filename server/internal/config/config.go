// Package config reads and validates the environment variables that .env.example lists.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Server holds the settings that every entry point needs.
type Server struct {
	Host                   string         `env:"HOST"`
	Port                   uint16         `env:"PORT" envDefault:"8080"`
	LogLevel               slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL            string         `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int            `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	RedisURL               string         `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string         `env:"REDIS_NAMESPACE" envDefault:"retie"`
	TokenSecret            string         `env:"TOKEN_SECRET,notEmpty"`
	CodeSecret             string         `env:"CODE_SECRET,notEmpty"`
	TrustedProxies         []netip.Prefix `env:"TRUSTED_PROXIES"`
	MaxRecordCount         int64          `env:"QUOTA_RECORD_COUNT" envDefault:"500000"`
	MaxPhotoByteCount      int64          `env:"QUOTA_PHOTO_BYTES" envDefault:"21474836480"`
	RateLimits             RateLimits     `envPrefix:"RATE_LIMIT_"`
	Storage                Storage
}

// RateLimits holds request counts per hour.
type RateLimits struct {
	CodeRequestsPerEmail    int `env:"CODE_REQUESTS_PER_EMAIL" envDefault:"5"`
	CodeRequestsPerIP       int `env:"CODE_REQUESTS_PER_IP" envDefault:"60"`
	CodeAttemptsPerEmail    int `env:"CODE_ATTEMPTS_PER_EMAIL" envDefault:"15"`
	CodeAttemptsPerIP       int `env:"CODE_ATTEMPTS_PER_IP" envDefault:"180"`
	ReceiptChecksPerAccount int `env:"RECEIPT_CHECKS_PER_ACCOUNT" envDefault:"60"`
}

// Storage selects S3 if S3Bucket is set, and Directory otherwise.
type Storage struct {
	Directory         string `env:"PHOTO_DIRECTORY" envDefault:"data/photos"`
	S3Bucket          string `env:"S3_BUCKET"`
	S3Region          string `env:"S3_REGION"`
	S3Endpoint        string `env:"S3_ENDPOINT"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// LoadServer reads the Server settings from environment.
func LoadServer(environment map[string]string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	limits := settings.RateLimits
	return settings, errors.Join(
		requireSecret("TOKEN_SECRET", settings.TokenSecret),
		requireSecret("CODE_SECRET", settings.CodeSecret),
		requirePositive("DATABASE_MAX_CONNECTIONS", settings.DatabaseMaxConnections),
		requirePositive("QUOTA_RECORD_COUNT", settings.MaxRecordCount),
		requirePositive("QUOTA_PHOTO_BYTES", settings.MaxPhotoByteCount),
		requirePositive("RATE_LIMIT_CODE_REQUESTS_PER_EMAIL", limits.CodeRequestsPerEmail),
		requirePositive("RATE_LIMIT_CODE_REQUESTS_PER_IP", limits.CodeRequestsPerIP),
		requirePositive("RATE_LIMIT_CODE_ATTEMPTS_PER_EMAIL", limits.CodeAttemptsPerEmail),
		requirePositive("RATE_LIMIT_CODE_ATTEMPTS_PER_IP", limits.CodeAttemptsPerIP),
		requirePositive("RATE_LIMIT_RECEIPT_CHECKS_PER_ACCOUNT", limits.ReceiptChecksPerAccount),
		requireWith(environment, "S3_BUCKET", "S3_REGION", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"),
	)
}

func requireSecret(name, value string) error {
	if len(value) < minSecretLength {
		return fmt.Errorf("%s has %d bytes, minimum is %d", name, len(value), minSecretLength)
	}
	return nil
}

func requirePositive[Number int | int64](name string, value Number) error {
	if value <= 0 {
		return fmt.Errorf("%s is %d, minimum is 1", name, value)
	}
	return nil
}

// requireWith reports each of requiredNames that is empty while triggerName is set.
func requireWith(environment map[string]string, triggerName string, requiredNames ...string) error {
	if environment[triggerName] == "" {
		return nil
	}
	var errs []error
	for _, name := range requiredNames {
		if environment[name] == "" {
			errs = append(errs, fmt.Errorf("%s is required when %s is set", name, triggerName))
		}
	}
	return errors.Join(errs...)
}
