package main

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"crownline/server/internal/database"
)

func runMigrate(ctx context.Context, logger *slog.Logger, arguments []string) error {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return fmt.Errorf("load configuration: %w", err)
	}
	return database.Migrate(ctx, config, logger)
}
