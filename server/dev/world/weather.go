package world

import (
	"math"
	"time"
)

// QnhHpa is the pressure setting everywhere, as in the flight simulator.
const QnhHpa = 1013.25

// Weather is the state of the air over one position at one time. Around the present its wind is
// close to the flight simulator's. A front arrives a day and a half later.
type Weather struct {
	TemperatureC, DewPointC, VisibilityM      float64
	PrecipitationMm, CapeJPerKg, CloudPercent float64
	GustMps                                   float64

	// heating is 0 at night and 1 in the early afternoon.
	heating float64
	// front rises from 0 to 1 as the front arrives.
	front     float64
	leadHours float64
}

// GetWeather returns the weather at validAt, as it is expected at now.
func GetWeather(longitude float64, validAt, now time.Time) Weather {
	solarHour := math.Mod(float64(validAt.Unix())/3600+longitude/15, 24)
	leadHours := max(validAt.Sub(now).Hours(), 0)
	peakOffset := (solarHour - 13.5) / 3.2
	w := Weather{
		heating:   math.Exp(-peakOffset * peakOffset),
		front:     1 / (1 + math.Exp((36-leadHours)/4)),
		leadHours: leadHours,
	}
	w.TemperatureC = 12 + 5.5*math.Cos((solarHour-15.5)*math.Pi/12)*(1-0.6*w.front)
	spreadK := max(w.TemperatureC-5.5-4*w.front, 0.6)
	w.DewPointC = w.TemperatureC - spreadK
	w.VisibilityM = min(2500+3200*spreadK, 40_000)
	w.PrecipitationMm = max(1.6*(w.front-0.6), 0)
	w.CapeJPerKg = 380 * w.heating * w.heating * (1 + w.front)
	w.CloudPercent = min(10+30*w.heating+85*w.front, 100)
	_, surfaceSpeedMps := w.GetWind(10)
	w.GustMps = surfaceSpeedMps * (1.4 + 0.6*w.heating)
	return w
}

// GetWind returns the wind at heightAglM. Daytime mixing brings stronger wind to the surface.
func (w Weather) GetWind(heightAglM float64) (fromDeg, speedMps float64) {
	fraction := min(heightAglM/1500, 1)
	mixing := w.heating * (1 - fraction)
	fromDeg = 240 + 60*fraction + 10*mixing - 30*math.Sin(w.leadHours/9)*(1-0.5*fraction)
	speedMps = 2.5 + 6.5*fraction + 1.3*mixing + max(heightAglM-1500, 0)/600
	return fromDeg, speedMps * (1 + 0.9*w.front)
}
