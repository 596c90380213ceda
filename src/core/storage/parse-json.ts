import { fromThrowable } from 'neverthrow';
import type { ZodType } from 'zod';

const parseText = fromThrowable((text: string): unknown => JSON.parse(text));

/** Returns null unless `text` is JSON that matches `schema`. */
export function parseJson<T>(text: string, schema: ZodType<T>): T | null {
  return parseText(text)
    .map((value) => schema.safeParse(value).data ?? null)
    .unwrapOr(null);
}
