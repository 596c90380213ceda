package main

import (
	"context"
	"log/slog"

	"crownline/server/internal/app"
)

func runWorker(ctx context.Context, logger *slog.Logger, arguments []string) error {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	return runWithApp(ctx, logger, func(instance *app.App) error {
		logger.InfoContext(ctx, "worker started")
		return instance.Jobs.Run(ctx)
	})
}
