import { readFileSync } from 'node:fs';

import { createFirstCase, expect, tapButton, tapTeeth, test } from './helpers';

test('acceptance check 9: Export shows the chart, labels, legend and disclaimer, and shares them', async ({
  page,
}) => {
  await createFirstCase(page, 'Mandibular');
  await tapTeeth(page, [36, 37, 46, 47]);
  await tapButton(page, 'Auto framework');

  await tapButton(page, 'Export');

  const preview = page.getByTitle('PDF preview').contentFrame();
  await expect(preview.getByRole('img', { name: 'Mandibular chart' })).toContainText('Lingual bar');
  await expect(preview.getByRole('list', { name: 'Legend' })).toContainText('Cast metal');
  await expect(preview.getByText('For educational use only.')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);

  expect(readFileSync(await download.path(), 'utf8')).toContain('Class I, 0 modifications');
});
