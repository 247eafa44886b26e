package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"retie/server/internal/jobs"
)

const (
	// The routes extend the read and write timeouts where they need to.
	readTimeout        = 10 * time.Second
	writeTimeout       = 15 * time.Second
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 20 * time.Second
	maxHeaderByteCount = 16 << 10
)

// Listen opens the configured address.
func (a *App) Listen() (net.Listener, error) {
	return net.Listen("tcp", net.JoinHostPort(a.settings.Host, strconv.Itoa(int(a.settings.Port))))
}

// Serve answers requests and runs the jobs until ctx ends. It then closes the WebSockets and gives requests in
// progress shutdownTimeout to finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	runner, err := jobs.StartRunner(a.Redis.Options(), a.settings.RedisNamespace, a.ListJobs(), a.Logger)
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	defer runner.Stop()

	server := a.NewHTTPServer()
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.Logger.Info("listening", "address", listener.Addr().String())
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	a.Logger.Info("shutting down")
	a.Events.Stop()
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(err, server.Close())
	}
	return nil
}

// NewHTTPServer returns a server for a.Router with the production timeouts.
func (a *App) NewHTTPServer() *http.Server {
	return &http.Server{
		Handler:        a.Router,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderByteCount,
		ErrorLog:       slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
}
