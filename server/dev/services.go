package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
)

const (
	connectTimeout      = 5 * time.Second
	missingDatabaseCode = "3D000"
)

func checkRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return errors.New("set REDIS_URL to a URL such as redis://localhost:6379")
	}
	connection, err := (&net.Dialer{Timeout: connectTimeout}).DialContext(ctx, options.Network, options.Addr)
	if err != nil {
		return fmt.Errorf("cannot reach Redis at %s: start it, or set REDIS_URL", options.Addr)
	}
	return connection.Close()
}

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return errors.New("set DATABASE_URL to a URL such as postgres://localhost:5432/crownline_dev")
	}
	config.ConnectTimeout = connectTimeout

	err = executeStatement(ctx, config, "SELECT 1")
	if postgresErr, ok := errors.AsType[*pgconn.PgError](err); ok && postgresErr.Code == missingDatabaseCode {
		maintenance := config.Copy()
		maintenance.Database = "postgres"
		err = executeStatement(ctx, maintenance, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	}
	if err == nil {
		return nil
	}
	reason := "no connection"
	if postgresErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		reason = postgresErr.Message
	}
	return fmt.Errorf("cannot use PostgreSQL at %s:%d (%s): start it, or set DATABASE_URL", config.Host, config.Port, reason)
}

func executeStatement(ctx context.Context, config *pgx.ConnConfig, statement string) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
