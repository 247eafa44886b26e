// Command dev runs the server for development and tests, with fake mail and stores and with control routes.
// README.md in this directory describes it.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/redis/go-redis/v9"

	"retie/server/internal/api"
	"retie/server/internal/app"
	"retie/server/internal/entitlement"
	"retie/server/internal/sandbox"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := runServer(ctx, env.ToMap(os.Environ()), os.Stdout); err != nil {
		// The PostgreSQL driver reports each connection attempt on a line of its own.
		fmt.Fprintln(os.Stderr, "dev server failed:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment map[string]string, logOutput io.Writer) (err error) {
	settings, err := loadSettings(environment)
	if err != nil {
		return err
	}
	redisClient, err := app.OpenRedis(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	if err := sandbox.CreateDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	if settings.dropsDatabaseAtExit {
		defer func() { err = errors.Join(err, removeAllData(context.WithoutCancel(ctx), settings, redisClient)) }()
	}

	logger := slog.New(slog.NewTextHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel}))
	mailer := fakeMailer{client: redisClient, key: settings.RedisNamespace + ":codes", logger: logger}
	store := fakeStore{client: redisClient, key: settings.RedisNamespace + ":lapsed_purchases"}
	instance, err := app.Open(ctx, settings.Server, app.Providers{
		Mailer: mailer,
		Stores: map[api.Platform]entitlement.Store{api.PlatformIos: store, api.PlatformAndroid: store},
	}, logger)
	if err != nil {
		return err
	}
	defer instance.Close()
	instance.Router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOrigins:  []string{"*"},
		ExposeHeaders: []string{echo.HeaderRetryAfter, echo.HeaderXRequestID},
		MaxAge:        3600,
	}))
	controls{instance: instance, mailer: mailer, store: store, settings: settings}.registerRoutes()

	listener, err := instance.Listen()
	if err != nil {
		return err
	}
	return instance.Serve(ctx, listener)
}

func removeAllData(ctx context.Context, settings devSettings, redisClient *redis.Client) error {
	return errors.Join(
		sandbox.DropDatabase(ctx, settings.DatabaseURL),
		sandbox.DeleteRedisKeys(ctx, redisClient, settings.RedisNamespace),
		os.RemoveAll(settings.dataDirectory),
	)
}
