package weather

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"crownline/server/api"
)

// The constants of the standard atmosphere, as the app's altimeter uses them.
const (
	atmosphereHeightM  = 44330
	atmosphereExponent = 0.1903
)

var surfaceVariables = []string{
	"wind_gusts_10m", "temperature_2m", "dew_point_2m", "surface_pressure",
	"visibility", "precipitation", "cape", "cloud_cover",
}

// openMeteoReply holds pointers, because a null must not become calm wind.
type openMeteoReply struct {
	ElevationM *float64              `json:"elevation"`
	Units      map[string]string     `json:"hourly_units"`
	Hourly     map[string][]*float64 `json:"hourly"`
}

// buildForecastQuery asks for one model, since the keys of a reply to several depend on coverage.
func buildForecastQuery(model model, cell cell) url.Values {
	variables := slices.Clone(surfaceVariables)
	for _, heightM := range model.heightsAglM {
		variables = append(variables, fmt.Sprintf("wind_speed_%dm,wind_direction_%[1]dm", heightM))
	}
	for _, levelHpa := range model.levelsHpa {
		variables = append(variables, fmt.Sprintf("wind_speed_%dhPa,wind_direction_%[1]dhPa,geopotential_height_%[1]dhPa", levelHpa))
	}
	return url.Values{
		"latitude":  {fmt.Sprintf("%.2f", cell.Latitude)},
		"longitude": {fmt.Sprintf("%.2f", cell.Longitude)},
		// Selects the height of the model's own ground, to which its wind heights refer.
		"elevation":       {"nan"},
		"models":          {model.providerID},
		"hourly":          {strings.Join(variables, ",")},
		"wind_speed_unit": {"ms"},
		"timeformat":      {"unixtime"},
		"forecast_days":   {"3"},
	}
}

// decodeForecast returns a forecast without a fetch time, or isCovered false outside the model's area.
func decodeForecast(model model, status int, body []byte) (forecast api.WeatherForecast, isCovered bool, err error) {
	if isOutsideModelArea(status, body) {
		return forecast, false, nil
	}
	if status != http.StatusOK {
		return forecast, false, fmt.Errorf("model %s: status is %d", model.id, status)
	}
	var reply openMeteoReply
	if err := json.Unmarshal(body, &reply); err != nil {
		return forecast, false, fmt.Errorf("model %s: decode reply: %w", model.id, err)
	}
	if err := reply.validate(); err != nil {
		return forecast, false, fmt.Errorf("model %s: %w", model.id, err)
	}

	forecast = api.WeatherForecast{Model: model.id, GroundElevationM: *reply.ElevationM}
	for index, timeS := range reply.Hourly["time"] {
		// Hours past the model's horizon are present, with nulls.
		if wind := reply.listWindLayers(model, index); timeS != nil && len(wind) > 0 {
			forecast.Hours = append(forecast.Hours, reply.createHour(index, int64(*timeS)*1000, wind))
		}
	}
	if len(forecast.Hours) == 0 {
		return forecast, false, fmt.Errorf("model %s: no hour has wind", model.id)
	}
	return forecast, true, nil
}

// isOutsideModelArea recognises both forms of that answer. The second is not valid JSON.
func isOutsideModelArea(status int, body []byte) bool {
	return status == http.StatusBadRequest && bytes.Contains(body, []byte("No data is available for this location")) ||
		status == http.StatusOK && bytes.Contains(body, []byte(`"latitude":nan`))
}

func (r openMeteoReply) validate() error {
	if r.ElevationM == nil {
		return errors.New("elevation is missing")
	}
	for name, unit := range r.Units {
		isSpeed := strings.HasPrefix(name, "wind_speed_") || strings.HasPrefix(name, "wind_gusts_")
		if isSpeed && unit != "m/s" && unit != "undefined" {
			return fmt.Errorf("unit of %s is %q, expected m/s", name, unit)
		}
	}
	return nil
}

func (r openMeteoReply) getValue(variable string, index int) *float64 {
	if values := r.Hourly[variable]; index < len(values) {
		return values[index]
	}
	return nil
}

func (r openMeteoReply) createHour(index int, validAtMs int64, wind [][]float64) api.WeatherHour {
	hour := api.WeatherHour{
		ValidAt:           validAtMs,
		Wind:              wind,
		GustMps:           r.getValue("wind_gusts_10m", index),
		TemperatureC:      r.getValue("temperature_2m", index),
		DewPointC:         r.getValue("dew_point_2m", index),
		VisibilityM:       r.getValue("visibility", index),
		PrecipitationMm:   r.getValue("precipitation", index),
		CapeJPerKg:        r.getValue("cape", index),
		CloudCoverPercent: r.getValue("cloud_cover", index),
	}
	// pressure_msl is reduced with the actual temperature, and is several hPa off QNH on high ground.
	if pressureHpa := r.getValue("surface_pressure", index); pressureHpa != nil {
		qnhHpa := *pressureHpa / math.Pow(1-*r.ElevationM/atmosphereHeightM, 1/atmosphereExponent)
		hour.QnhHpa = new(roundToTenth(qnhHpa))
	}
	return hour
}

// listWindLayers returns [altitude MSL, direction, speed] for each layer, lowest first.
func (r openMeteoReply) listWindLayers(model model, index int) [][]float64 {
	var layers [][]float64
	addLayer := func(suffix string, altitudeMslM float64) {
		fromDeg, speedMps := r.getValue("wind_direction_"+suffix, index), r.getValue("wind_speed_"+suffix, index)
		if fromDeg != nil && speedMps != nil {
			layers = append(layers, []float64{math.Round(altitudeMslM), *fromDeg, roundToTenth(*speedMps)})
		}
	}
	for _, heightM := range model.heightsAglM {
		addLayer(fmt.Sprintf("%dm", heightM), *r.ElevationM+float64(heightM))
	}
	for _, levelHpa := range model.levelsHpa {
		suffix := fmt.Sprintf("%dhPa", levelHpa)
		// A level below the ground carries plausible numbers too.
		if altitudeMslM := r.getValue("geopotential_height_"+suffix, index); altitudeMslM != nil && *altitudeMslM > *r.ElevationM {
			addLayer(suffix, *altitudeMslM)
		}
	}
	slices.SortStableFunc(layers, func(first, second []float64) int { return cmp.Compare(first[0], second[0]) })
	return layers
}

func roundToTenth(value float64) float64 {
	return math.Round(value*10) / 10
}
