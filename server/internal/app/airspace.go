package app

import (
	"context"
	"time"

	"crownline/server/internal/airspace"
	"crownline/server/internal/jobs"
)

const importCountryJob = "airspace:import-country"

func wireAirspace(a *App) error {
	if err := a.Config.Airspace.Validate(); err != nil {
		return err
	}
	importer := a.NewAirspaceImporter()
	if a.Config.Airspace.ExportURL != "" {
		// One job per country, so that a broken export delays and repeats no other.
		a.Jobs.Handle(importCountryJob, jobs.Background, importer.ImportCountry)
		a.Jobs.Schedule("airspace:import", 24*time.Hour, func(ctx context.Context) error {
			for _, country := range a.Config.Airspace.ListCountries() {
				if err := a.Jobs.Enqueue(ctx, importCountryJob, country); err != nil {
					return err
				}
			}
			return nil
		})
	}
	handler := &airspace.Handler{Store: importer.Store}
	handler.Register(a.router)
	return nil
}

// NewAirspaceImporter returns an importer of the configured openAIP exports.
func (a *App) NewAirspaceImporter() *airspace.Importer {
	return &airspace.Importer{Config: a.Config.Airspace, Store: &airspace.Store{DB: a.DB, Now: a.Now}, Upstream: a.Upstream}
}
