import { listen } from '@naranhi/server/utils/listen';
import { expect, test } from './fixtures';

// The privacy checks assert that these lists are empty, which means nothing unless they can fill.

test('a request to another origin is recorded and never sent', async ({
  page,
  externalRequests,
}) => {
  let received = 0;
  const other = await listen((_request, response) => response.end(String(++received)), {
    host: '127.0.0.1',
    port: 0,
  });
  await page.goto(`${other.url}/page?a=1`);
  await page.context().close();
  await other.close();
  expect(externalRequests).toEqual([`${other.url}/page?a=1`]);
  expect(received).toBe(0);
});

test('an uncaught error is recorded', async ({ page, pageErrors }) => {
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
  await page.evaluate(() => void Promise.reject(new Error('on purpose')));
  await expect.poll(() => pageErrors.map(({ message }) => message)).toEqual(['on purpose']);
  pageErrors.length = 0;
});
