import { getButton } from '../steps/locators';
import { expect, test } from '../support/fixtures';

test('onboarding says what the app does not do, in either language, and is shown once', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('순위도 추천도 없어요')).toBeVisible();
  await getButton(page, 'English').click();
  await expect(page.getByText('No ranking or recommendations')).toBeVisible();
  await getButton(page, 'Next').click();
  await expect(page.getByText(/birth date never leaves this phone/)).toBeVisible();
  await getButton(page, 'Get started').click();
  await expect(getButton(page, 'Show results')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /Guided wizard/)).toBeVisible();
});
