//go:build unix

package socket

import "syscall"

// writeWithoutBlocking returns the number of bytes that the kernel accepted. An error counts as
// none, and the blocking write of the backlog then meets it again.
func writeWithoutBlocking(descriptor uintptr, data []byte) int {
	count, err := syscall.Write(int(descriptor), data)
	if err != nil {
		return 0
	}
	return count
}
