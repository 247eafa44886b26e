package config

import (
	"errors"
	"fmt"
	"slices"

	"github.com/caarlos0/env/v11"
)

// Values of SMTP_SECURITY.
const (
	SMTPSecurityStartTLS = "starttls"
	SMTPSecurityTLS      = "tls"
	SMTPSecurityNone     = "none"
)

// Providers holds the settings of the external services that the production entry point uses.
type Providers struct {
	SMTP       SMTP       `envPrefix:"SMTP_"`
	AppStore   AppStore   `envPrefix:"APP_STORE_"`
	GooglePlay GooglePlay `envPrefix:"GOOGLE_PLAY_"`
}

// SMTP describes the mail server that sends sign-in codes.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     uint16 `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// AppStore enables iOS purchases if BundleID is set.
type AppStore struct {
	BundleID            string   `env:"BUNDLE_ID"`
	ProductIDs          []string `env:"PRODUCT_IDS"`
	Environments        []string `env:"ENVIRONMENTS" envDefault:"Production"`
	IssuerID            string   `env:"ISSUER_ID"`
	KeyID               string   `env:"KEY_ID"`
	PrivateKeyFile      string   `env:"PRIVATE_KEY_FILE"`
	RootCertificateFile string   `env:"ROOT_CERTIFICATE_FILE"`
}

// GooglePlay enables Android purchases if PackageName is set.
type GooglePlay struct {
	PackageName        string   `env:"PACKAGE_NAME"`
	ProductIDs         []string `env:"PRODUCT_IDS"`
	ServiceAccountFile string   `env:"SERVICE_ACCOUNT_FILE"`
}

// LoadProviders reads the Providers settings from environment.
func LoadProviders(environment map[string]string) (Providers, error) {
	settings, err := env.ParseAsWithOptions[Providers](env.Options{Environment: environment})
	if err != nil {
		return Providers{}, err
	}
	errs := []error{
		requireOneOf("SMTP_SECURITY", settings.SMTP.Security, SMTPSecurityStartTLS, SMTPSecurityTLS, SMTPSecurityNone),
		requireWith(environment, "SMTP_USERNAME", "SMTP_PASSWORD"),
		requireWith(environment, "APP_STORE_BUNDLE_ID", "APP_STORE_PRODUCT_IDS", "APP_STORE_ISSUER_ID",
			"APP_STORE_KEY_ID", "APP_STORE_PRIVATE_KEY_FILE", "APP_STORE_ROOT_CERTIFICATE_FILE"),
		requireWith(environment, "GOOGLE_PLAY_PACKAGE_NAME", "GOOGLE_PLAY_PRODUCT_IDS", "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"),
	}
	for _, name := range settings.AppStore.Environments {
		errs = append(errs, requireOneOf("APP_STORE_ENVIRONMENTS", name, "Production", "Sandbox"))
	}
	if settings.AppStore.BundleID == "" && settings.GooglePlay.PackageName == "" {
		errs = append(errs, errors.New("APP_STORE_BUNDLE_ID or GOOGLE_PLAY_PACKAGE_NAME is required"))
	}
	return settings, errors.Join(errs...)
}

func requireOneOf(name, value string, allowedValues ...string) error {
	if !slices.Contains(allowedValues, value) {
		return fmt.Errorf("%s is %q, expected one of %q", name, value, allowedValues)
	}
	return nil
}
