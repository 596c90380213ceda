import { type Html, html } from '@/core/documents/html';
import { t } from '@/core/i18n/translate';
import { fixedColors } from '@/core/theme/tokens';
import { formatTime } from '@/core/units/time-format';

import { type FlyingSlot, listNextSlots } from '../../domain/forecast/flying-slots';
import { describeSlot, listSlotRows, type SlotCell } from '../slot-table';
import { getWindDirectionDeg } from '../weather-format';
import type { WeatherView } from '../weather-view';

function renderCell({ value, wind, isPastLimit }: SlotCell, { format }: WeatherView): Html {
  const directionDeg = getWindDirectionDeg(wind);
  const text = directionDeg === null ? value : `${format.bearing(directionDeg).value}/${value}`;
  return isPastLimit
    ? html`<td style="background: ${fixedColors.cautionFill}"><b>${text}!</b></td>`
    : html`<td>${text}</td>`;
}

function renderSlot(slot: FlyingSlot, view: WeatherView): Html {
  const rows = listSlotRows(view, slot).map(
    ({ label, unit, cells }) =>
      html`<tr>
        <td>${label} <span class="muted">(${unit})</span></td>
        ${cells.map((cell) => renderCell(cell, view))}
      </tr>`
  );
  return html`<div>
    <h2>${describeSlot(slot)}</h2>
    <table style="font-size: 9pt">
      <tr>
        <th></th>
        ${slot.hoursMs.map((hourMs) => html`<th>${formatTime(hourMs)}</th>`)}
      </tr>
      ${rows}
    </table>
  </div>`;
}

/** Renders the slots that follow the briefing's time. */
export function renderSlots(view: WeatherView): Html {
  const slots = listNextSlots(view.position, view.timeMs);
  const north = t(`weather.north.${view.format.northReference}`);
  return html`<section>
    <div class="columns">${slots.map((slot) => renderSlot(slot, view))}</div>
    <p class="muted">
      ${t('weather.slots.reference', { north })} ${t('weather.briefing.pastLimit')}
      ${t('weather.slots.unknown')}
    </p>
  </section>`;
}
