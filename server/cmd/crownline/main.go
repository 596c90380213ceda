// Command crownline runs the Crownline server and its maintenance tasks. Settings come from
// environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
)

type command struct {
	name    string
	summary string
	run     func(ctx context.Context, logger *slog.Logger, arguments []string) error
}

var commands = []command{
	{"serve", "Serve the HTTP API", runServe},
	{"worker", "Run queued and periodic jobs", runWorker},
	{"migrate", "Apply pending database migrations", runMigrate},
	{"grant-entitlement", "Grant or revoke pro and the crew add-on", runGrantEntitlement},
	{"import-airspace", "Import an OpenAir file, or check it with --dry-run", runImportAirspace},
}

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "crownline:", err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	if len(arguments) == 0 {
		return errors.New("missing command\n\n" + formatUsage())
	}
	index := slices.IndexFunc(commands, func(candidate command) bool { return candidate.name == arguments[0] })
	if index < 0 {
		return fmt.Errorf("unknown command %q\n\n%s", arguments[0], formatUsage())
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return commands[index].run(ctx, slog.New(slog.NewJSONHandler(os.Stderr, nil)), arguments[1:])
}

func formatUsage() string {
	lines := []string{"Usage: crownline COMMAND", ""}
	for _, entry := range commands {
		lines = append(lines, fmt.Sprintf("  %-18s %s", entry.name, entry.summary))
	}
	return strings.Join(lines, "\n")
}

func rejectArguments(arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("unexpected argument %q; settings are environment variables", arguments[0])
	}
	return nil
}
