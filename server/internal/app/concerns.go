package app

// concerns lists each concern's wiring function, which lives in a file of the concern's name. A
// function may use what the ones before it have set on the App.
var concerns = []func(*App) error{
	wireHealth,
	wireLegal,
	wireAccount,
	wireAuth,
	wireFiles,
	wireRecords,
	wireTiles,
	wireWeather,
	wireAirspace,
	wireObstacle,
	wireTraffic,
	wireTeam,
}
