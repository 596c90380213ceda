package obstacle

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crownline/server/api"
	"crownline/server/internal/apierror"
	"crownline/server/internal/ratelimit"
	"crownline/server/internal/upstream"
)

// RefreshJob is the name of the job that Store.RefreshCell runs.
const RefreshJob = "obstacle:refresh-cell"

const (
	refreshInterval = 14 * 24 * time.Hour
	// refreshRetryInterval is longer than the job's own retries take.
	refreshRetryInterval = 6 * time.Hour
	downloadTimeout      = (queryTimeoutS + 30) * time.Second
	maxReplyBytes        = 128 << 20
)

// Config holds the Overpass settings. Without a URL, only stored cells are served.
type Config struct {
	// URL is the interpreter endpoint.
	URL         string          `env:"OVERPASS_URL"`
	RateLimit   ratelimit.Limit `env:"OVERPASS_RATE_LIMIT" envDefault:"60/1m"`
	Attribution string          `env:"OBSTACLE_ATTRIBUTION" envDefault:"Obstacles © OpenStreetMap contributors, ODbL"`
	// DownloadsPerAccount keeps one account from using up RateLimit.
	DownloadsPerAccount ratelimit.Limit `env:"OBSTACLE_DOWNLOADS_PER_ACCOUNT" envDefault:"200/1h"`
	// WaitTimeout is how long a request waits for a cell that is not stored yet.
	WaitTimeout time.Duration `env:"OBSTACLE_WAIT_TIMEOUT" envDefault:"20s"`
}

type cellRow struct {
	X              int            `gorm:"primaryKey;autoIncrement:false"`
	Y              int            `gorm:"primaryKey;autoIncrement:false"`
	Obstacles      []api.Obstacle `gorm:"serializer:json"`
	FetchedAtMs    int64
	RefreshAfterMs int64
}

func (cellRow) TableName() string { return "obstacle_cells" }

// Store keeps obstacle cells in PostgreSQL and fills them from Overpass.
type Store struct {
	Config   Config
	DB       *gorm.DB
	Upstream *upstream.Client
	Limiter  *ratelimit.Limiter
	Enqueue  func(ctx context.Context, job, payload string) error
	Logger   *slog.Logger
	Now      func() time.Time

	downloads singleflight.Group
}

// getCell returns the stored cell however old it is, and otherwise downloads it.
func (s *Store) getCell(ctx context.Context, accountID string, target cell) (cellRow, error) {
	var row cellRow
	err := s.DB.WithContext(ctx).Where("x = ? AND y = ?", target.x, target.y).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return s.waitForDownload(ctx, accountID, target)
	}
	if err != nil {
		return cellRow{}, fmt.Errorf("get obstacle cell: %w", err)
	}
	if s.Config.URL != "" && row.RefreshAfterMs <= s.Now().UnixMilli() {
		if err := s.enqueueRefresh(ctx, target); err != nil {
			s.Logger.WarnContext(ctx, "obstacle refresh not queued", "error", err)
		}
	}
	return row, nil
}

func (s *Store) waitForDownload(ctx context.Context, accountID string, target cell) (cellRow, error) {
	if s.Config.URL == "" {
		return cellRow{}, apierror.New(api.ErrorCodeProviderUnavailable, "no obstacle provider is configured")
	}
	if err := s.Limiter.Take(ctx, "obstacle-downloads", accountID, s.Config.DownloadsPerAccount); err != nil {
		return cellRow{}, err
	}
	results := s.downloads.DoChan(target.String(), func() (any, error) {
		// The download outlives the request, so that a retry finds the cell.
		return s.downloadCell(context.WithoutCancel(ctx), target)
	})
	select {
	case <-ctx.Done():
		return cellRow{}, ctx.Err()
	case <-time.After(s.Config.WaitTimeout):
		return cellRow{}, apierror.New(api.ErrorCodeProviderUnavailable, "obstacles of this area are still downloading")
	case result := <-results:
		if result.Err != nil {
			return cellRow{}, apierror.Wrap(result.Err, api.ErrorCodeProviderUnavailable, "provider overpass is unavailable")
		}
		row, _ := result.Val.(cellRow)
		return row, nil
	}
}

// enqueueRefresh claims the refresh in the row, so that many requests queue one job.
func (s *Store) enqueueRefresh(ctx context.Context, target cell) error {
	now := s.Now()
	claim := s.DB.WithContext(ctx).Model(&cellRow{}).
		Where("x = ? AND y = ? AND refresh_after_ms <= ?", target.x, target.y, now.UnixMilli()).
		Update("refresh_after_ms", now.Add(refreshRetryInterval).UnixMilli())
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	return s.Enqueue(ctx, RefreshJob, target.String())
}

// RefreshCell downloads the cell that a job's payload names. A failure keeps the stored cell.
func (s *Store) RefreshCell(ctx context.Context, payload string) error {
	target, err := parseCell(payload)
	if err != nil {
		return err
	}
	_, err = s.downloadCell(ctx, target)
	return err
}

func (s *Store) downloadCell(ctx context.Context, target cell) (cellRow, error) {
	provider := upstream.Provider{Name: "overpass", RateLimit: s.Config.RateLimit, Timeout: downloadTimeout, MaxBodyBytes: maxReplyBytes}
	content, err := s.Upstream.Download(ctx, provider, upstream.Request{
		URL:    s.Config.URL,
		Form:   url.Values{"data": {buildQuery(target.getBox())}},
		Decode: checkStatus,
	})
	if err != nil {
		return cellRow{}, err
	}
	obstacles, err := ParseOverpass(content)
	if err != nil {
		return cellRow{}, err
	}
	now := s.Now()
	row := cellRow{X: target.x, Y: target.y, Obstacles: obstacles, FetchedAtMs: now.UnixMilli(), RefreshAfterMs: now.Add(refreshInterval).UnixMilli()}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return cellRow{}, fmt.Errorf("store obstacle cell: %w", err)
	}
	return row, nil
}

func checkStatus(status int, body []byte) ([]byte, error) {
	if status != http.StatusOK {
		return nil, fmt.Errorf("provider overpass answered %d", status)
	}
	return body, nil
}
