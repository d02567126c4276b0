import { expect, test } from '@playwright/test';
import { findScreenDefects } from './screenDefects';

const DEFECTIVE_MARKUP = {
  'axe color-contrast': '<div dir="auto" style="color: #ddd">Premium</div>',
  'small target': '<div role="button" style="width: 80px; height: 40px">Save</div>',
  'outside the viewport': '<div dir="auto" style="width: 500px">Premium</div>',
  clipped: '<div dir="auto" style="width: 10px; overflow: hidden">Premium</div>',
  overlap: '<div dir="auto">Name</div><div dir="auto" style="margin-top: -8px">Premium</div>',
  'unresolved copy': '<div dir="auto">results.title</div>',
};

for (const [defect, markup] of Object.entries(DEFECTIVE_MARKUP)) {
  test(`findScreenDefects reports "${defect}"`, async ({ page }) => {
    await page.setContent(`<html lang="en"><title>Test</title><main>${markup}</main></html>`);
    expect(await findScreenDefects(page)).toEqual([expect.stringContaining(`${defect}: `)]);
  });
}
