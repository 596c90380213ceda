package team

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	// codeAlphabet leaves out the look-alikes 0, O, 1, I and L.
	codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	codeLength   = 6
)

func generateCode() string {
	code := make([]byte, 0, codeLength)
	for len(code) < codeLength {
		var random [1]byte
		rand.Read(random[:])
		// Discarding the surplus values of five bits keeps the characters equally likely.
		if index := int(random[0] % 32); index < len(codeAlphabet) {
			code = append(code, codeAlphabet[index])
		}
	}
	return string(code)
}

// normalizeCode removes spaces, hyphens and control characters, and converts to upper case.
func normalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.IsControl(character) || character == '-' {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}
