//go:build !unix

package socket

// writeWithoutBlocking leaves everything to the backlog, because Go's sockets are non-blocking only
// on Unix.
func writeWithoutBlocking(uintptr, []byte) int {
	return 0
}
