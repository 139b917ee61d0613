package test

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/csv"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/spf13/afero"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ambitus/server/internal/api"
	"ambitus/server/internal/exports"
)

// createExport returns the path of a new export.
func (c *client) createExport() string {
	return "/exports/" + decodeResponse[api.Export](c.post("/exports").requireStatus(202)).ID.String()
}

func (c *client) waitForExportStatus(path string, expected api.ExportStatus) {
	waitUntil(c.t, "the export is "+string(expected), func() bool {
		return decodeResponse[api.Export](c.get(path).requireStatus(200)).Status == expected
	})
}

func (c *client) createReadyExport() string {
	path := c.createExport()
	c.waitForExportStatus(path, api.ExportStatusReady)
	return path
}

// downloadCSV returns the rows of one file of the archive, by column name.
func (c *client) downloadCSV(exportPath, fileName string) []map[string]string {
	body := c.get(exportPath + "/archive").requireStatus(200).body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(c.t, err)
	content, err := fs.ReadFile(archive, fileName)
	require.NoError(c.t, err)
	text, hasByteOrderMark := strings.CutPrefix(string(content), "\ufeff")
	require.True(c.t, hasByteOrderMark)
	lines, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	require.NoError(c.t, err)

	var rows []map[string]string
	for _, line := range lines[1:] {
		row := map[string]string{}
		for index, column := range lines[0] {
			row[column] = line[index]
		}
		rows = append(rows, row)
	}
	return rows
}

// discardingQueue leaves an export pending, so that a test decides when it is built.
type discardingQueue struct{}

func (discardingQueue) EnqueueExport(context.Context, uuid.UUID) error { return nil }

// pausingFs reports each attempt to open a file, and then waits until resumed is closed.
type pausingFs struct {
	afero.Fs
	paused  chan struct{}
	resumed chan struct{}
}

func (f pausingFs) OpenFile(name string, flag int, mode os.FileMode) (afero.File, error) {
	f.paused <- struct{}{}
	<-f.resumed
	return f.Fs.OpenFile(name, flag, mode)
}

func (d *deployment) openExportDirectory() afero.Fs {
	files, err := exports.OpenDirectory(d.exportDirectory)
	require.NoError(d.t, err)
	return files
}

func (d *deployment) createPendingExport(device *client, files afero.Fs) (path string, build func() error) {
	service := exports.NewService(d.db, files, discardingQueue{})
	export, err := service.Create(d.t.Context(), device.session.User.ID)
	require.NoError(d.t, err)
	return "/exports/" + export.ID.String(), func() error { return service.Build(d.t.Context(), export.ID) }
}

func TestExportHoldsOnlyTheAccountsLiveRows(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	song := device.store(songs, newSong().with("title", "Für \"Elise\",\nslowly").with("artist", nil))
	device.store(songs, newSong().deleteAt(1))
	server.signIn(otherEmail).store(songs, newSong())

	rows := device.downloadCSV(device.createReadyExport(), "songs.csv")

	assert.Equal(t, []map[string]string{{
		"id": song["id"].(string), "createdAt": formatTime(0), "updatedAt": formatTime(0),
		"title": "Für \"Elise\",\nslowly", "artist": "", "originalKey": "F# minor", "melodyLowMidi": "60", "melodyHighMidi": "76",
	}}, rows)
}

func TestExportKeepsFiguresAsExactNumbers(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	device.storeNewIntakes(1)

	rows := device.downloadCSV(device.createReadyExport(), "intakes.csv")

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]string{
		"lowestMidi": "45.123456789012", "noiseFloorDb": "-62.5", "validSteps": "silence vowel glideUp glideDown phrase",
	})
}

func TestFormulaInATitleStaysText(t *testing.T) {
	device := startServer(t, nil).signIn(singerEmail)
	device.store(songs, newSong().with("title", "=1+1"))

	assert.Equal(t, "'=1+1", device.downloadCSV(device.createReadyExport(), "songs.csv")[0]["title"])
}

func TestAnotherAccountsExportLooksUnknown(t *testing.T) {
	server := startServer(t, nil)
	path, other := server.signIn(singerEmail).createReadyExport(), server.signIn(otherEmail)

	unknown := other.get("/exports/"+uuid.NewString()).requireError(404, api.ErrorCodeNotFound)

	assert.Equal(t, unknown, other.get(path).requireError(404, api.ErrorCodeNotFound))
	assert.Equal(t, unknown, other.get(path+"/archive").requireError(404, api.ErrorCodeNotFound))
}

func TestExportIsDownloadableFromAnotherInstance(t *testing.T) {
	first := startServer(t, nil)
	device := first.signIn(singerEmail)
	device.store(songs, newSong())
	path := device.createReadyExport()

	assert.Len(t, device.withInstance(first.startInstance(nil)).downloadCSV(path, "songs.csv"), 1)
}

func TestPendingExportIsNotDownloadable(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	path, _ := server.createPendingExport(device, server.openExportDirectory())

	device.get(path+"/archive").requireError(409, api.ErrorCodeExportNotReady)
}

func TestExpiredExportIsNotDownloadable(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	path := device.createReadyExport()

	server.executeSQL("UPDATE exports SET expires_at = expires_at - interval '1 hour'")

	device.get(path+"/archive").requireError(404, api.ErrorCodeNotFound)
}

func TestNewExportRemovesThePreviousOne(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	previousPath := device.createReadyExport()

	device.createReadyExport()

	device.get(previousPath).requireStatus(404)
	assert.Len(t, server.listArchives(), 1)
}

func TestDeleteAllRemovesTheExport(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	path := device.createReadyExport()

	device.deleteAllNow()

	device.get(path + "/archive").requireStatus(404)
	assert.Empty(t, server.listArchives())
}

func TestBuildThatStartsAfterDeleteAllLeavesNoArchive(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	_, build := server.createPendingExport(device, server.openExportDirectory())
	device.deleteAllNow()

	require.NoError(t, build())

	assert.Empty(t, server.listArchives())
}

func TestBuildThatRunsDuringDeleteAllLeavesNoArchive(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	files := pausingFs{Fs: server.openExportDirectory(), paused: make(chan struct{}), resumed: make(chan struct{})}
	_, build := server.createPendingExport(device, files)
	buildResult := runInBackground(build)
	receiveValue(t, files.paused)
	deletion := runInBackground(func() response { return device.deleteRecords(uuid.NewString(), 0) })
	server.waitUntilBlocked()

	close(files.resumed)

	require.NoError(t, receiveValue(t, buildResult))
	receiveValue(t, deletion).requireStatus(204)
	assert.Empty(t, server.listArchives())
}

func TestBuildThatLosesItsConnectionBeforeDeleteAllLeavesNoArchive(t *testing.T) {
	server := startServer(t, nil)
	device := server.signIn(singerEmail)
	files := pausingFs{Fs: server.openExportDirectory(), paused: make(chan struct{}), resumed: make(chan struct{})}
	_, build := server.createPendingExport(device, files)
	buildResult := runInBackground(build)
	receiveValue(t, files.paused)
	server.executeSQL(`SELECT pg_terminate_backend(pid) FROM pg_locks
		WHERE relation = 'exports'::regclass AND mode = 'RowExclusiveLock'
		AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`)
	device.deleteAllNow()

	close(files.resumed)

	require.Error(t, receiveValue(t, buildResult))
	assert.Empty(t, server.listArchives())
}

func TestExportFailsIfItsDirectoryIsGone(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "exports")
	device := startServer(t, variables{"EXPORT_DIRECTORY": directory}).signIn(singerEmail)
	require.NoError(t, os.Remove(directory))

	device.waitForExportStatus(device.createExport(), api.ExportStatusFailed)
}
