package exports

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"ambitus/server/internal/records"
)

// The columns are the properties of Intake and Song in openapi.yaml.
var (
	intakeColumns = []string{
		"id", "createdAt", "updatedAt", "tag", "a4Hz", "validSteps", "noiseFloorDb",
		"lowestMidi", "highestMidi", "rangeSemitones", "vowelMidi", "accuracyCents", "stabilityCents",
		"centroidHz", "timbreLabel", "vibratoRateHz", "vibratoExtentCents",
		"tessituraLowMidi", "tessituraHighMidi", "comfortableKey",
	}
	songColumns = []string{
		"id", "createdAt", "updatedAt", "title", "artist", "originalKey", "melodyLowMidi", "melodyHighMidi",
	}
)

const (
	// Excel reads a CSV file as UTF-8 only if it starts with the mark.
	byteOrderMark = "\ufeff"
	// Spreadsheets evaluate a cell that starts with one of these, or with its full-width form.
	formulaPrefixes = "=+-@＝＋－＠"
)

func encodeArchive(intakes, songs []records.Record) ([]byte, error) {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	if err := addCSVFile(archive, "intakes.csv", intakeColumns, intakes); err != nil {
		return nil, err
	}
	if err := addCSVFile(archive, "songs.csv", songColumns, songs); err != nil {
		return nil, err
	}
	if err := archive.Close(); err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

func addCSVFile(archive *zip.Writer, name string, columns []string, rows []records.Record) error {
	file, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: time.Now()})
	if err != nil {
		return err
	}
	if _, err := io.WriteString(file, byteOrderMark); err != nil {
		return err
	}
	lines := [][]string{columns}
	for _, row := range rows {
		var properties map[string]any
		if err := json.Unmarshal(row.Content, &properties); err != nil {
			return fmt.Errorf("decode record %s: %w", row.ID, err)
		}
		cells := make([]string, len(columns))
		for index, column := range columns {
			cells[index] = formatCell(properties[column])
		}
		lines = append(lines, cells)
	}
	return csv.NewWriter(file).WriteAll(lines)
}

// formatCell formats a decoded JSON value. Null becomes an empty cell.
func formatCell(value any) string {
	switch typed := value.(type) {
	case string:
		return escapeFormula(typed)
	case float64:
		return strconv.FormatFloat(typed, 'f', -1, 64)
	case []any:
		items := make([]string, len(typed))
		for index, item := range typed {
			items[index] = formatCell(item)
		}
		return strings.Join(items, " ")
	default:
		return ""
	}
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	firstCharacter, _ := utf8.DecodeRuneInString(strings.TrimLeftFunc(text, unicode.IsSpace))
	if strings.ContainsRune(formulaPrefixes, firstCharacter) {
		return "'" + text
	}
	return text
}
