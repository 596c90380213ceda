import { ResultAsync } from 'neverthrow';
import { SaxesParser } from 'saxes';

import { forEachInSlices } from '@/core/collections/for-each-in-slices';

const CHUNK_LENGTH = 4096;

export interface XmlElement {
  /** Without its namespace prefix. */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string | undefined>>;
  readonly children: XmlElement[];
  /** The element's own text and CDATA, untrimmed. */
  text: string;
  readonly lineNumber: number;
}

export interface XmlSyntaxError {
  readonly lineNumber: number;
  readonly cause: unknown;
}

/**
 * Parses a document in slices, so that a large one does not block the screen. Resolves to a
 * nameless element whose only child is the root. Entities declared in a DTD are never expanded.
 */
export function parseXml(text: string): ResultAsync<XmlElement, XmlSyntaxError> {
  const parser = new SaxesParser();
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '', lineNumber: 0 };
  const openElements = [document];
  const getOpenElement = () => openElements.at(-1) ?? document;
  const appendText = (content: string) => (getOpenElement().text += content);

  parser.on('opentag', ({ name, attributes }) => {
    const element = {
      name: name.slice(name.indexOf(':') + 1),
      attributes,
      children: [],
      text: '',
      lineNumber: parser.line,
    };
    getOpenElement().children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => openElements.pop());
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  // Editors leave blank lines before the XML declaration, which the standard forbids.
  const source = text.trimStart();
  const chunks = Array.from({ length: Math.ceil(source.length / CHUNK_LENGTH) }, (_, index) =>
    source.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH)
  );
  const parsing = forEachInSlices(chunks, (chunk) => parser.write(chunk)).then(() => {
    parser.close();
    return document;
  });
  return ResultAsync.fromPromise(parsing, (cause) => ({ lineNumber: parser.line, cause }));
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** Returns the trimmed text of the first child named `name`, or an empty string. */
export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text.trim() ?? '';
}

/** Returns the descendants named `name` in document order, without searching inside them. */
export function findDescendants(ancestor: XmlElement, name: string): XmlElement[] {
  const matches: XmlElement[] = [];
  const pendingElements = [...ancestor.children].reverse();
  for (let element = pendingElements.pop(); element; element = pendingElements.pop()) {
    if (element.name === name) matches.push(element);
    else for (const child of [...element.children].reverse()) pendingElements.push(child);
  }
  return matches;
}
