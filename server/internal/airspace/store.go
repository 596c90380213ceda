package airspace

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crownline/server/api"
	"crownline/server/internal/bbox"
)

// Source is one import: a country's export or a file.
type Source struct {
	Name         string `gorm:"primaryKey"`
	Attribution  string
	ImportedAtMs int64
}

// TableName names the table for GORM.
func (Source) TableName() string { return "airspace_sources" }

type airspaceRow struct {
	Source      string
	ID          string
	Bounds      string
	IsFISSector bool         `gorm:"column:is_fis_sector"`
	Body        api.Airspace `gorm:"serializer:json"`
}

func (airspaceRow) TableName() string { return "airspaces" }

// Store keeps airspaces in PostgreSQL.
type Store struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Replace makes airspaces the whole content of the named source, in one transaction.
func (s *Store) Replace(ctx context.Context, sourceName, attribution string, airspaces []api.Airspace) error {
	rows := make([]airspaceRow, len(airspaces))
	for index, airspace := range airspaces {
		rows[index] = airspaceRow{
			Source:      sourceName,
			ID:          airspace.ID,
			Bounds:      formatBox(bbox.Enclose(airspace.Rings[0])),
			IsFISSector: isFISSector(airspace),
			Body:        airspace,
		}
	}
	source := Source{Name: sourceName, Attribution: attribution, ImportedAtMs: s.Now().UnixMilli()}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The upsert locks the source's row, so concurrent imports of one source run in turn.
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&source).Error; err != nil {
			return err
		}
		if err := tx.Where("source = ?", sourceName).Delete(&airspaceRow{}).Error; err != nil {
			return err
		}
		// Identical airspaces share an id and are stored once.
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(rows).Error
	})
	if err != nil {
		return fmt.Errorf("replace airspaces of source %q: %w", sourceName, err)
	}
	return nil
}

// snapshot holds the rows around one box and all sources, as of one moment.
type snapshot struct {
	rows    []airspaceRow
	sources []Source
}

// getSnapshot returns the airspaces whose bounds meet box, and the FIS sectors that meet fisBox.
func (s *Store) getSnapshot(ctx context.Context, box, fisBox bbox.Box) (result snapshot, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Order("name").Find(&result.sources).Error; err != nil {
			return err
		}
		return tx.Select("source", "id", "body").
			Where(clause.Or(matchBounds(box), clause.And(clause.Expr{SQL: "is_fis_sector"}, matchBounds(fisBox)))).
			Find(&result.rows).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return snapshot{}, fmt.Errorf("list airspaces: %w", err)
	}
	return result, nil
}

func matchBounds(box bbox.Box) clause.Expression {
	copies := box.ListCopies()
	return gorm.Expr("(bounds && ?::box OR bounds && ?::box OR bounds && ?::box)", formatBox(copies[0]), formatBox(copies[1]), formatBox(copies[2]))
}

func formatBox(box bbox.Box) string {
	return fmt.Sprintf("(%g,%g),(%g,%g)", box.West, box.South, box.East, box.North)
}
