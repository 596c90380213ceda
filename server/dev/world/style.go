package world

// Style holds the colours of one raster layer, as hexadecimal RGB.
type Style struct {
	ground       string
	fields       [fieldKindCount]string
	forest       string
	water        string
	shore        string
	settlement   string
	house        string
	track        string
	minorRoad    string
	minorCasing  string
	mainRoad     string
	mainCasing   string
	label        string
	hasRelief    bool
	hasGraticule bool
}

// The styles of the three raster layers.
var (
	Street = Style{
		ground: "#f0f2e7",
		fields: [fieldKindCount]string{"#f2f2e8", "#ebf1e0", "#f4f1e3", "#e6eedb", "#eff2e5"},
		forest: "#cfe3c4", water: "#b3d7ec", shore: "#a0c9e2",
		settlement: "#ebe7e2", house: "#d5cec6", track: "#dad8c9",
		minorRoad: "#ffffff", minorCasing: "#d3d0c8", mainRoad: "#fdeeba", mainCasing: "#e2c98a",
		label: "#565c63",
	}
	Topographic = Style{
		ground: "#f5f3e6",
		fields: [fieldKindCount]string{"#f6f4e8", "#f1f3e2", "#f7f3e4", "#eef1df", "#f4f4e6"},
		forest: "#c6dfb3", water: "#aad4ee", shore: "#78b1d8",
		settlement: "#eee7df", house: "#a59d95", track: "#bdb4a0",
		minorRoad: "#ffffff", minorCasing: "#aaa498", mainRoad: "#fadf9a", mainCasing: "#c49f58",
		label: "#45484c", hasRelief: true,
	}
	Chart = Style{
		ground: "#faf6e6",
		fields: [fieldKindCount]string{"#faf6e6", "#faf6e6", "#faf6e6", "#faf6e6", "#faf6e6"},
		forest: "#dfebcb", water: "#b4dcf3", shore: "#5fa5d3",
		settlement: "#f9e58f", house: "#dcc56c", track: "#ece6d0",
		minorRoad: "#d5cfc2", minorCasing: "#d5cfc2", mainRoad: "#dfa08f", mainCasing: "#dfa08f",
		label: "#33373c", hasGraticule: true,
	}
)
