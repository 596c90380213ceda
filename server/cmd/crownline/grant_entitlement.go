package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"

	"crownline/server/internal/account"
	"crownline/server/internal/database"
)

func runGrantEntitlement(ctx context.Context, logger *slog.Logger, arguments []string) (err error) {
	email, grant, err := parseGrant(arguments)
	if err != nil {
		return err
	}
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return fmt.Errorf("load configuration: %w", err)
	}
	db, err := database.Open(ctx, config, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()

	accounts := account.NewStore(db)
	target, err := accounts.GetByEmail(ctx, email)
	if err != nil {
		return fmt.Errorf("find %s: %w", email, err)
	}
	granted, err := accounts.Update(ctx, target.ID, grant.Apply)
	if err != nil {
		return err
	}
	fmt.Printf("%s: entitlement %s, %d add-on slots\n", email, granted.GetEntitlement(time.Now()), granted.CrewAddonSlots)
	return nil
}

// parseGrant reads "[--pro[=false]] [--crew-addon[=false]] EMAIL".
func parseGrant(arguments []string) (email string, grant account.Grant, err error) {
	flags := flag.NewFlagSet("grant-entitlement", flag.ContinueOnError)
	isPro := flags.Bool("pro", false, "grant pro; --pro=false revokes it")
	hasCrewAddon := flags.Bool("crew-addon", false, "grant the crew add-on; --crew-addon=false revokes it")
	if err := flags.Parse(arguments); err != nil {
		return "", grant, err
	}
	if flags.NFlag() == 0 || flags.NArg() != 1 {
		return "", grant, errors.New("usage: crownline grant-entitlement [--pro[=false]] [--crew-addon[=false]] EMAIL")
	}
	flags.Visit(func(given *flag.Flag) {
		if given.Name == "pro" {
			grant.IsPro = isPro
		} else {
			grant.HasCrewAddon = hasCrewAddon
		}
	})
	email, err = account.NormalizeEmail(flags.Arg(0))
	return email, grant, err
}
