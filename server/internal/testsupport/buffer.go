package testsupport

import (
	"strings"
	"sync"
)

// LogBuffer collects output that a test reads while a server writes it.
type LogBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (b *LogBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.Write(content)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.String()
}
