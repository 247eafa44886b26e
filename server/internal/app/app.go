// Package app assembles one server instance. The entry points pass in the external services.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"

	"github.com/labstack/echo/v4"
	"github.com/redis/go-redis/v9"

	"retie/server/internal/account"
	"retie/server/internal/api"
	"retie/server/internal/auth"
	"retie/server/internal/config"
	"retie/server/internal/database"
	"retie/server/internal/entitlement"
	"retie/server/internal/events"
	"retie/server/internal/httpapi"
	"retie/server/internal/jobs"
	"retie/server/internal/photos"
	"retie/server/internal/ratelimit"
	"retie/server/internal/records"
	"retie/server/internal/storage"
)

// Providers holds the external services.
type Providers struct {
	Mailer auth.Mailer
	Stores map[api.Platform]entitlement.Store
}

// App is one server instance.
type App struct {
	httpapi.Services
	Router   *echo.Echo
	settings config.Server
	pool     *sql.DB
}

// Open connects to PostgreSQL and Redis, applies the migrations and builds the services. The caller must call Close.
func Open(ctx context.Context, settings config.Server, providers Providers, logger *slog.Logger) (*App, error) {
	pool, err := database.OpenPool(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	redisClient, err := OpenRedis(settings.RedisURL)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	app := &App{Services: httpapi.Services{Redis: redisClient, Logger: logger}, settings: settings, pool: pool}
	if err := app.buildServices(ctx, providers); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// OpenRedis returns a client for redisURL that obeys context deadlines. It connects on first use.
func OpenRedis(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which may contain a password.
		return nil, errors.New("REDIS_URL is not of the form redis://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

func (a *App) buildServices(ctx context.Context, providers Providers) error {
	settings := a.settings
	contract, err := api.LoadContract(ctx)
	if err != nil {
		return err
	}
	store, err := storage.NewStore(settings.Storage)
	if err != nil {
		return err
	}
	if err := database.ApplyMigrations(ctx, a.pool); err != nil {
		return err
	}
	if a.DB, err = database.OpenGORM(a.pool); err != nil {
		return err
	}
	if a.Events, err = events.StartBroker(ctx, a.Redis, settings.RedisNamespace, a.Logger); err != nil {
		return err
	}
	limiter := ratelimit.NewLimiter(a.Redis, settings.RedisNamespace)
	a.Auth = auth.NewService(a.DB, providers.Mailer, limiter, settings)
	a.Entitlements = entitlement.NewService(a.DB, providers.Stores, limiter, settings.RateLimits.ReceiptChecksPerAccount)
	a.Records = records.NewService(a.DB, settings.MaxRecordCount)
	a.Photos = photos.NewService(a.DB, store, settings.MaxPhotoByteCount)
	a.Router, err = httpapi.NewRouter(a.Services, contract, settings.TrustedProxies)
	return err
}

// Close releases the connections.
func (a *App) Close() error {
	if a.Events != nil {
		a.Events.Stop()
	}
	return errors.Join(a.Redis.Close(), a.pool.Close())
}

// ListJobs returns the periodic jobs. Each runs hourly.
func (a *App) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "purge_tombstones", Schedule: "5 * * * *", Run: a.Records.PurgeTombstones},
		{Name: "remove_unreferenced_files", Schedule: "20 * * * *", Run: a.Photos.RemoveUnreferencedFiles},
		{Name: "recheck_purchases", Schedule: "35 * * * *", Run: a.Entitlements.RecheckPurchases},
		{Name: "remove_expired_credentials", Schedule: "50 * * * *", Run: a.Auth.RemoveExpiredCredentials},
	}
}

// RotateEpoch makes the devices of a restored account send their records, and its missing files, again.
func (a *App) RotateEpoch(ctx context.Context, accountID string) error {
	if err := a.Photos.MarkMissingFiles(ctx, accountID); err != nil {
		return err
	}
	return account.RotateEpoch(ctx, a.DB, accountID)
}

// RotateAllEpochs runs RotateEpoch for every account and returns their count.
func (a *App) RotateAllEpochs(ctx context.Context) (int, error) {
	accountIDs, err := account.ListIDs(ctx, a.DB)
	if err != nil {
		return 0, err
	}
	for _, accountID := range accountIDs {
		if err := a.RotateEpoch(ctx, accountID); err != nil {
			return 0, fmt.Errorf("rotate epoch of account %s: %w", accountID, err)
		}
	}
	return len(accountIDs), nil
}
