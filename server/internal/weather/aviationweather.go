package weather

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"net/url"
	"time"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/upstream"
)

const (
	airportCellDeg = 0.5
	// maxRowCount is where the provider cuts a reply off, without saying so.
	maxRowCount = 400
	// denseAreaRadiusM replaces maxStationDistanceM where that would truncate the reply.
	denseAreaRadiusM = 30_000
	metresPerDegree  = 111_000
	mpsPerKnot       = 1852.0 / 3600
	minQnhHpa        = 860
	maxQnhHpa        = 1090
)

type stationRow struct {
	StationID string  `json:"icaoId"`
	Latitude  float64 `json:"lat"`
	Longitude float64 `json:"lon"`
}

// metarRow leaves out reportTime, which can be rounded into the future, and slp, which is not QNH.
type metarRow struct {
	stationRow
	Name        string   `json:"name"`
	ObservedAtS int64    `json:"obsTime"`
	QnhHpa      *float64 `json:"altim"`
	// WindDirection is a number of degrees, or "VRB".
	WindDirection any      `json:"wdir"`
	WindSpeedKt   *float64 `json:"wspd"`
	GustKt        *float64 `json:"wgst"`
	TemperatureC  *float64 `json:"temp"`
	DewPointC     *float64 `json:"dewp"`
	RawText       string   `json:"rawOb"`
}

type tafRow struct {
	stationRow
	IssuedAt time.Time `json:"issueTime"`
	ValidToS int64     `json:"validTimeTo"`
	RawText  string    `json:"rawTAF"`
}

func (r metarRow) toReport() api.AirportReport {
	report := api.AirportReport{
		StationID: r.StationID, Name: r.Name, Lat: r.Latitude, Lon: r.Longitude,
		ObservedAt:   r.ObservedAtS * 1000,
		WindSpeedMps: convertKnotsToMps(r.WindSpeedKt),
		GustMps:      convertKnotsToMps(r.GustKt),
		TemperatureC: r.TemperatureC,
		DewPointC:    r.DewPointC,
		RawText:      r.RawText,
	}
	if r.QnhHpa != nil && *r.QnhHpa >= minQnhHpa && *r.QnhHpa <= maxQnhHpa {
		report.QnhHpa = r.QnhHpa
	}
	// North is 360; 0 stands for calm.
	if fromDeg, isNumber := r.WindDirection.(float64); isNumber && fromDeg > 0 {
		report.WindFromDeg = &fromDeg
	}
	return report
}

func convertKnotsToMps(speedKt *float64) *float64 {
	if speedKt == nil {
		return nil
	}
	return new(math.Round(*speedKt*mpsPerKnot*100) / 100)
}

// listBoxes returns "south,west,north,east" boxes that cover radiusM around all of cell. There are
// two across the antimeridian.
func listBoxes(cell cell, radiusM float64) []string {
	latitudeMarginDeg := airportCellDeg/2 + radiusM/metresPerDegree
	south, north := max(cell.Latitude-latitudeMarginDeg, -90), min(cell.Latitude+latitudeMarginDeg, 90)
	longitudeScale := math.Cos(max(-south, north) * math.Pi / 180)
	longitudeMarginDeg := airportCellDeg/2 + radiusM/metresPerDegree/longitudeScale
	west, east := cell.Longitude-longitudeMarginDeg, cell.Longitude+longitudeMarginDeg

	formatBox := func(west, east float64) string { return fmt.Sprintf("%.3f,%.3f,%.3f,%.3f", south, west, north, east) }
	switch {
	case longitudeMarginDeg >= 180:
		return []string{formatBox(-180, 180)}
	case west < -180:
		return []string{formatBox(west+360, 180), formatBox(-180, east)}
	case east > 180:
		return []string{formatBox(west, 180), formatBox(-180, east-360)}
	default:
		return []string{formatBox(west, east)}
	}
}

func decodeRows[Row any](status int, body []byte) ([]Row, error) {
	if status == http.StatusNoContent {
		return nil, nil
	}
	if status != http.StatusOK {
		return nil, fmt.Errorf("status is %d", status)
	}
	var rows []Row
	if err := json.Unmarshal(body, &rows); err != nil {
		return nil, fmt.Errorf("decode reply: %w", err)
	}
	return rows, nil
}

// rowSet is the reply of one endpoint for an area.
type rowSet[Row any] struct {
	rows []Row
	// fetchedAt is that of the oldest part.
	fetchedAt   time.Time
	isTruncated bool
}

// fetchRows returns the rows of endpoint around cell. A truncated reply may lack the nearest
// station, so it is replaced by that for a smaller area.
func fetchRows[Row any](ctx context.Context, s *Service, endpoint string, cell cell) (rowSet[Row], error) {
	for _, radiusM := range []float64{maxStationDistanceM, denseAreaRadiusM} {
		set, err := fetchBoxes[Row](ctx, s, endpoint, listBoxes(cell, radiusM))
		if err != nil || !set.isTruncated {
			return set, err
		}
	}
	return rowSet[Row]{}, apierror.New(api.ErrorCodeProviderUnavailable, "the provider's %s reply is truncated at %d rows", endpoint, maxRowCount)
}

func fetchBoxes[Row any](ctx context.Context, s *Service, endpoint string, boxes []string) (set rowSet[Row], err error) {
	for _, box := range boxes {
		requestURL, err := buildURL(s.Config.AirportURL, endpoint, url.Values{"bbox": {box}, "format": {"json"}})
		if err != nil {
			return set, err
		}
		reply, err := s.Upstream.Fetch(ctx, s.Config.getAirportProvider(), upstream.Request{
			URL: requestURL,
			Decode: func(status int, body []byte) ([]byte, error) {
				rows, err := decodeRows[Row](status, body)
				if err != nil {
					return nil, err
				}
				return json.Marshal(rows)
			},
		})
		if err != nil {
			return set, err
		}
		var rows []Row
		if err := json.Unmarshal(reply.Body, &rows); err != nil {
			return set, fmt.Errorf("decode cached %s rows: %w", endpoint, err)
		}
		set.rows = append(set.rows, rows...)
		set.isTruncated = set.isTruncated || len(rows) >= maxRowCount
		if set.fetchedAt.IsZero() || reply.FetchedAt.Before(set.fetchedAt) {
			set.fetchedAt = reply.FetchedAt
		}
	}
	return set, nil
}
