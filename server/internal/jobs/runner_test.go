package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"retie/server/internal/jobs"
	"retie/server/internal/testsupport"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// startRunners starts runnerCount runners on one queue, with a job that is due every second.
func startRunners(t *testing.T, runnerCount int, run func(context.Context) error) *testsupport.LogBuffer {
	environment := testsupport.NewEnvironment(t)
	options, err := redis.ParseURL(environment["REDIS_URL"])
	require.NoError(t, err)
	logs := &testsupport.LogBuffer{}
	for range runnerCount {
		runner, err := jobs.StartRunner(options, environment["REDIS_NAMESPACE"],
			[]jobs.Job{{Name: "example", Schedule: "@every 1s", Run: run}}, slog.New(slog.NewTextHandler(logs, nil)))
		require.NoError(t, err)
		t.Cleanup(runner.Stop)
	}
	return logs
}

func TestJobRepeatsWithoutOverlapOnTwoRunners(t *testing.T) {
	t.Parallel()
	var runningCount, finishedCount atomic.Int32
	var hasOverlapped atomic.Bool
	startRunners(t, 2, func(context.Context) error {
		if runningCount.Add(1) > 1 {
			hasOverlapped.Store(true)
		}
		time.Sleep(1500 * time.Millisecond) // Longer than the schedule's period.
		runningCount.Add(-1)
		finishedCount.Add(1)
		return nil
	})
	require.Eventually(t, func() bool { return finishedCount.Load() >= 2 }, waitTimeout, pollInterval)
	require.False(t, hasOverlapped.Load())
}

func TestJobFailureIsLogged(t *testing.T) {
	t.Parallel()
	logs := startRunners(t, 1, func(context.Context) error { return errors.New("example failure") })
	require.Eventually(t, func() bool { return strings.Contains(logs.String(), `job=example error="example failure"`) }, waitTimeout, pollInterval)
}
