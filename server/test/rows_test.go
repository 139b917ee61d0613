package test

import (
	"maps"
	"time"

	"github.com/google/uuid"
)

const (
	intakes = "intakes"
	songs   = "songs"

	finalUpdatedAt = "9999-12-31T23:59:59.999Z"
)

// object is a JSON object. Its numbers are float64, so that it equals its decoded copy.
type object map[string]any

// formatTime returns the timestamp that is offsetMs after the creation of every test row.
func formatTime(offsetMs int) string {
	return time.Date(2026, time.May, 3, 9, 30, 0, 0, time.UTC).Add(time.Duration(offsetMs) * time.Millisecond).Format(time.RFC3339Nano)
}

func newIntake() object {
	return object{
		"id": uuid.NewString(), "createdAt": formatTime(0), "updatedAt": formatTime(0),
		"tag": "before practice", "a4Hz": 440.0,
		"validSteps":   []any{"silence", "vowel", "glideUp", "glideDown", "phrase"},
		"noiseFloorDb": -62.5, "lowestMidi": 45.123456789012, "highestMidi": 69.75, "rangeSemitones": 25.0,
		"vowelMidi": 57.02, "accuracyCents": 8.4, "stabilityCents": 11.2,
		"centroidHz": 1530.25, "timbreLabel": "balanced", "vibratoRateHz": 5.6, "vibratoExtentCents": 42.0,
		"tessituraLowMidi": 52.5, "tessituraHighMidi": 60.5, "comfortableKey": "Bb major",
	}
}

func newSong() object {
	return object{
		"id": uuid.NewString(), "createdAt": formatTime(0), "updatedAt": formatTime(0),
		"title": "Greensleeves", "artist": "Traditional", "originalKey": "F# minor",
		"melodyLowMidi": 60.0, "melodyHighMidi": 76.0,
	}
}

var rowBuilders = map[string]func() object{intakes: newIntake, songs: newSong}

func (o object) with(property string, value any) object {
	copied := maps.Clone(o)
	copied[property] = value
	return copied
}

func (o object) without(property string) object {
	copied := maps.Clone(o)
	delete(copied, property)
	return copied
}

func (o object) editAt(offsetMs int, tag string) object {
	return o.with("updatedAt", formatTime(offsetMs)).with("tag", tag)
}

func (o object) deleteAt(offsetMs int) object {
	return object{"id": o["id"], "createdAt": o["createdAt"], "updatedAt": formatTime(offsetMs), "syncState": "deleted"}
}

func (o object) toFinalTombstone() object {
	return o.deleteAt(0).with("updatedAt", finalUpdatedAt)
}
