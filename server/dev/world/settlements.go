package world

import (
	"iter"
	"math"
)

const (
	villageSpacingM  = 2400
	siteGridAngleRad = 0.42
	siteGridWarpM    = 1500
	// mainRoadInterval is the number of village rows or columns from one main road to the next.
	mainRoadInterval = 3
	roadSegmentCount = 32
	streetSpacingM   = 85
	plotWidthM       = 24
	setbackM         = 19
)

var (
	namePrefixes = []string{"Alten", "Birken", "Buch", "Eichen", "Erlen", "Falken", "Hasel", "Hohen", "Kirch", "Linden", "Mühl", "Neu", "Rosen", "Sonnen", "Stein", "Tann", "Wald", "Weiden", "Wies"}
	nameSuffixes = []string{"au", "bach", "berg", "brunn", "dorf", "feld", "hausen", "heim", "hofen", "moos", "ried", "stetten", "tal"}
)

type village struct {
	site    cell
	centre  point
	radiusM float64
	isTown  bool
}

// settlements holds the villages in a view and the roads between them.
type settlements struct {
	villages   []village
	mainRoads  []path
	minorRoads []path
}

// toSitePosition turns and bends the grid of village sites, so that it does not show as one.
func toSitePosition(gridPosition point) point {
	amplitudeM := siteGridWarpM * smoothStep(0, 3*villageSpacingM, gridPosition.distanceTo(point{}))
	return gridPosition.rotate(siteGridAngleRad).warp(amplitudeM, 7500, 88)
}

// iterateSites yields the village sites whose village, roads or lake may reach the view.
func iterateSites(area view) iter.Seq[cell] {
	halfWidthM := area.metresPerPixel * tilePixels / 2
	gridCentre := area.northWest.add(point{halfWidthM, -halfWidthM}).rotate(-siteGridAngleRad)
	gridArea := view{northWest: gridCentre.add(point{-halfWidthM, halfWidthM}), metresPerPixel: area.metresPerPixel}
	return gridArea.iterateCells(villageSpacingM, halfWidthM/2+1.5*siteGridWarpM+villageSpacingM)
}

// getJunction returns where a site's roads meet. The launch site lies midway between four junctions.
func getJunction(site cell) point {
	return toSitePosition(site.getCorner(villageSpacingM, 470, 80).add(point{villageSpacingM / 2, villageSpacingM / 2}))
}

func buildSettlements(area view) settlements {
	var result settlements
	for site := range iterateSites(area) {
		isOnMainRow, isOnMainColumn := site.row%mainRoadInterval == 0, (site.column+1)%mainRoadInterval == 0
		result.addRoad(site, cell{site.column + 1, site.row}, isOnMainRow, 82)
		result.addRoad(site, cell{site.column, site.row + 1}, isOnMainColumn, 83)

		candidate := village{site: site, centre: getJunction(site), radiusM: 170 + 190*site.getRandom(84), isTown: isOnMainRow && isOnMainColumn && site.getRandom(85) < 0.7}
		if candidate.isTown {
			candidate.radiusM += 300
		}
		if getDistanceToRiverM(candidate.centre) > 0.8*candidate.radiusM {
			result.villages = append(result.villages, candidate)
		}
	}
	return result
}

func (s *settlements) addRoad(from, to cell, isMain bool, seed int) {
	if !isMain && from.getRandom(seed) < 0.15 {
		return
	}
	start, end := getJunction(from), getJunction(to)
	road := make(path, roadSegmentCount+1)
	for index := range road {
		progress := float64(index) / roadSegmentCount
		road[index] = start.moveTowards(end, progress).warp(190*math.Sin(math.Pi*progress), 850, 86)
	}
	if isMain {
		s.mainRoads = append(s.mainRoads, road)
	} else {
		s.minorRoads = append(s.minorRoads, road)
	}
}

func (v village) getName() string {
	return namePrefixes[int(v.site.getRandom(90)*float64(len(namePrefixes)))] + nameSuffixes[int(v.site.getRandom(91)*float64(len(nameSuffixes)))]
}

func (v village) getOutline() path {
	return buildBlob(v.centre, v.radiusM, 18)
}

// buildStreets returns the edges of a bent grid that lie inside the village.
func (v village) buildStreets() []path {
	outline := v.getOutline()
	locate := func(node cell) point {
		return v.centre.add(node.getCorner(streetSpacingM, 7, 92).rotate(math.Pi*v.site.getRandom(94))).warp(45, 260, 95)
	}
	reach := int(1.35 * v.radiusM / streetSpacingM)
	var streets []path
	for row := -reach; row <= reach; row++ {
		for column := -reach; column <= reach; column++ {
			start := locate(cell{column, row})
			for direction, neighbour := range []cell{{column + 1, row}, {column, row + 1}} {
				end := locate(neighbour)
				isOmitted := cell{column + v.site.column, row + v.site.row}.getRandom(97+direction) < 0.08+0.4*float64(direction)
				if !isOmitted && outline.encloses(start) && outline.encloses(end) {
					streets = append(streets, path{start, end})
				}
			}
		}
	}
	return streets
}

// buildHouses lines both sides of the streets with houses that keep clear of roads and each other.
func buildHouses(streets, roads []path) []path {
	var houses []path
	occupied := map[cell]bool{}
	for _, street := range streets {
		start, end := street[0], street[1]
		angleRad := math.Atan2(end.y-start.y, end.x-start.x)
		for alongM := 18.0; alongM < start.distanceTo(end)-10; alongM += plotWidthM {
			for _, sideM := range []float64{-setbackM, setbackM} {
				centre := start.add(point{alongM, sideM}.rotate(angleRad))
				plot := cell{int(math.Floor(centre.x / 8)), int(math.Floor(centre.y / 8))}
				if plot.getRandom(100) < 0.12 || occupied[plot] || isNearAny(roads, 16, centre) || getDistanceToRiverM(centre) < 70 {
					continue
				}
				for offset := range 25 {
					occupied[cell{plot.column + offset%5 - 2, plot.row + offset/5 - 2}] = true
				}
				halfWidthM, halfDepthM := 6+3.5*plot.getRandom(101), 4.5+3*plot.getRandom(102)
				house := path{{-halfWidthM, -halfDepthM}, {halfWidthM, -halfDepthM}, {halfWidthM, halfDepthM}, {-halfWidthM, halfDepthM}}
				for index, corner := range house {
					house[index] = centre.add(corner.rotate(angleRad))
				}
				houses = append(houses, house)
			}
		}
	}
	return houses
}

func isNearAny(paths []path, distanceM float64, position point) bool {
	for _, candidate := range paths {
		if candidate.isWithin(distanceM, position) {
			return true
		}
	}
	return false
}
