package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"crownline/server/internal/app"
	"crownline/server/internal/mail"
)

// runWithApp wires the production app from the environment, calls use, and closes the app.
func runWithApp(ctx context.Context, logger *slog.Logger, use func(instance *app.App) error) error {
	config, err := app.LoadConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailConfig, err := env.ParseAs[mail.Config]()
	if err != nil {
		return fmt.Errorf("load mail configuration: %w", err)
	}
	sender, err := mail.NewSMTPSender(mailConfig, nil)
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, config, app.Dependencies{Logger: logger, MailSender: sender, Now: time.Now})
	if err != nil {
		return err
	}
	return errors.Join(use(instance), instance.Close())
}
