package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"crownline/server/internal/app"
	"crownline/server/internal/httpserver"
)

func runServe(ctx context.Context, logger *slog.Logger, arguments []string) error {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	return runWithApp(ctx, logger, func(instance *app.App) error {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", instance.Config.HTTP.ListenAddress)
		if err != nil {
			return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
		}
		logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
		return httpserver.Serve(ctx, listener, instance.Handler())
	})
}
