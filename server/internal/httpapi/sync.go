package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"ambitus/server/internal/api"
	"ambitus/server/internal/events"
	"ambitus/server/internal/records"
)

const defaultPageSize = 500

// rowPage marshals as an IntakePage or a SongPage.
type rowPage struct {
	Rows      []any      `json:"rows"`
	NextSince api.Cursor `json:"nextSince"`
	HasMore   bool       `json:"hasMore"`
}

// ListIntakes implements GET /intakes.
func (h *Handlers) ListIntakes(c *gin.Context, parameters api.ListIntakesParams) {
	h.listRows(c, records.Intakes, parameters.Since, parameters.Limit)
}

// ListSongs implements GET /songs.
func (h *Handlers) ListSongs(c *gin.Context, parameters api.ListSongsParams) {
	h.listRows(c, records.Songs, parameters.Since, parameters.Limit)
}

// PutIntake implements PUT /intakes/{id}.
func (h *Handlers) PutIntake(c *gin.Context, id api.ID) {
	h.putRow(c, records.Intakes, id, decodeIntake)
}

// PutSong implements PUT /songs/{id}.
func (h *Handlers) PutSong(c *gin.Context, id api.ID) {
	h.putRow(c, records.Songs, id, decodeSong)
}

// DeleteRecords implements DELETE /records.
func (h *Handlers) DeleteRecords(c *gin.Context, parameters api.DeleteRecordsParams) {
	ctx, cancel := newDeletionContext(c.Request)
	defer cancel()
	confirmedAt := c.GetTime(arrivalTimeKey).Add(-time.Duration(parameters.ElapsedMs) * time.Millisecond)
	isApplied, err := h.Records.DeleteAll(ctx, getSession(c).UserID, parameters.RequestID, confirmedAt)
	if err != nil {
		abortWithError(c, err)
		return
	}
	if isApplied {
		h.publishEvent(c, events.RecordsChanged)
	}
	c.Status(http.StatusNoContent)
}

func (h *Handlers) listRows(c *gin.Context, collection records.Collection, since *time.Time, limit *int) {
	page, err := h.Records.ListChanges(c.Request.Context(), getSession(c).UserID, collection,
		getOrDefault(since, time.Unix(0, 0).UTC()), getOrDefault(limit, defaultPageSize))
	if err != nil {
		abortWithError(c, err)
		return
	}
	rows := make([]any, len(page.Records))
	for index, record := range page.Records {
		rows[index] = encodeRow(record)
	}
	c.JSON(http.StatusOK, rowPage{Rows: rows, NextSince: page.NextSince, HasMore: page.HasMore})
}

func (h *Handlers) putRow(c *gin.Context, collection records.Collection, id api.ID, decode func(*gin.Context) (records.Record, error)) {
	incoming, err := decode(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	if incoming.ID != id {
		abortWithError(c, newInvalidRequest("id", "must equal the id in the path"))
		return
	}
	winner, isStored, err := h.Records.Put(c.Request.Context(), getSession(c).UserID, collection, incoming)
	if err != nil {
		abortWithError(c, err)
		return
	}
	if isStored {
		h.publishEvent(c, events.RecordsChanged)
	}
	if winner.IsLive() {
		// Content is already JSON, which c.JSON would scan and copy again.
		c.Data(http.StatusOK, "application/json; charset=utf-8", winner.Content)
		return
	}
	c.JSON(http.StatusOK, encodeRow(winner))
}

func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}
