import { expect, test } from './support/fixtures';

test('a signed-in device restarts into the app without a network', async ({ openClient }) => {
  const client = await openClient();
  await client.setOffline(true);

  await client.reload();

  await expect(client.page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
