// Package team relays positions, voice and notices between a pilot and the chase crew.
//
// PostgreSQL holds each team's members and notices under a version number. Every instance keeps a
// room for each team that has a socket on it, and refreshes that room when the version changes.
// Positions and audio go to the room's own sockets first, then to other instances through
// rooms.Rooms.
package team

//go:generate go tool oapi-codegen -config ../../api/handlers.yaml -package team -include-tags team -exclude-operation-ids openTeamSocket ../../api/openapi.yaml
