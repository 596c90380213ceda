import { t } from '@/core/i18n/translate';
import { lightPalette as colors } from '@/core/theme/palettes';

import { Html, html } from './html';

const styleSheet = new Html(`
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 10pt/1.4 Inter, -apple-system, Roboto, sans-serif; color: ${colors.text}; }
  header { border-bottom: 2px solid ${colors.accent}; padding-bottom: 8pt; }
  header b { float: right; color: ${colors.accent}; font-size: 12pt; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 14pt 0 4pt; font-size: 11pt; color: ${colors.accent}; break-after: avoid; }
  p { margin: 3pt 0; }
  section, tr, svg { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 3pt 4pt; border-bottom: 1px solid ${colors.divider}; text-align: right; }
  th:first-child, td:first-child { text-align: left; }
  code { font-size: 9pt; overflow-wrap: anywhere; }
  .columns { display: flex; gap: 18pt; }
  .columns > * { flex: 1; min-width: 0; }
  .muted, footer { color: ${colors.secondary}; font-size: 8.5pt; }
  .danger { color: ${colors.danger}; font-weight: 700; }
  footer { margin-top: 14pt; padding-top: 6pt; border-top: 1px solid ${colors.divider}; }
`);

interface PrintedDocument {
  readonly title: string;
  readonly subtitle: string;
  /** May use the classes `columns`, `muted` and `danger`. */
  readonly body: Html;
  readonly footer: string;
}

/** Returns the complete A4 page that the print service turns into a PDF. */
export function renderPrintedDocument({ title, subtitle, body, footer }: PrintedDocument): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${styleSheet}
        </style>
      </head>
      <body>
        <header>
          <b>${t('common.appName')}</b>
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.markup;
}
