import assert from 'node:assert/strict';
import { userTest } from '../support/browserTest.js';

userTest('a new search shows its best match, however far the list was scrolled', async (user) => {
  await user.tap('structure-circularPipe');
  await user.tap('open-roughness');
  await user.page.getByText('Floodplain, heavy timber').scrollIntoViewIfNeeded();
  await user.find('roughness-search').fill('drainage ditch');
  const best = await user.page.getByText('Earth channel', { exact: true }).boundingBox();
  const search = await user.find('roughness-search').boundingBox();
  assert.ok(best.y > search.y && best.y < search.y + 200, `the best match is at ${best.y}`);

  await user.find('roughness-search').fill('granite');
  await user.sees('No material matches');
});
