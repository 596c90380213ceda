// Command dev runs the server and its worker in one process, with a mailbox, test logins and
// simulated data providers. It is for development and end-to-end tests only.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"crownline/server/dev/providers"
	"crownline/server/internal/app"
	"crownline/server/internal/database"
	"crownline/server/internal/httpserver"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))

	providerHandler := providers.NewHandler()
	providerServer := httptest.NewServer(providerHandler)
	defer providerServer.Close()
	environment := buildEnvironment(providerServer.URL)
	config, err := app.LoadConfig(environment)
	if err != nil {
		return err
	}
	if err := checkRedis(ctx, config.RedisURL); err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, config.Database.URL); err != nil {
		return err
	}
	if err := database.Migrate(ctx, config.Database, logger); err != nil {
		return err
	}

	teamRooms, err := selectTeamRooms(environment["TEAM_ROOMS"])
	if err != nil {
		return err
	}

	mailbox := &mailbox{}
	instance, err := app.New(ctx, config, app.Dependencies{Logger: logger, MailSender: mailbox, Now: time.Now, TeamRooms: teamRooms})
	if err != nil {
		return err
	}
	address := net.JoinHostPort(environment["HOST"], environment["PORT"])
	return errors.Join(serve(ctx, address, instance, providerHandler, mailbox), instance.Close())
}

func serve(ctx context.Context, address string, instance *app.App, providerHandler http.Handler, mailbox *mailbox) error {
	if err := createTestLogins(ctx, instance); err != nil {
		return err
	}
	if err := importAirspaces(ctx, instance); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("cannot listen on %s; set PORT to a free port: %w", address, err)
	}
	fmt.Printf("Crownline dev server: http://%s\n", listener.Addr())
	fmt.Printf("Test logins: %s (pro), %s. Sign-in codes are printed here.\n", pilotEmail, crewEmail)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, listener, newHandler(instance, providerHandler, mailbox)) })
	group.Go(func() error { return instance.Jobs.Run(ctx) })
	return group.Wait()
}

// newHandler adds the /dev routes to the API.
func newHandler(instance *app.App, providerHandler http.Handler, mailbox *mailbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", instance.Handler())
	mux.Handle("POST /auth/code", mailbox.clearOnRequest(instance.Handler()))
	mux.HandleFunc("GET /dev/mailbox", mailbox.serveCode)
	mux.Handle("POST /dev/traffic", providerHandler)
	mux.Handle("DELETE /dev/traffic/{icao24}", providerHandler)
	mux.Handle("POST /dev/purchases", newPurchaseHandler(instance.Accounts))
	mux.Handle("POST /dev/accounts", newAccountHandler(instance))
	mux.Handle("POST /dev/teams/{code}/crew", newCrewHandler(instance))
	return mux
}
