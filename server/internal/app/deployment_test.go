package app_test

import (
	"context"
	"flag"
	"io/fs"
	"log/slog"
	"maps"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"retie/server/internal/api"
	"retie/server/internal/app"
	"retie/server/internal/config"
	"retie/server/internal/entitlement"
	"retie/server/internal/mailer"
	"retie/server/internal/testsupport"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

var (
	contract       *openapi3.T
	contractRouter routers.Router
)

func TestMain(m *testing.M) {
	var err error
	if contract, err = api.LoadContract(context.Background()); err != nil {
		panic(err)
	}
	if contractRouter, err = gorillamux.NewRouter(contract); err != nil {
		panic(err)
	}
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	// A default, which -rapid.seed on the command line overrides.
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

// deployment is the state that its instances share.
type deployment struct {
	t           testing.TB
	environment map[string]string
	mail        *testsupport.SMTPServer
	store       *fakeStore
	logs        *testsupport.LogBuffer
}

type instance struct {
	*deployment
	*app.App
	url string
}

func newDeployment(t testing.TB) *deployment {
	return &deployment{
		t:           t,
		environment: testsupport.NewEnvironment(t),
		mail:        testsupport.StartSMTPServer(t),
		store:       &fakeStore{},
		logs:        &testsupport.LogBuffer{},
	}
}

// startServer starts the first instance of a new deployment, with overrides applied to its environment.
func startServer(t testing.TB, overrides map[string]string) *instance {
	shared := newDeployment(t)
	maps.Copy(shared.environment, overrides)
	return shared.startInstance()
}

func (d *deployment) openApp() (*app.App, error) {
	settings, err := config.LoadServer(d.environment)
	if err != nil {
		return nil, err
	}
	smtp, err := mailer.NewSMTP(d.mail.Settings)
	if err != nil {
		return nil, err
	}
	providers := app.Providers{Mailer: smtp, Stores: map[api.Platform]entitlement.Store{api.PlatformAndroid: d.store}}
	return app.Open(d.t.Context(), settings, providers, slog.New(slog.NewJSONHandler(d.logs, nil)))
}

// startInstance serves HTTP without the job runner, so jobs run only when a test calls runJob.
func (d *deployment) startInstance() *instance {
	opened, err := d.openApp()
	require.NoError(d.t, err)
	server := httptest.NewUnstartedServer(nil)
	server.Config = opened.NewHTTPServer()
	server.Start()
	d.t.Cleanup(func() {
		server.Close()
		opened.Close()
	})
	return &instance{deployment: d, App: opened, url: server.URL}
}

func (s *instance) executeSQL(statement string, args ...any) {
	require.NoError(s.t, s.DB.Exec(statement, args...).Error)
}

func (s *instance) countRows(tableName string) int {
	var rowCount int64
	require.NoError(s.t, s.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

func (s *instance) runJob(name string) error {
	for _, job := range s.ListJobs() {
		if job.Name == name {
			return job.Run(s.t.Context())
		}
	}
	require.FailNow(s.t, "no job is named "+name)
	return nil
}

func (s *instance) purgeAllTombstones() {
	s.executeSQL("UPDATE records SET received_at = now() - interval '31 days'")
	require.NoError(s.t, s.runJob("purge_tombstones"))
}

func (d *deployment) listPhotoFiles() []string {
	var paths []string
	err := filepath.WalkDir(d.environment["PHOTO_DIRECTORY"], func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	})
	require.NoError(d.t, err)
	return paths
}

// fakeStore answers with an active subscription, unless setAnswer has scripted the purchase.
type fakeStore struct {
	answersByID sync.Map
}

type storeAnswer struct {
	subscription entitlement.Subscription
	err          error
}

func (s *fakeStore) setAnswer(storeID string, subscription entitlement.Subscription, err error) {
	subscription.StoreID = storeID
	s.answersByID.Store(storeID, storeAnswer{subscription, err})
}

func (s *fakeStore) VerifyReceipt(ctx context.Context, purchaseRef string) (entitlement.Subscription, error) {
	return s.FetchSubscription(ctx, purchaseRef)
}

func (s *fakeStore) FetchSubscription(_ context.Context, storeID string) (entitlement.Subscription, error) {
	if answer, ok := s.answersByID.Load(storeID); ok {
		return answer.(storeAnswer).subscription, answer.(storeAnswer).err
	}
	return entitlement.Subscription{StoreID: storeID, IsActive: true, ExpiresAt: new(time.Now().AddDate(0, 1, 0))}, nil
}

// runConcurrently calls action with 0 to count-1, each in its own goroutine, and waits for all.
func runConcurrently(count int, action func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { action(index) })
	}
	group.Wait()
}
