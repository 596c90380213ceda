package providers

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"

	"crownline/server/dev/world"
)

const forecastHourCount = 72

// simulatedModel differs from the simulated world by a bias of its own.
type simulatedModel struct {
	area             orb.Bound
	horizonHours     int
	directionBiasDeg float64
	speedFactor      float64
	hasVisibility    bool
}

func createArea(west, south, east, north float64) orb.Bound {
	return orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}
}

var globalArea = createArea(-180, -90, 180, 90)

var simulatedModels = map[string]simulatedModel{
	"icon_d2":                        {createArea(-3.9, 43.2, 20.3, 58.1), 48, 2, 1.02, false},
	"meteofrance_arome_france":       {createArea(-12, 37.5, 16, 55.4), 48, -7, 0.93, false},
	"ukmo_uk_deterministic_2km":      {createArea(-12, 48, 3, 61), 48, -3, 1.05, true},
	"icon_eu":                        {createArea(-23.5, 29.5, 62.5, 70.5), 120, 6, 1.08, false},
	"ukmo_global_deterministic_10km": {globalArea, 168, -13, 1.12, true},
	"ecmwf_ifs025":                   {globalArea, 360, 11, 0.88, false},
	"gfs_global":                     {globalArea, 384, 17, 1.18, true},
}

func getForecastEnvironment(baseURL string) map[string]string {
	return map[string]string{"WEATHER_FORECAST_URL": baseURL + "/open-meteo/v1/forecast", "WEATHER_FORECAST_RATE_LIMIT": "10000/1s"}
}

// registerForecast simulates Open-Meteo, for one model, in m/s and Unix time.
func registerForecast(mux *http.ServeMux) {
	mux.HandleFunc("GET /open-meteo/v1/forecast", func(w http.ResponseWriter, r *http.Request) {
		query := r.URL.Query()
		latitude, _ := strconv.ParseFloat(query.Get("latitude"), 64)
		longitude, _ := strconv.ParseFloat(query.Get("longitude"), 64)
		model, isKnown := simulatedModels[query.Get("models")]
		w.Header().Set("Content-Type", "application/json")
		if !isKnown || !model.area.Contains(orb.Point{longitude, latitude}) {
			w.WriteHeader(http.StatusBadRequest)
			_, _ = w.Write([]byte(`{"error":true,"reason":"No data is available for this location"}`))
			return
		}
		_ = json.NewEncoder(w).Encode(model.createReply(latitude, longitude, strings.Split(query.Get("hourly"), ",")))
	})
}

func (m simulatedModel) createReply(latitude, longitude float64, variables []string) map[string]any {
	now := time.Now().UTC()
	elevationM := math.Round(world.GetElevationM(latitude, longitude))
	hourly := map[string][]any{}
	units := map[string]string{"time": "unixtime"}
	for hour := range forecastHourCount {
		validAt := now.Truncate(24 * time.Hour).Add(time.Duration(hour) * time.Hour)
		weather := world.GetWeather(longitude, validAt, now)
		hourly["time"] = append(hourly["time"], validAt.Unix())
		for _, variable := range variables {
			value, unit := m.computeVariable(variable, weather, elevationM)
			units[variable] = unit
			if unit == "undefined" || validAt.Sub(now).Hours() > float64(m.horizonHours) {
				hourly[variable] = append(hourly[variable], nil)
			} else {
				hourly[variable] = append(hourly[variable], math.Round(value*10)/10)
			}
		}
	}
	return map[string]any{
		"latitude": latitude, "longitude": longitude, "elevation": elevationM,
		"utc_offset_seconds": 0, "timezone": "GMT", "hourly_units": units, "hourly": hourly,
	}
}

func (m simulatedModel) computeVariable(variable string, weather world.Weather, elevationM float64) (value float64, unit string) {
	switch variable {
	case "wind_gusts_10m":
		return weather.GustMps * m.speedFactor, "m/s"
	case "temperature_2m":
		return weather.TemperatureC, "°C"
	case "dew_point_2m":
		return weather.DewPointC, "°C"
	case "surface_pressure":
		return world.QnhHpa * math.Pow(1-elevationM/44330, 1/0.1903), "hPa"
	case "precipitation":
		return weather.PrecipitationMm, "mm"
	case "cape":
		return math.Round(weather.CapeJPerKg/10) * 10, "J/kg"
	case "cloud_cover":
		return math.Round(weather.CloudPercent), "%"
	case "visibility":
		if m.hasVisibility {
			return math.Round(weather.VisibilityM/20) * 20, "m"
		}
		return 0, "undefined"
	default:
		return m.computeLevelVariable(variable, weather, elevationM)
	}
}

// computeLevelVariable also gives values for levels below the ground, as the real service does.
func (m simulatedModel) computeLevelVariable(variable string, weather world.Weather, elevationM float64) (value float64, unit string) {
	separatorIndex := strings.LastIndex(variable, "_")
	var level int
	var levelUnit string
	if _, err := fmt.Sscanf(variable[separatorIndex+1:], "%d%s", &level, &levelUnit); err != nil || separatorIndex < 0 {
		return 0, "undefined"
	}
	altitudeMslM := elevationM + float64(level)
	if levelUnit == "hPa" {
		altitudeMslM = 44330 * (1 - math.Pow(float64(level)/world.QnhHpa, 0.1903))
	}
	fromDeg, speedMps := weather.GetWind(max(altitudeMslM-elevationM, 0))
	switch variable[:separatorIndex] {
	case "geopotential_height":
		return math.Round(altitudeMslM), "m"
	case "wind_speed":
		return speedMps * m.speedFactor, "m/s"
	case "wind_direction":
		return math.Round(fromDeg + m.directionBiasDeg), "°"
	default:
		return 0, "undefined"
	}
}
