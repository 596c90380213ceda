package main

import (
	"context"

	"crownline/server/internal/app"
)

// importAirspaces runs the daily import before the server listens, so the first request finds it.
func importAirspaces(ctx context.Context, instance *app.App) error {
	importer := instance.NewAirspaceImporter()
	for _, country := range instance.Config.Airspace.Countries {
		if err := importer.ImportCountry(ctx, country); err != nil {
			return err
		}
	}
	return nil
}
