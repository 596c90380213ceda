package world

import (
	"image"
	"image/color"
	"sync"

	"github.com/fogleman/gg"
	"github.com/golang/freetype/truetype"
	"golang.org/x/image/font/gofont/gomedium"
)

// pixelRatio is the number of image pixels per tile pixel, which keeps the map sharp on phones.
const pixelRatio = 2

var loadFont = sync.OnceValue(func() *truetype.Font {
	font, err := truetype.Parse(gomedium.TTF)
	if err != nil {
		panic(err)
	}
	return font
})

// canvas draws one tile. Positions are in metres and widths in tile pixels.
type canvas struct {
	area    view
	picture *image.RGBA
	context *gg.Context
}

func newCanvas(area view, ground string) canvas {
	picture := image.NewRGBA(image.Rect(0, 0, tilePixels*pixelRatio, tilePixels*pixelRatio))
	context := gg.NewContextForRGBA(picture)
	context.SetHexColor(ground)
	context.Clear()
	return canvas{area: area, picture: picture, context: context}
}

func (c canvas) toImagePixel(position point) (x, y float64) {
	scale := pixelRatio / c.area.metresPerPixel
	return (position.x - c.area.northWest.x) * scale, (c.area.northWest.y - position.y) * scale
}

// toWidth converts a width on the ground to tile pixels, of which it returns at least minPixels.
func (c canvas) toWidth(widthM, minPixels float64) float64 {
	return max(widthM/c.area.metresPerPixel, minPixels)
}

func (c canvas) fill(rings []path, colour string) {
	for _, ring := range rings {
		c.trace(ring)
	}
	c.context.SetHexColor(colour)
	c.context.Fill()
}

func (c canvas) stroke(lines []path, colour string, widthPixels float64) {
	for _, line := range lines {
		c.trace(line)
	}
	c.context.SetHexColor(colour)
	c.context.SetLineWidth(widthPixels * pixelRatio)
	c.context.Stroke()
}

func (c canvas) trace(line path) {
	c.context.NewSubPath()
	for _, vertex := range line {
		c.context.LineTo(c.toImagePixel(vertex))
	}
}

// drawLabel centres text with a white halo on position.
func (c canvas) drawLabel(text string, position point, colour string, sizePixels float64) {
	x, y := c.toImagePixel(position)
	c.context.SetFontFace(truetype.NewFace(loadFont(), &truetype.Options{Size: sizePixels * pixelRatio, GlyphCacheEntries: 64, SubPixelsX: 1}))
	c.context.SetColor(color.NRGBA{R: 255, G: 255, B: 255, A: 190})
	for _, offset := range []point{{-2, -2}, {0, -3}, {2, -2}, {3, 0}, {2, 2}, {0, 3}, {-2, 2}, {-3, 0}} {
		c.context.DrawStringAnchored(text, x+offset.x, y+offset.y, 0.5, 0.35)
	}
	c.context.SetHexColor(colour)
	c.context.DrawStringAnchored(text, x, y, 0.5, 0.35)
}

// blendPixel mixes colour into one image pixel.
func (c canvas) blendPixel(column, row int, colour color.RGBA, opacity float64) {
	pixel := c.picture.Pix[c.picture.PixOffset(column, row):]
	for channel, value := range [3]uint8{colour.R, colour.G, colour.B} {
		pixel[channel] = uint8(interpolate(float64(pixel[channel]), float64(value), opacity) + 0.5)
	}
}

// getImageView returns the view whose pixels are the image's.
func (c canvas) getImageView() view {
	return view{northWest: c.area.northWest, metresPerPixel: c.area.metresPerPixel / pixelRatio}
}
