package config_test

import (
	"maps"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"retie/server/internal/config"
)

func loadAll(overrides map[string]string) error {
	environment := map[string]string{
		"DATABASE_URL":                     "postgres://localhost/retie",
		"REDIS_URL":                        "redis://localhost",
		"TOKEN_SECRET":                     strings.Repeat("a", 32),
		"CODE_SECRET":                      strings.Repeat("b", 32),
		"SMTP_HOST":                        "localhost",
		"SMTP_FROM":                        "no-reply@example.com",
		"GOOGLE_PLAY_PACKAGE_NAME":         "com.example.retie",
		"GOOGLE_PLAY_PRODUCT_IDS":          "premium",
		"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": "account.json",
	}
	maps.Copy(environment, overrides)
	if _, err := config.LoadServer(environment); err != nil {
		return err
	}
	_, err := config.LoadProviders(environment)
	return err
}

func TestMinimalEnvironmentIsValid(t *testing.T) {
	require.NoError(t, loadAll(nil))
}

func TestInvalidVariableIsNamedInError(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":                    "",
		"TOKEN_SECRET":                    "too short",
		"CODE_SECRET":                     "",
		"DATABASE_MAX_CONNECTIONS":        "0",
		"QUOTA_RECORD_COUNT":              "-1",
		"RATE_LIMIT_CODE_REQUESTS_PER_IP": "0",
		"S3_BUCKET":                       "bucket-without-credentials",
		"SMTP_HOST":                       "",
		"SMTP_SECURITY":                   "optional",
		"SMTP_USERNAME":                   "user-without-password",
		"APP_STORE_BUNDLE_ID":             "bundle.without.key",
		"APP_STORE_ENVIRONMENTS":          "Production,Xcode",
		"GOOGLE_PLAY_PACKAGE_NAME":        "",
		"GOOGLE_PLAY_PRODUCT_IDS":         "",
	} {
		t.Run(name, func(t *testing.T) {
			require.ErrorContains(t, loadAll(map[string]string{name: value}), name)
		})
	}
}

func TestEnvExampleListsExactlyTheVariables(t *testing.T) {
	fields, err := env.GetFieldParams(&struct {
		config.Server
		config.Providers
	}{})
	require.NoError(t, err)
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	var expectedNames, actualNames []string
	for _, field := range fields {
		expectedNames = append(expectedNames, field.Key)
	}
	for _, match := range regexp.MustCompile(`(?m)^#?([A-Z0-9_]+)=`).FindAllStringSubmatch(string(example), -1) {
		actualNames = append(actualNames, match[1])
	}
	require.ElementsMatch(t, expectedNames, actualNames)
}
