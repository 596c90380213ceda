package airspace

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"crownline/server/api"
)

const (
	maxOpenAirBytes = 64 << 20
	// maxOpenAirVertexCount bounds memory, since one short circle record expands to 360 vertices.
	maxOpenAirVertexCount = 5_000_000
)

// lineEndings also turns the DOS end-of-file mark into an empty line.
var lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\x1a", "\n")

// OpenAirFile is the content of an OpenAir file.
type OpenAirFile struct {
	Airspaces []api.Airspace
	// Warnings name the lines with a value that was left out or changed.
	Warnings []string
}

type openAirParser struct {
	file        OpenAirFile
	block       *openAirBlock
	vertexCount int
}

// ParseOpenAir reads OpenAir version 1 or 2, in UTF-8, Windows-1252, or UTF-16 with a byte order
// mark. It returns every airspace or an error, which names the line at fault.
func ParseOpenAir(reader io.Reader) (OpenAirFile, error) {
	text, err := readText(reader)
	if err != nil {
		return OpenAirFile{}, err
	}
	var parser openAirParser
	lineNumber := 0
	for line := range strings.Lines(text) {
		lineNumber++
		if err := parser.parseLine(lineNumber, line); err != nil {
			return OpenAirFile{}, err
		}
	}
	if err := parser.finishBlock(); err != nil {
		return OpenAirFile{}, err
	}
	if len(parser.file.Airspaces) == 0 {
		return OpenAirFile{}, errors.New("file has no airspace; each one starts with an AC record")
	}
	return parser.file, nil
}

func readText(reader io.Reader) (string, error) {
	content, err := io.ReadAll(io.LimitReader(reader, maxOpenAirBytes+1))
	if err != nil {
		return "", fmt.Errorf("read file: %w", err)
	}
	if len(content) > maxOpenAirBytes {
		return "", fmt.Errorf("file exceeds %d MiB", maxOpenAirBytes>>20)
	}
	fallback := charmap.Windows1252.NewDecoder()
	if utf8.Valid(content) {
		fallback = unicode.UTF8.NewDecoder()
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(fallback), content)
	if err != nil {
		return "", fmt.Errorf("decode text: %w", err)
	}
	if bytes.IndexByte(decoded, 0) >= 0 {
		return "", errors.New("file has NUL bytes, so it is not text; unpack it, or save it as UTF-8")
	}
	// Files that were joined end to end have byte order marks in the middle.
	return lineEndings.Replace(strings.ReplaceAll(string(decoded), "\ufeff", "")), nil
}

func (p *openAirParser) parseLine(lineNumber int, line string) error {
	record, value := splitRecord(line)
	if record == "" {
		return nil
	}
	if record == "AC" {
		if err := p.finishBlock(); err != nil {
			return err
		}
		p.block = newOpenAirBlock(lineNumber)
	}
	if p.block == nil {
		return fmt.Errorf("line %d: %.40q comes before the first AC record; a comment starts with *", lineNumber, cleanText(line))
	}
	warning, err := p.block.applyRecord(record, value)
	if err != nil {
		return fmt.Errorf("line %d: %w", lineNumber, err)
	}
	if warning != "" {
		p.addWarning(lineNumber, warning)
	}
	if p.vertexCount+len(p.block.boundary.points) > maxOpenAirVertexCount {
		return fmt.Errorf("line %d: file exceeds %d vertices", lineNumber, maxOpenAirVertexCount)
	}
	return nil
}

func (p *openAirParser) addWarning(lineNumber int, warning string) {
	p.file.Warnings = append(p.file.Warnings, fmt.Sprintf("line %d: %s", lineNumber, warning))
}

// splitRecord drops the comment. In a name, an asterisk starts one only after a space.
func splitRecord(line string) (record, value string) {
	line = cleanText(line)
	commentStart := "*"
	if strings.HasPrefix(strings.ToUpper(line), "AN ") {
		commentStart = " *"
	}
	line, _, _ = strings.Cut(line, commentStart)
	record, value, _ = strings.Cut(strings.TrimSpace(line), " ")
	return strings.ToUpper(record), value
}

func (p *openAirParser) finishBlock() error {
	if p.block == nil || p.block.isStyleOnly() {
		return nil
	}
	if p.block.boundary.widenLine() {
		p.addWarning(p.block.lineNumber, fmt.Sprintf("airspace %q has two vertices and becomes a strip %d m wide", p.block.airspace.Name, stripWidthM))
	}
	airspace, err := p.block.toAirspace()
	if err != nil {
		return fmt.Errorf("line %d: airspace %q: %w", p.block.lineNumber, p.block.airspace.Name, err)
	}
	p.file.Airspaces = append(p.file.Airspaces, airspace)
	p.vertexCount += len(p.block.boundary.points)
	return nil
}
