package weather

import (
	"slices"

	"crownline/server/api"
)

// model lists only the heights and levels that the provider stores. It would synthesize others
// by rescaling a neighbour, with the neighbour's direction.
type model struct {
	id          api.WeatherModel
	providerID  string
	heightsAglM []int
	levelsHpa   []int
}

var ukmoLevelsHpa = []int{1000, 975, 950, 925, 900, 850, 800, 750, 700, 600, 500}

// models is ordered by grid spacing, finest first.
var models = []model{
	{api.WeatherModelIconD2, "icon_d2", []int{10, 80, 120, 180}, []int{1000, 975, 950, 850, 700, 600, 500}},
	{api.WeatherModelArome, "meteofrance_arome_france", []int{10, 20, 50, 100, 150, 200}, []int{1000, 950, 925, 900, 850, 800, 750, 700, 600, 500}},
	{api.WeatherModelUkmoUk, "ukmo_uk_deterministic_2km", []int{10, 50, 100, 150, 200, 300, 400}, ukmoLevelsHpa},
	{api.WeatherModelIconEu, "icon_eu", []int{10, 80, 120, 180}, []int{1000, 950, 925, 900, 850, 800, 700, 600, 500}},
	{api.WeatherModelUkmoGlobal, "ukmo_global_deterministic_10km", []int{10}, ukmoLevelsHpa},
	{api.WeatherModelEcmwf, "ecmwf_ifs025", []int{10, 100}, []int{1000, 925, 850, 700, 600, 500}},
	{api.WeatherModelGfs, "gfs_global", []int{10, 80, 100}, []int{1000, 975, 950, 925, 900, 875, 850, 800, 750, 700, 600, 500}},
}

func findModel(id api.WeatherModel) (found model, isFound bool) {
	index := slices.IndexFunc(models, func(candidate model) bool { return candidate.id == id })
	if index < 0 {
		return model{}, false
	}
	return models[index], true
}

// orderModels returns all models, with the preferred one first.
func orderModels(preferredID *api.WeatherModel) []model {
	if preferredID == nil {
		return models
	}
	var preferred, others []model
	for _, candidate := range models {
		if candidate.id == *preferredID {
			preferred = append(preferred, candidate)
		} else {
			others = append(others, candidate)
		}
	}
	return append(preferred, others...)
}
