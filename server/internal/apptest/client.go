package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"crownline/server/api"
)

var httpClient = &http.Client{Timeout: Timeout, Transport: &http.Transport{}}

// Client calls one instance. It is safe for concurrent use.
type Client struct {
	// AccountID is set by Server.SignIn.
	AccountID string
	Token     string
	// Header is added to every request.
	Header http.Header

	t       testing.TB
	baseURL string
}

// Response is a response that has been read completely.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends token, or no Authorization header when that is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, Header: http.Header{}, t: s.t, baseURL: s.URL}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.Send(http.MethodGet, path, "", nil)
}

// SendJSON sends body encoded as JSON, or no body when that is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	if err != nil {
		return c.reportError(err)
	}
	return c.Send(method, path, "application/json", bytes.NewReader(encoded))
}

// UploadFile sends POST /files.
func (c *Client) UploadFile(id string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(c.t, form.WriteField("id", id))
	part, err := form.CreateFormFile("file", "track")
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.Send(http.MethodPost, "/files", form.FormDataContentType(), &body)
}

// Send sends a request. A transport error fails the test and gives a response with status 0.
func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	if err != nil {
		return c.reportError(err)
	}
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return c.reportError(err)
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return c.reportError(err)
	}
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.t}
}

// reportError fails the test without stopping it, which other goroutines must not do.
func (c *Client) reportError(err error) Response {
	c.t.Errorf("send request: %v", err)
	return Response{t: c.t}
}

// RequireStatus stops the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError stops the test unless the response is the expected error, and returns its body.
func (r Response) RequireError(status int, code api.ErrorCode) api.Error {
	r.t.Helper()
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(status).Body, &body))
	require.Equal(r.t, code, body.Code, body.Message)
	return body
}

// Decode returns the JSON body of a response, which must have status 200.
func Decode[T any](response Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(http.StatusOK).Body, &body))
	return body
}
