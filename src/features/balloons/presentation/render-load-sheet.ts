import { type Html, html } from '@/core/documents/html';
import { renderPrintedDocument } from '@/core/documents/printed-document';
import { t } from '@/core/i18n/translate';
import { lightPalette as colors } from '@/core/theme/palettes';
import type { Formatter } from '@/core/units/formatter';

import { computeLoad, type Load, MASS_PARTS } from '../domain/load/load';
import type { LoadSheet } from '../domain/load/load-sheet';
import {
  describeBindingLimit,
  describeMargin,
  describeSheet,
  formatMargin,
  getBarPercent,
  listInputLines,
  listLiftLines,
  listMassLines,
  MASS_PART_COLORS,
  type SheetLine,
} from './describe-load';

function renderTable(title: string, lines: readonly SheetLine[]): Html {
  const rows = lines.map(
    ({ label, value, isTotal }) =>
      html`<tr style="font-weight: ${isTotal ? 700 : 400}">
        <td>${label}</td>
        <td>${value}</td>
      </tr>`
  );
  return html`<div>
    <h2>${title}</h2>
    <table>
      ${rows}
    </table>
  </div>`;
}

function renderFigure(label: string, value: string): Html {
  return html`<div>
    <div class="muted">${label}</div>
    <b style="font-size: 18pt">${value}</b>
  </div>`;
}

function renderMassBar(load: Load, format: Formatter): Html {
  const segments = MASS_PARTS.map((part) => {
    const style = `width: ${getBarPercent(load, load.massesKg[part])}%; background: ${MASS_PART_COLORS[part]}`;
    return html`<div style="${style}"></div>`;
  });
  const legend = MASS_PARTS.map(
    (part) =>
      html`<span
        ><span style="color: ${MASS_PART_COLORS[part]}">■</span> ${t(`balloons.load.parts.${part}`)}
        ${format.mass(load.massesKg[part]).text}</span
      >`
  );
  const limitStyle = `position: absolute; top: -3pt; bottom: -3pt; left: ${getBarPercent(load, load.bindingLimit.massKg)}%; border-left: 2pt solid ${colors.text}`;
  return html`<div
      style="position: relative; display: flex; height: 14pt; margin: 10pt 0 6pt; background: ${colors.divider}"
    >
      ${segments}
      <div style="${limitStyle}"></div>
    </div>
    <div class="muted" style="display: flex; justify-content: space-between">${legend}</div>`;
}

function renderVerdict({ balloon }: LoadSheet, load: Load, format: Formatter): Html {
  const [color, fill] = load.isOverLimit
    ? [colors.danger, colors.dangerSoft]
    : [colors.success, colors.successSoft];
  return html`<section
    style="margin-top: 12pt; padding: 10pt 12pt; border-radius: 8pt; background: ${fill}"
  >
    <p>
      <b style="font-size: 14pt; color: ${color}">${describeMargin(load, format)}</b> ·
      ${describeBindingLimit(load, format)}
    </p>
    <div class="columns">
      ${renderFigure(t('balloons.load.grossLift'), format.mass(load.lift.grossLiftKg).text)}
      ${renderFigure(t('balloons.form.mtow'), format.mass(balloon.mtowKg).text)}
      ${renderFigure(t('balloons.load.totalMass'), format.mass(load.totalMassKg).text)}
      ${renderFigure(t('balloons.load.margin'), formatMargin(load, format).text)}
    </div>
    ${renderMassBar(load, format)}
  </section>`;
}

/** Returns the printed page, which shows every input so that the result can be checked by hand. */
export function renderLoadSheet(sheet: LoadSheet, format: Formatter): string {
  const load = computeLoad(sheet);
  const body = html`${renderVerdict(sheet, load, format)}
    <div class="columns">
      ${renderTable(t('balloons.load.inputs'), listInputLines(sheet, format))}
      ${renderTable(t('balloons.load.breakdown'), listLiftLines(load.lift, format))}
    </div>
    ${renderTable(t('balloons.load.masses'), listMassLines(sheet, load, format))}
    <p class="muted" style="width: 50%; margin-top: 40pt; border-top: 1px solid">
      ${t('balloons.load.signature')}
    </p>`;
  return renderPrintedDocument({
    title: t('balloons.load.sheet'),
    subtitle: describeSheet(sheet),
    body,
    footer: t('balloons.load.disclaimer'),
  });
}
