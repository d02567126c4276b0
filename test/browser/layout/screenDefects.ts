import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
/** react-native-web gives this attribute to each outermost `Text`. */
const TEXT_SELECTOR = '[dir=auto]:not(input, textarea, [aria-hidden=true] *)';
const MIN_TARGET_SIZE = 44;
/** Absorbs subpixel rounding, in CSS pixels. */
const TOLERANCE = 0.5;
/** A missing translation renders as its key, and a missing value as its placeholder. */
const UNRESOLVED_COPY = /^[a-z]+(\.[a-zA-Z]+)+$|\{\{|\b(undefined|null|NaN)\b/;

type Rect = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 300)}`));
}

function measureControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? element.innerText,
        rect: element.getBoundingClientRect(),
      })),
    );
}

function measureTexts(page: Page) {
  return page
    .locator(TEXT_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) => {
      // Content may pass under a sticky header or a dialog, so only overlap within a layer counts.
      function findLayer(element: HTMLElement): HTMLElement {
        const { overflowY, position } = getComputedStyle(element);
        const isLayer = overflowY === 'auto' || position === 'sticky' || position === 'fixed';
        return isLayer || !element.parentElement ? element : findLayer(element.parentElement);
      }

      function getContentRect(element: HTMLElement) {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const style = getComputedStyle(element);
        return {
          left: left + parseFloat(style.paddingLeft),
          right: right - parseFloat(style.paddingRight),
          top: top + parseFloat(style.paddingTop),
          bottom: bottom - parseFloat(style.paddingBottom),
        };
      }

      // An ellipsis is deliberate. These sizes are rounded to integers, hence the margin of 1.
      function isClipped(element: HTMLElement) {
        const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
        const isTooWide = element.scrollWidth > element.clientWidth + 1;
        const isTooTall = element.offsetHeight > element.parentElement!.offsetHeight + 1;
        return isTooTall || (isTooWide && !hasEllipsis);
      }

      const layers = elements.map(findLayer);
      return elements.map((element, index) => ({
        text: element.innerText,
        rect: getContentRect(element),
        layerId: layers.indexOf(layers[index]),
        isClipped: isClipped(element),
      }));
    });
}

function rectsIntersect(a: Rect, b: Rect) {
  const overlapWidth = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const overlapHeight = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return overlapWidth > TOLERANCE && overlapHeight > TOLERANCE;
}

async function findSmallTargets(page: Page) {
  const controls = await measureControls(page);
  return controls
    .filter(({ rect }) => Math.min(rect.width, rect.height) < MIN_TARGET_SIZE - TOLERANCE)
    .map(({ label }) => `small target: ${label}`);
}

async function findTextDefects(page: Page) {
  const viewportWidth = page.viewportSize()!.width;
  const texts = await measureTexts(page);
  const defects: string[] = [];
  for (const [index, { text, rect, layerId, isClipped }] of texts.entries()) {
    if (rect.left < -TOLERANCE || rect.right > viewportWidth + TOLERANCE) {
      defects.push(`outside the viewport: ${text}`);
    }
    if (isClipped) defects.push(`clipped: ${text}`);
    if (UNRESOLVED_COPY.test(text)) defects.push(`unresolved copy: ${text}`);
    for (const other of texts.slice(index + 1)) {
      if (other.layerId === layerId && rectsIntersect(rect, other.rect)) {
        defects.push(`overlap: ${text} / ${other.text}`);
      }
    }
  }
  return defects;
}

/** Describes each layout and accessibility defect of the current screen. */
export async function findScreenDefects(page: Page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findTextDefects(page)),
  ];
}
