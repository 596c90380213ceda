import escapeHtml from 'escape-html';

/** Markup built by `html`, which is therefore safe to embed. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | null | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === null) return '';
  return typeof value === 'object' ? value.map(renderValue).join('') : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. */
export function html(parts: TemplateStringsArray, ...values: readonly HtmlValue[]): Html {
  return new Html(parts.map((part, index) => part + renderValue(values[index] ?? null)).join(''));
}
