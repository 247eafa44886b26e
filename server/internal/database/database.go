// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"retie/server/migrations"
)

const (
	maxConnectionIdleTime     = time.Minute
	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// OpenPool returns a connection pool for databaseURL. It connects on first use.
func OpenPool(databaseURL string, maxConnectionCount int) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return pool, nil
}

// OpenGORM wraps pool. GORM's logger is off because it prints statement parameters, which include receipts.
func OpenGORM(pool *sql.DB) (*gorm.DB, error) {
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
}

// ApplyMigrations applies the pending migrations under an advisory lock, so instances may start together.
func ApplyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// BuildArray returns one array parameter with getElement(row) for each of rows. GORM would expand a plain slice into
// one parameter per element.
func BuildArray[Row, Element any](rows []Row, getElement func(Row) Element) pgtype.Array[Element] {
	elements := make([]Element, len(rows))
	for index, row := range rows {
		elements[index] = getElement(row)
	}
	return pgtype.Array[Element]{
		Elements: elements,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(rows)), LowerBound: 1}},
		Valid:    true,
	}
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, overloaded or shutting down.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		code := serverError.Code
		return strings.HasPrefix(code, "08") || strings.HasPrefix(code, "53") || strings.HasPrefix(code, "57")
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	return errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
}
