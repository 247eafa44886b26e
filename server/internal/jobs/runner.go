// Package jobs runs periodic maintenance through asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	jobTimeout      = 30 * time.Minute
	workerCount     = 2
	shutdownTimeout = 5 * time.Second
)

// Job is a periodic task. Run must be idempotent, and safe when it overlaps with itself on another instance.
type Job struct {
	Name string
	// Schedule is a cron expression, in UTC.
	Schedule string
	Run      func(ctx context.Context) error
}

// Runner schedules and executes jobs.
type Runner struct {
	scheduler *asynq.Scheduler
	server    *asynq.Server
}

// StartRunner runs jobs from the queue queueName until Stop. Every instance schedules every job, and asynq's
// uniqueness lock drops a task while an equal one is queued or running. A failed job waits for its next schedule.
func StartRunner(options *redis.Options, queueName string, jobs []Job, logger *slog.Logger) (*Runner, error) {
	// asynq.ParseRedisURI would drop the URL's username.
	connection := asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}
	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{
		Logger:   asynqLogger{logger},
		LogLevel: asynq.WarnLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				logger.Error("enqueue job failed", "error", err)
			}
		},
	})
	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		handlers.HandleFunc(job.Name, buildHandler(job, logger))
		_, err := scheduler.Register(job.Schedule, asynq.NewTask(job.Name, nil),
			asynq.Queue(queueName), asynq.Unique(jobTimeout), asynq.Timeout(jobTimeout), asynq.MaxRetry(0))
		if err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	server := asynq.NewServer(connection, asynq.Config{
		Concurrency:     workerCount,
		Queues:          map[string]int{queueName: 1},
		ShutdownTimeout: shutdownTimeout,
		Logger:          asynqLogger{logger},
		LogLevel:        asynq.WarnLevel,
	})
	if err := server.Start(handlers); err != nil {
		return nil, fmt.Errorf("start job server: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		server.Shutdown()
		return nil, fmt.Errorf("start job scheduler: %w", err)
	}
	return &Runner{scheduler: scheduler, server: server}, nil
}

// Stop waits up to shutdownTimeout for running jobs, and returns unfinished ones to the queue.
func (r *Runner) Stop() {
	r.scheduler.Shutdown()
	r.server.Shutdown()
}

func buildHandler(job Job, logger *slog.Logger) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		startedAt := time.Now()
		if err := job.Run(ctx); err != nil {
			logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			return err
		}
		logger.InfoContext(ctx, "job finished", "job", job.Name, "durationMs", time.Since(startedAt).Milliseconds())
		return nil
	}
}

// asynqLogger implements asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
