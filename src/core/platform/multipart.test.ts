import { encodeMultipartBody } from './multipart';

async function parseForm(fields: Record<string, string>, bytes: Uint8Array) {
  const { body, contentType } = encodeMultipartBody(fields, { fieldName: 'file', bytes }, 'b0a1');
  const form = await new Response(body, { headers: { 'Content-Type': contentType } }).formData();
  // React Native's declaration of the result lacks `get`.
  return form as unknown as FormData;
}

test('a standard parser reads every byte value of the file', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  const file = (await parseForm({}, bytes)).get('file') as Blob;

  expect(new Uint8Array(await file.arrayBuffer())).toEqual(bytes);
});

test('a standard parser reads a non-ASCII text field', async () => {
  const form = await parseForm({ site: 'Château-d’Œx' }, new Uint8Array(1));

  expect(form.get('site')).toBe('Château-d’Œx');
});
