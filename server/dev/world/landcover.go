package world

import "math"

const (
	blockSizeM     = 430
	fieldKindCount = 5
	// clearingRadiusM keeps the launch site free of forest.
	clearingRadiusM = 700

	riverSpacingM = 15000
	riverOffsetM  = 1500
	riverSwingM   = 1500
)

// landcover holds the parcels in a view, and the farm tracks between them.
type landcover struct {
	fields  [fieldKindCount][]path
	forests []path
	tracks  []path
}

// getForestDensity is positive where there is forest.
func getForestDensity(p point) float64 {
	density := 0.15*getNoise(p, 21000, 20) + 0.7*getNoise(p, 1300, 21) + 0.3*getNoise(p, 520, 22) - 0.16
	return density - (1 - smoothStep(clearingRadiusM/2, clearingRadiusM, p.distanceTo(point{})))
}

func getBlockCorner(block cell) point {
	return block.getCorner(blockSizeM, 85, 30).warp(520, 2300, 32)
}

func buildLandcover(area view) landcover {
	var cover landcover
	for block := range area.iterateCells(blockSizeM, 2*blockSizeM) {
		corners := [4]point{
			getBlockCorner(block),
			getBlockCorner(cell{block.column + 1, block.row}),
			getBlockCorner(cell{block.column + 1, block.row + 1}),
			getBlockCorner(cell{block.column, block.row + 1}),
		}
		if block.getRandom(34) < 0.5 {
			cover.tracks = append(cover.tracks, path{corners[0], corners[1]})
		}
		if block.getRandom(35) < 0.5 {
			cover.tracks = append(cover.tracks, path{corners[0], corners[3]})
		}
		if block.getRandom(36) < 0.5 {
			corners = [4]point{corners[1], corners[2], corners[3], corners[0]}
		}
		cover.addParcels(block, corners)
	}
	return cover
}

// addParcels divides a block into strips, and each strip in two.
func (l *landcover) addParcels(block cell, corners [4]point) {
	locate := func(across, along float64) point {
		return corners[0].moveTowards(corners[1], across).moveTowards(corners[3].moveTowards(corners[2], across), along)
	}
	stripCount := 2 + int(3*block.getRandom(37))
	for strip := range stripCount {
		left, right := float64(strip)/float64(stripCount), float64(strip+1)/float64(stripCount)
		cuts := [3]float64{0, 0.3 + 0.4*block.getRandom(40+strip), 1}
		for half := range 2 {
			parcel := path{locate(left, cuts[half]), locate(right, cuts[half]), locate(right, cuts[half+1]), locate(left, cuts[half+1])}
			if getForestDensity(parcel[0].moveTowards(parcel[2], 0.5)) > 0 {
				l.forests = append(l.forests, parcel)
				continue
			}
			kind := int(fieldKindCount * block.getRandom(50+2*strip+half))
			l.fields[kind] = append(l.fields[kind], parcel)
		}
	}
}

// getRiverPoint returns the course of a river, which flows north, at the given northing.
func getRiverPoint(riverIndex int, y float64) point {
	axis := point{riverOffsetM + float64(riverIndex)*riverSpacingM, y}
	meanderM := 130 * math.Sin(y/190+3*getNoise(axis, 1300, 60))
	return axis.add(point{800*getNoise(axis, 3800, 61) + meanderM, 0}).warp(110, 420, 62)
}

func getDistanceToRiverM(p point) float64 {
	return getRiverPoint(int(math.Round((p.x-riverOffsetM)/riverSpacingM)), p.y).distanceTo(p)
}

func buildRivers(area view) []path {
	stepM := max(12, 2*area.metresPerPixel)
	southWest, northEast := area.getBounds(riverSwingM)
	var rivers []path
	for index := int(math.Ceil((southWest.x - riverOffsetM) / riverSpacingM)); riverOffsetM+float64(index)*riverSpacingM < northEast.x; index++ {
		var river path
		for y := math.Floor(southWest.y/stepM) * stepM; y < northEast.y; y += stepM {
			river = append(river, getRiverPoint(index, y))
		}
		rivers = append(rivers, river)
	}
	return rivers
}

// buildLakes puts lakes midway between villages, where no road runs.
func buildLakes(area view) []path {
	var lakes []path
	for site := range iterateSites(area) {
		if site.getRandom(70) < 0.2 && site != (cell{}) {
			centre := toSitePosition(site.getCorner(villageSpacingM, 60, 71))
			shore := buildBlob(point{}, 150+230*site.getRandom(73), 96)
			for index, offset := range shore {
				shore[index] = centre.add(point{1.4 * offset.x, 0.7 * offset.y}.rotate(math.Pi*site.getRandom(74))).warp(70, 330, 75)
			}
			lakes = append(lakes, shore)
		}
	}
	return lakes
}
