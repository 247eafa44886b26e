package main

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"retie/server/internal/account"
	"retie/server/internal/api"
	"retie/server/internal/app"
	"retie/server/internal/auth"
	"retie/server/internal/records"
)

// controls implements the routes with which tests cause what takes time or an operator in production.
type controls struct {
	instance *app.App
	mailer   fakeMailer
	store    fakeStore
	settings devSettings
}

func (s controls) registerRoutes() {
	router := s.instance.Router
	router.GET("/dev/code", s.getLastCode)
	router.POST("/dev/accounts/:id/expire-tokens", s.handleAccountAction(s.expireTokens))
	router.POST("/dev/accounts/:id/purge-tombstones", s.handleAccountAction(s.purgeTombstones))
	router.POST("/dev/accounts/:id/lapse-subscription", s.handleAccountAction(s.lapseSubscription))
	router.POST("/dev/accounts/:id/snapshot", s.handleAccountAction(s.saveSnapshot))
	router.POST("/dev/accounts/:id/restore", s.handleAccountAction(s.restoreSnapshot))
}

func (s controls) getLastCode(c echo.Context) error {
	email, err := auth.NormalizeEmail(c.QueryParam("email"))
	if err != nil {
		return err
	}
	code, err := s.mailer.getLastCode(c.Request().Context(), email)
	if errors.Is(err, redis.Nil) {
		return api.NewError(api.ErrorCodeNotFound, "no code was sent to %s", email)
	}
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string]string{"code": code})
}

func (s controls) handleAccountAction(action func(ctx context.Context, accountID string) error) echo.HandlerFunc {
	return func(c echo.Context) error {
		ctx := c.Request().Context()
		accountID, err := uuid.Parse(c.Param("id"))
		if err != nil {
			return api.NewError(api.ErrorCodeInvalidRequest, "id is not a UUID")
		}
		owner, err := account.Find(s.instance.DB.WithContext(ctx), accountID.String())
		if errors.Is(err, account.ErrNotFound) {
			return api.NewError(api.ErrorCodeNotFound, "no account has id %s", accountID)
		}
		if err != nil {
			return err
		}
		if err := action(ctx, owner.ID); err != nil {
			return err
		}
		return c.NoContent(http.StatusNoContent)
	}
}

func (s controls) expireTokens(ctx context.Context, accountID string) error {
	return s.instance.DB.WithContext(ctx).Table("tokens").Where("account_id = ?", accountID).
		Update("expires_at", time.Now().Add(-time.Hour)).Error
}

func (s controls) purgeTombstones(ctx context.Context, accountID string) error {
	err := s.instance.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil {
			return err
		}
		return tx.Table("records").Where("account_id = ? AND deleted_at IS NOT NULL", accountID).
			Update("received_at", time.Now().Add(-records.TombstoneRetention-time.Hour)).Error
	})
	if err != nil {
		return err
	}
	if err := s.instance.Records.PurgeAccountTombstones(ctx, accountID); err != nil {
		return err
	}
	return s.instance.Photos.RemoveAccountUnreferencedFiles(ctx, accountID)
}

func (s controls) lapseSubscription(ctx context.Context, accountID string) error {
	db := s.instance.DB.WithContext(ctx)
	var storeIDs []string
	if err := db.Table("purchases").Where("account_id = ?", accountID).Pluck("store_id", &storeIDs).Error; err != nil {
		return err
	}
	for _, storeID := range storeIDs {
		if err := s.store.lapsePurchase(ctx, storeID); err != nil {
			return err
		}
	}
	// An expiry in the past makes the purchases due for the recheck.
	if err := db.Table("purchases").Where("account_id = ?", accountID).Update("expires_at", time.Now()).Error; err != nil {
		return err
	}
	return s.instance.Entitlements.RecheckPurchases(ctx)
}
