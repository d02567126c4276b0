import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Saves a screenshot, and checks for text off the edge, small targets and serious axe findings. */
export async function expectSoundScreen(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });

  const faults = await page.evaluate(() => {
    const boxesOf = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .map((element) => ({
          name: element.ariaLabel ?? element.innerText,
          box: element.getBoundingClientRect(),
        }));
    const controls =
      'input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
    return [
      ...boxesOf(controls)
        .filter(({ box }) => Math.min(box.width, box.height) < 43.5)
        .map(({ name }) => `small target: ${name}`),
      ...boxesOf('[dir=auto]')
        .filter(({ box }) => box.left < 0 || box.right > innerWidth)
        .map(({ name }) => `off the edge: ${name}`),
    ];
  });
  expect.soft([...findings, ...faults], name).toEqual([]);
}
