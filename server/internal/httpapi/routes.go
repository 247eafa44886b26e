// Package httpapi maps the routes of openapi.yaml to the services.
package httpapi

import (
	"log/slog"
	"net/netip"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"retie/server/internal/auth"
	"retie/server/internal/entitlement"
	"retie/server/internal/events"
	"retie/server/internal/photos"
	"retie/server/internal/records"
)

const (
	maxJSONByteCount  = 32 << 10
	maxPushByteCount  = 4 << 20
	maxPhotoByteCount = 10 << 20
)

// Services holds what the handlers call.
type Services struct {
	DB           *gorm.DB
	Redis        *redis.Client
	Auth         *auth.Service
	Entitlements *entitlement.Service
	Records      *records.Service
	Photos       *photos.Service
	Events       *events.Broker
	Logger       *slog.Logger
}

type handlers struct {
	Services
	contract *openapi3.T
	decoder  *records.Decoder
}

// NewRouter returns the API. It believes X-Forwarded-For only from trustedProxies.
func NewRouter(services Services, contract *openapi3.T, trustedProxies []netip.Prefix) (*echo.Echo, error) {
	h := &handlers{Services: services, contract: contract, decoder: records.NewDecoder(contract)}
	compress, err := buildCompression()
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.JSONSerializer = jsonSerializer{}
	router.HTTPErrorHandler = sendError
	router.IPExtractor = buildIPExtractor(trustedProxies)
	router.Use(middleware.RequestID(), logRequests(services.Logger), recoverPanics(), setSecurityHeaders)

	timeout := limitDuration(requestTimeout)
	transferTimeout := limitDuration(photoTransferTimeout)
	bearer := h.authenticate(readBearerToken)
	subscriber := h.requireSubscription
	jsonBody := acceptBody(echo.MIMEApplicationJSON, maxJSONByteCount)
	pushBody := acceptBody(echo.MIMEApplicationJSON, maxPushByteCount)
	photoBody := acceptBody(jpegMediaType, maxPhotoByteCount)

	router.POST("/auth/email/request", h.requestSignInCode, timeout, jsonBody, h.validateBody)
	router.POST("/auth/email/verify", h.verifySignInCode, timeout, jsonBody, h.validateBody)
	router.POST("/auth/logout", h.revokeToken, timeout, bearer)
	router.DELETE("/account", h.deleteAccount, timeout, bearer)
	router.POST("/entitlement/verify", h.verifyEntitlement, timeout, bearer, jsonBody, h.validateBody)
	router.POST("/sync/push", h.pushRecords, timeout, bearer, subscriber, pushBody, compress)
	router.GET("/sync/pull", h.pullRecords, timeout, bearer, h.validateParameters, compress)
	router.GET("/sync/events", h.subscribeToEvents, timeout, h.authenticate(readSubprotocolToken))
	router.PUT("/photos/:id", h.uploadPhoto, transferTimeout, bearer, subscriber, h.validateParameters, photoBody)
	router.GET("/photos/:id", h.downloadPhoto, transferTimeout, bearer, h.validateParameters)
	router.GET("/healthz", h.checkLiveness)
	router.GET("/readyz", h.checkReadiness, limitDuration(readinessTimeout))
	return router, nil
}
