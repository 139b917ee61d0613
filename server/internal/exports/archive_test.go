package exports

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
)

func TestColumnsAreThePropertiesOfTheContract(t *testing.T) {
	specification, err := api.GetSpec()
	require.NoError(t, err)

	assert.Equal(t, specification.Components.Schemas["Intake"].Value.Required, intakeColumns)
	assert.Equal(t, specification.Components.Schemas["Song"].Value.Required, songColumns)
}

func TestFormatCellEscapesFormulas(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "\t=1+1", "\r=1+1", "＝1+1"} {
		assert.Equal(t, "'"+text, formatCell(text))
	}
}

func TestFormatCellKeepsOtherText(t *testing.T) {
	for _, text := range []string{"1+1=2", "Für Elise", " ", "'Tis the Last Rose of Summer"} {
		assert.Equal(t, text, formatCell(text))
	}
}
