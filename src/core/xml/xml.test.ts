import { escapeXml } from './escape-xml';
import { findChild, findDescendants, getChildText, parseXml } from './parse-xml';

const parseDocument = async (text: string) => (await parseXml(text))._unsafeUnwrap();

test('element names lose their namespace prefix', async () => {
  const document = await parseDocument('<a xmlns:gx="urn:x"><gx:b> 1 </gx:b></a>');

  expect(getChildText(findChild(document, 'a'), 'b')).toBe('1');
});

test('descendants are found in document order', async () => {
  const document = await parseDocument('<a><c>1</c><b><c>2</c><c><![CDATA[<3>]]></c></b></a>');

  expect(findDescendants(document, 'c').map(({ text }) => text)).toEqual(['1', '2', '<3>']);
});

test('a truncated document fails with its last line', async () => {
  const result = await parseXml('<a>\n<b>\n<c');

  expect(result._unsafeUnwrapErr().lineNumber).toBe(3);
});

test('an entity declared in a DTD is not expanded', async () => {
  const result = await parseXml('<!DOCTYPE a [<!ENTITY e "text">]><a>&e;</a>');

  expect(result.isErr()).toBe(true);
});

test('escaping keeps emoji and drops control characters', () => {
  expect(escapeXml('A & <B>\u0000\u001b 🎈')).toBe('A &amp; &lt;B&gt; 🎈');
});
