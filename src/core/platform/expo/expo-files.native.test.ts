import { Directory, File } from 'expo-file-system';

import { createExpoFiles } from './expo-files';

const files = createExpoFiles();
const BYTES = Uint8Array.of(1, 2, 3);

async function listNames(path: string): Promise<string[]> {
  return (await files.list(path))._unsafeUnwrap().map(({ name }) => name);
}

afterEach(() => jest.restoreAllMocks());

test('written bytes are read back from a new directory', async () => {
  await files.writeBytes('tracks/2026/a.bin', BYTES);

  expect((await files.readBytes('tracks/2026/a.bin'))._unsafeUnwrap()).toEqual(BYTES);
});

test('reading a missing file is the error notFound', async () => {
  expect((await files.readBytes('missing.bin'))._unsafeUnwrapErr().kind).toBe('notFound');
});

test('a failed write leaves only the earlier file', async () => {
  await files.writeBytes('full/a.bin', BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('no space left on device');
  });

  await files.writeBytes('full/a.bin', Uint8Array.of(9));

  expect(await listNames('full')).toEqual(['a.bin']);
  expect((await files.readBytes('full/a.bin'))._unsafeUnwrap()).toEqual(BYTES);
});

// The native code nests a directory only in an existing destination; the library's mock always does.
test('the destination of a directory is deleted before the move', async () => {
  await files.writeBytes('region/old.png', BYTES);
  await files.writeBytes('staging/new.png', BYTES);
  const moveSync = jest.spyOn(Directory.prototype, 'moveSync').mockReturnValue();

  await files.move('staging', 'region');

  expect(moveSync.mock.calls[0]?.[0]).toMatchObject({ name: 'region', exists: false });
});
