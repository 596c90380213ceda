import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** Prints `html` with Chromium, as the phone's print service does with its own web view. */
export async function printToPdf(page: Page, html: string): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

/** Returns the text of all pages, with single spaces for all white space. */
export async function readPdfText(pdf: Buffer): Promise<string> {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
