// Package migrations embeds the versioned SQL migrations. Append new files; never edit a released one.
package migrations

import "embed"

// Files holds every migration, in the format of goose.
//
//go:embed *.sql
var Files embed.FS
