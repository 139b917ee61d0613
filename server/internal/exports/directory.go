package exports

import (
	"errors"
	"fmt"
	"path/filepath"

	"github.com/spf13/afero"
)

const directoryFileMode = 0o700

// OpenDirectory creates directory if necessary, checks that it is writable, and returns a file
// system that is confined to it.
func OpenDirectory(directory string) (afero.Fs, error) {
	directory, err := filepath.Abs(directory)
	if err != nil {
		return nil, err
	}
	root := afero.NewOsFs()
	if err := root.MkdirAll(directory, directoryFileMode); err != nil {
		return nil, fmt.Errorf("create directory: %w", err)
	}
	probe, err := afero.TempFile(root, directory, "write-check-")
	if err != nil {
		return nil, fmt.Errorf("write to directory: %w", err)
	}
	if err := errors.Join(probe.Close(), root.Remove(probe.Name())); err != nil {
		return nil, err
	}
	return afero.NewBasePathFs(root, directory), nil
}
