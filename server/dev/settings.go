package main

import (
	"maps"
	"net/url"
	"os"
	"path/filepath"

	"retie/server/internal/config"
	"retie/server/internal/sandbox"
)

const unrestrictedRateLimit = "1000000"

type devSettings struct {
	config.Server
	// dataDirectory holds the photo files and snapshots of one database.
	dataDirectory       string
	dropsDatabaseAtExit bool
}

// loadSettings gives every required variable a local default. The Redis namespace and the data directory derive from
// the database's name, so instances share state exactly when they share a database.
func loadSettings(environment map[string]string) (devSettings, error) {
	variables := map[string]string{
		"DATABASE_URL":                          sandbox.BuildDatabaseURL("retie_dev"),
		"REDIS_URL":                             sandbox.DefaultRedisURL,
		"TOKEN_SECRET":                          "development-token-secret-not-for-production",
		"CODE_SECRET":                           "development-code-secret-not-for-production",
		"RATE_LIMIT_CODE_REQUESTS_PER_EMAIL":    unrestrictedRateLimit,
		"RATE_LIMIT_CODE_REQUESTS_PER_IP":       unrestrictedRateLimit,
		"RATE_LIMIT_CODE_ATTEMPTS_PER_EMAIL":    unrestrictedRateLimit,
		"RATE_LIMIT_CODE_ATTEMPTS_PER_IP":       unrestrictedRateLimit,
		"RATE_LIMIT_RECEIPT_CHECKS_PER_ACCOUNT": unrestrictedRateLimit,
	}
	maps.Copy(variables, environment)
	server, err := config.LoadServer(variables)
	if err != nil {
		return devSettings{}, err
	}
	databaseName, err := sandbox.ParseDatabaseName(server.DatabaseURL)
	if err != nil {
		return devSettings{}, err
	}
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return devSettings{}, err
	}
	// Escaping keeps separators and wildcards out of the path and the Redis key patterns.
	instanceName := "database-" + url.QueryEscape(databaseName)
	dataDirectory := filepath.Join(cacheDirectory, "retie-dev", instanceName)
	server.RedisNamespace = "retie-dev:" + instanceName
	server.Storage = config.Storage{Directory: filepath.Join(dataDirectory, "photos")}
	return devSettings{
		Server:              server,
		dataDirectory:       dataDirectory,
		dropsDatabaseAtExit: environment["DROP_DATABASE_AT_EXIT"] == "true",
	}, nil
}
