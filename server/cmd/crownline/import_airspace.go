package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"crownline/server/api"
	"crownline/server/internal/airspace"
	"crownline/server/internal/database"
)

const importAirspaceUsage = "usage: crownline import-airspace [--dry-run] [--source NAME] [--attribution TEXT] FILE"

type importOptions struct {
	path        string
	sourceName  string
	attribution string
	isDryRun    bool
}

func runImportAirspace(ctx context.Context, logger *slog.Logger, arguments []string) error {
	return importAirspace(ctx, logger, arguments, os.Stdout, os.Stderr)
}

func importAirspace(ctx context.Context, logger *slog.Logger, arguments []string, output, warningOutput io.Writer) error {
	options, err := parseImportOptions(arguments)
	if err != nil {
		return fmt.Errorf("%w\n%s", err, importAirspaceUsage)
	}
	file, err := readOpenAirFile(options.path)
	if err != nil {
		return err
	}
	for _, warning := range file.Warnings {
		fmt.Fprintln(warningOutput, "warning:", warning)
	}
	if options.isDryRun {
		for _, entry := range file.Airspaces {
			fmt.Fprintln(output, formatAirspace(entry))
		}
	} else if err := storeAirspaces(ctx, logger, options, file.Airspaces); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%d airspaces\n", len(file.Airspaces))
	return err
}

// parseImportOptions accepts flags before and after the file.
func parseImportOptions(arguments []string) (options importOptions, err error) {
	flags := flag.NewFlagSet("import-airspace", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.BoolVar(&options.isDryRun, "dry-run", false, "list the airspaces without storing them")
	flags.StringVar(&options.sourceName, "source", "", "the earlier import to replace; the file's name by default")
	flags.StringVar(&options.attribution, "attribution", "", "the credit that the app shows")
	if err := flags.Parse(arguments); err != nil {
		return importOptions{}, err
	}
	if options.path = flags.Arg(0); options.path == "" {
		return importOptions{}, errors.New("missing FILE")
	}
	if err := flags.Parse(flags.Args()[1:]); err != nil {
		return importOptions{}, err
	}
	if flags.NArg() > 0 {
		return importOptions{}, fmt.Errorf("unexpected argument %q; import one file at a time", flags.Arg(0))
	}
	if options.sourceName == "" {
		options.sourceName = filepath.Base(options.path)
	}
	return options, nil
}

func readOpenAirFile(path string) (airspace.OpenAirFile, error) {
	reader, err := os.Open(path)
	if err != nil {
		return airspace.OpenAirFile{}, err
	}
	defer reader.Close()
	file, err := airspace.ParseOpenAir(reader)
	if err != nil {
		return airspace.OpenAirFile{}, fmt.Errorf("%s: %w", path, err)
	}
	return file, nil
}

func formatAirspace(entry api.Airspace) string {
	fields := []string{entry.ID, entry.Name, string(entry.Class), string(entry.Type), airspace.FormatLimit(entry.Lower), airspace.FormatLimit(entry.Upper)}
	for _, frequency := range entry.Frequencies {
		fields = append(fields, frequency.Mhz)
	}
	return strings.Join(fields, "\t")
}

func storeAirspaces(ctx context.Context, logger *slog.Logger, options importOptions, airspaces []api.Airspace) error {
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return fmt.Errorf("load configuration: %w", err)
	}
	db, err := database.Open(ctx, config, logger)
	if err != nil {
		return err
	}
	store := airspace.Store{DB: db, Now: time.Now}
	return errors.Join(store.Replace(ctx, "openair:"+options.sourceName, options.attribution, airspaces), database.Close(db))
}
