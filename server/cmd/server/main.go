// Command server is the production entry point of the Retie sync API.
//
// Usage:
//
//	server               serve the API and run the jobs
//	server rotate-epoch  after a restore, make every device send its data again
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"retie/server/internal/api"
	"retie/server/internal/app"
	"retie/server/internal/appstore"
	"retie/server/internal/config"
	"retie/server/internal/entitlement"
	"retie/server/internal/googleplay"
	"retie/server/internal/mailer"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, "server failed:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string) error {
	isRotation := len(args) == 1 && args[0] == "rotate-epoch"
	if len(args) > 0 && !isRotation {
		return fmt.Errorf("arguments are %q, expected none or rotate-epoch", args)
	}
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	providers, err := buildProviders(environment)
	if err != nil {
		return err
	}
	instance, err := app.Open(ctx, settings, providers, logger)
	if err != nil {
		return err
	}
	defer instance.Close()

	if isRotation {
		accountCount, err := instance.RotateAllEpochs(ctx)
		if err != nil {
			return err
		}
		logger.Info("epochs rotated", "accountCount", accountCount)
		return nil
	}
	listener, err := instance.Listen()
	if err != nil {
		return err
	}
	return instance.Serve(ctx, listener)
}

func buildProviders(environment map[string]string) (app.Providers, error) {
	settings, err := config.LoadProviders(environment)
	if err != nil {
		return app.Providers{}, err
	}
	smtp, err := mailer.NewSMTP(settings.SMTP)
	if err != nil {
		return app.Providers{}, err
	}
	stores := map[api.Platform]entitlement.Store{}
	if settings.AppStore.BundleID != "" {
		if stores[api.PlatformIos], err = appstore.NewStore(settings.AppStore); err != nil {
			return app.Providers{}, err
		}
	}
	if settings.GooglePlay.PackageName != "" {
		// The client refreshes its access token with this context, also while requests finish during shutdown.
		if stores[api.PlatformAndroid], err = googleplay.NewStore(context.Background(), settings.GooglePlay); err != nil {
			return app.Providers{}, err
		}
	}
	return app.Providers{Mailer: smtp, Stores: stores}, nil
}

// redisLogger puts the Redis client's connection warnings in the structured log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
