package team

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"regexp"
	"unicode/utf8"

	"github.com/google/uuid"

	"crownline/server/api"
)

// These repeat the contract's limits, because its validator is too slow for every position.
const (
	maxAgeMs              = 365 * 24 * 60 * 60 * 1000
	maxFixTimeMs          = 1 << 53
	maxLocationNameLength = 200
)

var identifierPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._:-]{0,127}$`)

// request has the properties of every api.TeamClientMessage, so that a frame is parsed once.
type request struct {
	Type string `json:"type"`

	api.TeamPosition
	// These shadow the position's required properties, to detect absence and to accept the
	// fractional milliseconds of iOS.
	Lat     *float64 `json:"lat"`
	Lon     *float64 `json:"lon"`
	FixTime *float64 `json:"fixTime"`
	AgeMs   *float64 `json:"ageMs"`

	Code     *string            `json:"code"`
	UserID   string             `json:"userId"`
	TalkID   *uint32            `json:"talkId"`
	ID       string             `json:"id"`
	NoticeID string             `json:"noticeId"`
	Kind     api.TeamNoticeKind `json:"kind"`
	Location *struct {
		Lat  *float64 `json:"lat"`
		Lon  *float64 `json:"lon"`
		Name *string  `json:"name"`
	} `json:"location"`
}

// parse fills r from a text frame and validates it.
func (r *request) parse(data []byte) error {
	if err := json.Unmarshal(data, r); err != nil {
		if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeErr.Field != "" {
			return newInvalidMessageError("%s has the wrong type or range", typeErr.Field)
		}
		return newInvalidMessageError("frame is not a JSON object")
	}
	if err := r.validate(); err != nil {
		return newInvalidMessageError("%s", err)
	}
	return nil
}

func (r *request) validate() error {
	switch r.Type {
	case "join", "leave", "ping":
		return nil
	case "pos":
		return r.validatePosition()
	case "notice":
		return r.validateNotice()
	case "ack":
		return checkIdentifier("noticeId", r.NoticeID)
	case "remove":
		if parsed, err := uuid.Parse(r.UserID); err != nil || parsed.String() != r.UserID {
			return errors.New("userId is not a user id")
		}
		return nil
	case "ptt_start", "ptt_end":
		if r.TalkID == nil {
			return errors.New("talkId is missing")
		}
		return nil
	default:
		return fmt.Errorf("type %.32q is unknown", r.Type)
	}
}

func (r *request) validatePosition() error {
	err := errors.Join(
		checkCoordinates(r.Lat, r.Lon),
		checkRange("fixTime", r.FixTime, 0, maxFixTimeMs),
		checkRange("ageMs", r.AgeMs, 0, maxAgeMs))
	if r.FlightState != nil && !r.FlightState.Valid() {
		err = errors.Join(err, fmt.Errorf("flightState %.32q is unknown", *r.FlightState))
	}
	if point := r.LandingPoint; point != nil {
		err = errors.Join(err, checkCoordinates(&point.Lat, &point.Lon))
	}
	if area := r.LandingArea; area != nil {
		err = errors.Join(err, checkCoordinates(&area.Lat, &area.Lon), checkRange("radiusM", &area.RadiusM, 0, math.MaxFloat64))
	}
	return err
}

func (r *request) validateNotice() error {
	if err := errors.Join(checkIdentifier("id", r.ID), checkRange("ageMs", r.AgeMs, 0, maxAgeMs)); err != nil {
		return err
	}
	needsLocation := r.Kind == api.TeamNoticeKindIntendedField || r.Kind == api.TeamNoticeKindLanded
	switch {
	case !r.Kind.Valid():
		return fmt.Errorf("kind %.32q is unknown", r.Kind)
	case r.Location == nil && needsLocation:
		return fmt.Errorf("location is missing for kind %s", r.Kind)
	case r.Location == nil:
		return nil
	case r.Location.Name != nil && utf8.RuneCountInString(*r.Location.Name) > maxLocationNameLength:
		return fmt.Errorf("location.name exceeds %d characters", maxLocationNameLength)
	}
	return checkCoordinates(r.Location.Lat, r.Location.Lon)
}

// getPosition needs a validated pos request.
func (r *request) getPosition(isPilot bool) *api.TeamPosition {
	position := r.TeamPosition
	position.Lat, position.Lon = *r.Lat, *r.Lon
	position.FixTime, position.AgeMs = int64(*r.FixTime), int64(*r.AgeMs)
	if !isPilot {
		position.FlightState, position.LandingPoint, position.LandingArea = nil, nil, nil
	}
	return &position
}

// getLocation needs a validated notice request.
func (r *request) getLocation() *api.TeamLocation {
	if r.Location == nil {
		return nil
	}
	return &api.TeamLocation{Lat: *r.Location.Lat, Lon: *r.Location.Lon, Name: r.Location.Name}
}

func checkIdentifier(name, value string) error {
	if !identifierPattern.MatchString(value) {
		return fmt.Errorf("%s does not match %s", name, identifierPattern)
	}
	return nil
}

func checkCoordinates(lat, lon *float64) error {
	return errors.Join(checkRange("lat", lat, -90, 90), checkRange("lon", lon, -180, 180))
}

func checkRange(name string, value *float64, lowest, highest float64) error {
	if value == nil {
		return fmt.Errorf("%s is missing", name)
	}
	if *value < lowest || *value > highest {
		return fmt.Errorf("%s %g is outside %g to %g", name, *value, lowest, highest)
	}
	return nil
}
