import assert from 'node:assert';

export function getServiceUrls(): { serverUrl: string; previewUrl: string } {
  const serverUrl = process.env.E2E_SERVER_URL;
  const previewUrl = process.env.E2E_PREVIEW_URL;
  assert(serverUrl && previewUrl, 'the global setup must set E2E_SERVER_URL and E2E_PREVIEW_URL');
  return { serverUrl, previewUrl };
}
