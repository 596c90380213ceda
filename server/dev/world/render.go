package world

import (
	"image"
	"image/color"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

// The lowest zoom at which each kind of feature is drawn.
const (
	minNetworkZoom = 8
	minReliefZoom  = 9
	minDetailZoom  = 10
	minParcelZoom  = 11
	minContourZoom = 12
	minVillageZoom = 12
	minStreetZoom  = 13
	minHouseZoom   = 14
)

const (
	contourIntervalM   = 5
	graticuleDegrees   = 1.0 / 12
	labelMarginPixels  = 70
	reliefExaggeration = 3
)

var (
	distantForestColour = color.RGBA{R: 211, G: 229, B: 200}
	shadowColour        = color.RGBA{R: 84, G: 92, B: 104}
	highlightColour     = color.RGBA{R: 255, G: 255, B: 250}
	contourColour       = color.RGBA{R: 178, G: 134, B: 88}
)

// Render draws the tile in this style.
func (s Style) Render(tile maptile.Tile) image.Image {
	c := newCanvas(newView(tile), s.ground)
	if tile.Z >= minParcelZoom {
		s.drawLandcover(c, tile.Z)
	} else {
		drawDistantForests(c)
	}
	if tile.Z < minNetworkZoom {
		return c.picture
	}

	settled := buildSettlements(c.area)
	var outlines []path
	for _, settlement := range settled.villages {
		outlines = append(outlines, settlement.getOutline())
	}
	c.fill(outlines, s.settlement)
	if s.hasRelief && tile.Z >= minReliefZoom {
		drawRelief(c, tile.Z >= minContourZoom)
	}
	s.drawWater(c)
	s.drawRoads(c, settled, tile.Z)
	if s.hasGraticule {
		s.drawGraticule(c, tile.Bound())
	}
	for _, settlement := range settled.villages {
		switch {
		case !c.area.contains(settlement.centre, labelMarginPixels*c.area.metresPerPixel):
		case settlement.isTown && tile.Z >= minDetailZoom && (tile.Z > minDetailZoom || settlement.site.column%2 == 0):
			c.drawLabel(settlement.getName(), settlement.centre, s.label, 12.5)
		case tile.Z >= minVillageZoom:
			c.drawLabel(settlement.getName(), settlement.centre, s.label, 10.5)
		}
	}
	return c.picture
}

func (s Style) drawLandcover(c canvas, zoom maptile.Zoom) {
	cover := buildLandcover(c.area)
	if zoom > minParcelZoom {
		for kind, parcels := range cover.fields {
			c.fill(parcels, s.fields[kind])
		}
	}
	c.fill(cover.forests, s.forest)
	if zoom >= minStreetZoom {
		c.stroke(cover.tracks, s.track, c.toWidth(3, 0.6))
	}
}

// drawDistantForests shades forest by its density, where single parcels would be under a pixel.
func drawDistantForests(c canvas) {
	area := c.getImageView()
	softness := area.metresPerPixel / 500
	for row := range c.picture.Rect.Dy() {
		for column := range c.picture.Rect.Dx() {
			c.blendPixel(column, row, distantForestColour, smoothStep(-softness, softness, getForestDensity(area.getPixelCentre(column, row))))
		}
	}
}

// drawRelief adds hillshade lit from the north-west, and contours.
func drawRelief(c canvas, hasContours bool) {
	area, size := c.getImageView(), c.picture.Rect.Dx()
	stride := size + 1
	elevationsM := make([]float64, stride*stride)
	for index := range elevationsM {
		elevationsM[index] = getElevationM(area.getPixelCentre(index%stride, index/stride))
	}
	for row := range size {
		for column := range size {
			index := row*stride + column
			riseEastM, riseSouthM := elevationsM[index+1]-elevationsM[index], elevationsM[index+stride]-elevationsM[index]
			light := reliefExaggeration * (riseEastM + riseSouthM) / area.metresPerPixel
			c.blendPixel(column, row, shadowColour, min(max(-light, 0), 0.3))
			c.blendPixel(column, row, highlightColour, min(max(1.5*light, 0), 0.5))
			if hasContours {
				// The half-interval offset keeps a contour off the flat ground at the launch site.
				offsetM := math.Abs(math.Remainder(elevationsM[index]+contourIntervalM/2.0, contourIntervalM))
				c.blendPixel(column, row, contourColour, 0.5*max(0, 1-offsetM/(1.2*math.Hypot(riseEastM, riseSouthM)+1e-9)))
			}
		}
	}
}

func (s Style) drawWater(c canvas) {
	rivers, lakes := buildRivers(c.area), buildLakes(c.area)
	riverWidth := c.toWidth(30, 0.8)
	for index, lake := range lakes {
		lakes[index] = append(lake, lake[0])
	}
	c.stroke(rivers, s.shore, riverWidth+1)
	c.stroke(lakes, s.shore, 1.2)
	c.stroke(rivers, s.water, riverWidth)
	c.fill(lakes, s.water)
}

func (s Style) drawRoads(c canvas, settled settlements, zoom maptile.Zoom) {
	var streets []path
	for _, settlement := range settled.villages {
		if zoom < minStreetZoom || !c.area.contains(settlement.centre, 1.5*settlement.radiusM) {
			continue
		}
		villageStreets := settlement.buildStreets()
		streets = append(streets, villageStreets...)
		if zoom >= minHouseZoom {
			c.fill(buildHouses(villageStreets, slices.Concat(villageStreets, settled.mainRoads, settled.minorRoads)), s.house)
		}
	}
	if zoom <= minDetailZoom {
		settled.minorRoads = nil
	}
	zoomStep := float64(zoom - minNetworkZoom)
	streetWidth, minorWidth, mainWidth := c.toWidth(7, 1), c.toWidth(10, 0.4*zoomStep), c.toWidth(14, 0.6+0.55*zoomStep)
	c.stroke(streets, s.minorCasing, streetWidth+0.9)
	c.stroke(settled.minorRoads, s.minorCasing, minorWidth+1.1)
	c.stroke(settled.mainRoads, s.mainCasing, mainWidth+1.2)
	c.stroke(streets, s.minorRoad, streetWidth)
	c.stroke(settled.minorRoads, s.minorRoad, minorWidth)
	c.stroke(settled.mainRoads, s.mainRoad, mainWidth)
}

func (s Style) drawGraticule(c canvas, bound orb.Bound) {
	var lines []path
	for index := math.Floor(bound.Left() / graticuleDegrees); index*graticuleDegrees <= bound.Right(); index++ {
		longitude := index * graticuleDegrees
		lines = append(lines, path{toPoint(orb.Point{longitude, bound.Bottom()}), toPoint(orb.Point{longitude, bound.Top()})})
	}
	for index := math.Floor(bound.Bottom() / graticuleDegrees); index*graticuleDegrees <= bound.Top(); index++ {
		latitude := index * graticuleDegrees
		lines = append(lines, path{toPoint(orb.Point{bound.Left(), latitude}), toPoint(orb.Point{bound.Right(), latitude})})
	}
	c.stroke(lines, s.label, 0.4)
}
