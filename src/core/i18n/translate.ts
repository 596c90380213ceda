import { en } from './en';

/** A dictionary entry that `t` chooses from by its `count` parameter. */
interface PluralEntry {
  readonly one: string;
  readonly other: string;
}

type EntryKey<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralEntry
    ? Key
    : `${Key}.${EntryKey<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = EntryKey<typeof en>;

type TranslationParameters = Readonly<Record<string, string | number>>;

function findEntry(key: TranslationKey): string | PluralEntry {
  const entry = key
    .split('.')
    .reduce<unknown>((node, segment) => (node as Record<string, unknown>)[segment], en);
  return entry as string | PluralEntry;
}

/** Returns the text of `key`, with each `{name}` replaced by that parameter. */
export function t(key: TranslationKey, parameters: TranslationParameters = {}): string {
  const entry = findEntry(key);
  const text = typeof entry === 'string' ? entry : entry[parameters.count === 1 ? 'one' : 'other'];
  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    String(parameters[name] ?? placeholder)
  );
}
