package weather

import (
	"cmp"
	"context"
	"slices"
	"sync"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"crownline/server/api"
)

const (
	maxStationDistanceM = 100_000
	nearestStationCount = 5
	// maxQnhAge is the age up to which the app takes a report's QNH.
	maxQnhAge = 90 * time.Minute
)

func (s *Service) getAirportWeather(ctx context.Context, position orb.Point) (api.AirportWeather, error) {
	cell := roundToCell(position.Lat(), position.Lon(), airportCellDeg)
	var tafs rowSet[tafRow]
	var tafErr error
	var group sync.WaitGroup
	group.Go(func() { tafs, tafErr = fetchRows[tafRow](ctx, s, "taf", cell) })
	metars, err := fetchRows[metarRow](ctx, s, "metar", cell)
	group.Wait()
	if err != nil {
		return api.AirportWeather{}, err
	}
	if tafErr != nil {
		s.Logger.WarnContext(ctx, "TAFs unavailable", "error", tafErr)
	}
	return api.AirportWeather{
		FetchedAt:        metars.fetchedAt.UnixMilli(),
		Reports:          selectReports(metars.rows, position, s.Now()),
		Taf:              selectTaf(tafs.rows, position, s.Now()),
		IsTafUnavailable: tafErr != nil,
	}, nil
}

func (r stationRow) computeDistanceM(position orb.Point) float64 {
	return geo.DistanceHaversine(position, orb.Point{r.Longitude, r.Latitude})
}

// selectReports returns the latest report of the nearest stations. If none of them has a fresh
// QNH, the nearest report that has one follows.
func selectReports(rows []metarRow, position orb.Point, now time.Time) []api.AirportReport {
	rows = slices.DeleteFunc(rows, func(row metarRow) bool { return row.computeDistanceM(position) > maxStationDistanceM })
	slices.SortFunc(rows, func(first, second metarRow) int {
		return cmp.Or(
			cmp.Compare(first.computeDistanceM(position), second.computeDistanceM(position)),
			cmp.Compare(second.ObservedAtS, first.ObservedAtS),
		)
	})
	rows = slices.CompactFunc(rows, func(first, second metarRow) bool { return first.StationID == second.StationID })

	reports := []api.AirportReport{}
	hasQnh := false
	for index, row := range rows {
		report := row.toReport()
		isQnhFresh := report.QnhHpa != nil && now.Sub(time.UnixMilli(report.ObservedAt)) <= maxQnhAge
		if index < nearestStationCount || isQnhFresh && !hasQnh {
			reports = append(reports, report)
		}
		hasQnh = hasQnh || isQnhFresh
	}
	return reports
}

// selectTaf returns the latest unexpired TAF of the nearest station, or nil.
func selectTaf(rows []tafRow, position orb.Point, now time.Time) *api.AirportForecast {
	rows = slices.DeleteFunc(rows, func(row tafRow) bool {
		return row.computeDistanceM(position) > maxStationDistanceM || row.ValidToS <= now.Unix()
	})
	if len(rows) == 0 {
		return nil
	}
	row := slices.MinFunc(rows, func(first, second tafRow) int {
		return cmp.Or(
			cmp.Compare(first.computeDistanceM(position), second.computeDistanceM(position)),
			second.IssuedAt.Compare(first.IssuedAt),
		)
	})
	return &api.AirportForecast{
		StationID: row.StationID, Lat: row.Latitude, Lon: row.Longitude,
		IssuedAt: row.IssuedAt.UnixMilli(), ValidTo: row.ValidToS * 1000, RawText: row.RawText,
	}
}
