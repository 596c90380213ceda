import { fetchBytes } from './fetch-bytes';

const TILE_URL = 'https://tiles.invalid/1/2/3.png?token=secret';

afterEach(() => jest.restoreAllMocks());

test.each([
  [401, 'unauthorized'],
  [404, 'notFound'],
  [422, 'rejected'],
  [429, 'rateLimited'],
  [500, 'server'],
  [503, 'unavailable'],
])('status %i is the error %s', async (status, kind) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('', { status }));

  expect((await fetchBytes(TILE_URL))._unsafeUnwrapErr().kind).toBe(kind);
});

test('a failed connection is the error offline', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));

  expect((await fetchBytes(TILE_URL))._unsafeUnwrapErr().kind).toBe('offline');
});

test('an aborted signal is the error cancelled', async () => {
  const result = await fetchBytes(TILE_URL, AbortSignal.abort());

  expect(result._unsafeUnwrapErr().kind).toBe('cancelled');
});
