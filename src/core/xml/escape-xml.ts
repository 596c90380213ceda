import escapeHtml from 'escape-html';

/** The complement of XML 1.0's `Char` production, which no escape can express. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Makes `text` safe as element content or as an attribute value. */
export function escapeXml(text: string): string {
  return escapeHtml(text.replace(FORBIDDEN_CHARACTERS, ''));
}
