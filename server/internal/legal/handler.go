package legal

import (
	"bytes"
	"context"
	"embed"
	"fmt"
	"html/template"

	"github.com/gin-gonic/gin"

	"crownline/server/internal/httpserver"
)

//go:embed pages/*.html
var pageFiles embed.FS

var pages = template.Must(template.ParseFS(pageFiles, "pages/*.html"))

// Config names who runs this server. The pages show each value that is set.
type Config struct {
	OperatorName  string `env:"OPERATOR_NAME"`
	OperatorEmail string `env:"OPERATOR_EMAIL"`
}

// Handler serves /legal.
type Handler struct {
	Config Config
}

// Register adds the routes to router.
func (h *Handler) Register(router gin.IRouter) {
	strict := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{httpserver.CopyContext}, httpserver.StrictOptions)
	RegisterHandlersWithOptions(router, strict, GinServerOptions{ErrorHandler: httpserver.WriteParameterError})
}

// GetDisclaimer implements GET /legal/disclaimer.
func (h *Handler) GetDisclaimer(context.Context, GetDisclaimerRequestObject) (GetDisclaimerResponseObject, error) {
	page, err := h.renderPage("disclaimer.html")
	if err != nil {
		return nil, err
	}
	return GetDisclaimer200TextHTMLResponse{Body: page}, nil
}

// GetTerms implements GET /legal/terms.
func (h *Handler) GetTerms(context.Context, GetTermsRequestObject) (GetTermsResponseObject, error) {
	page, err := h.renderPage("terms.html")
	if err != nil {
		return nil, err
	}
	return GetTerms200TextHTMLResponse{Body: page}, nil
}

func (h *Handler) renderPage(name string) (*bytes.Buffer, error) {
	var page bytes.Buffer
	if err := pages.ExecuteTemplate(&page, name, h.Config); err != nil {
		return nil, fmt.Errorf("render %s: %w", name, err)
	}
	return &page, nil
}
