package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

const (
	readinessTimeout     = 2 * time.Second
	requestTimeout       = 15 * time.Second
	photoTransferTimeout = 5 * time.Minute
	// errorWriteTimeout is the time left to send the error after a request's timeout.
	errorWriteTimeout = 5 * time.Second
	ipv6PrefixLength  = 64
)

// logRequests writes one line per request. It logs the route's pattern, and no URL, header or body.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError: true,
		LogError:    true,
		LogLatency:  true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			request, response := c.Request(), c.Response()
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("requestId", response.Header().Get(echo.HeaderXRequestID)),
				slog.String("method", request.Method),
				slog.String("route", c.Path()),
				slog.Int("status", response.Status),
				slog.Int64("durationMs", values.Latency.Milliseconds()),
			}
			if accountID := getIdentity(c).AccountID; accountID != "" {
				attributes = append(attributes, slog.String("accountId", accountID))
			}
			if values.Error != nil {
				attributes = append(attributes, slog.String("code", string(classifyError(values.Error).Code)))
			}
			// A request that its client abandoned is not a server failure.
			if response.Status >= http.StatusInternalServerError && !errors.Is(values.Error, context.Canceled) {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(request.Context(), level, "request", attributes...)
			return nil
		},
	})
}

// recoverPanics turns a panic into an error with its stack, which logRequests then logs.
func recoverPanics() echo.MiddlewareFunc {
	return middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll:     true,
		DisableErrorHandler: true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %v\n%s", err, stack)
		},
	})
}

func setSecurityHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		c.Response().Header().Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// limitDuration applies timeout to the request's context and to its connection.
func limitDuration(timeout time.Duration) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			deadline := time.Now().Add(timeout)
			connection := http.NewResponseController(c.Response())
			err := errors.Join(connection.SetReadDeadline(deadline), connection.SetWriteDeadline(deadline.Add(errorWriteTimeout)))
			if err != nil {
				return err
			}
			ctx, cancel := context.WithDeadline(c.Request().Context(), deadline)
			defer cancel()
			c.SetRequest(c.Request().WithContext(ctx))
			return next(c)
		}
	}
}

// buildCompression returns gzip middleware. It restores the response afterwards, so that sendError does not write to
// the closed gzip stream.
func buildCompression() (echo.MiddlewareFunc, error) {
	wrap, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) (err error) {
			response := c.Response()
			plainWriter := response.Writer
			defer func() { response.Writer = plainWriter }()
			wrap(http.HandlerFunc(func(gzipWriter http.ResponseWriter, _ *http.Request) {
				response.Writer = gzipWriter
				err = next(c)
			})).ServeHTTP(plainWriter, c.Request())
			return err
		}
	}, nil
}

// buildIPExtractor trusts only trustedProxies. Echo's default would also trust every private and loopback address.
func buildIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		address := prefix.Masked().Addr()
		network := &net.IPNet{IP: address.AsSlice(), Mask: net.CIDRMask(prefix.Bits(), address.BitLen())}
		options = append(options, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// getClientNetwork returns the subject of the per-IP rate limits. One IPv6 client controls a whole /64.
func getClientNetwork(c echo.Context) string {
	address, err := netip.ParseAddr(c.RealIP())
	if err != nil || address.Is4() {
		return c.RealIP()
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}
