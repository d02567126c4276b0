import { expect, type Page } from '@playwright/test';
import { matchCopy, matchCopyPrefix } from './copy';
import { getButton, getRadio } from './locators';

export function getResultList(page: Page) {
  return page.getByTestId('results').filter({ visible: true });
}

/** The mounted rows. The list recycles them, so their DOM order is not their visual order. */
export function getResultRows(page: Page) {
  return getResultList(page).getByTestId('result');
}

export function getResultRow(page: Page, productId: string) {
  return getResultRows(page).filter({ has: page.getByTestId(`open:${productId}`) });
}

export function openResult(page: Page, productId: string) {
  return getResultList(page).getByTestId(`open:${productId}`).click();
}

export async function saveResult(page: Page, productId: string) {
  const row = getResultRow(page, productId);
  await row.getByLabel(matchCopyPrefix('common.save')).click();
  await expect(row.getByLabel(matchCopyPrefix('saved.unsave'))).toBeVisible();
}

export function openSortOptions(page: Page) {
  return getButton(page, matchCopyPrefix('results.sortedBy', { sort: '' })).click();
}

export async function selectSort(page: Page, label: string) {
  await openSortOptions(page);
  await getRadio(page, label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectResultCount(page: Page, count: number) {
  const status = getResultList(page).getByRole('status');
  await expect(status).toHaveText(matchCopy('results.count', { count }));
}

export function scrollResultsToEnd(page: Page) {
  return getResultList(page).evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });
}

/** Scrolls through the whole list, and returns every row in visual order. */
export async function readAllRows(page: Page) {
  await expect(getResultRows(page).first()).toBeVisible();
  return getResultList(page).evaluate(async (list) => {
    const rowsById = new Map<string, { id: string; premium: string; text: string }>();
    for (;;) {
      const viewport = list.getBoundingClientRect();
      const visibleRows = [...list.querySelectorAll<HTMLElement>('[data-testid=result]')]
        .map((row) => ({ row, rect: row.getBoundingClientRect() }))
        .filter(({ rect }) => rect.bottom > viewport.top && rect.top < viewport.bottom)
        .sort((a, b) => a.rect.top - b.rect.top);
      for (const { row } of visibleRows) {
        const openButton = row.querySelector<HTMLElement>('[data-testid^="open:"]')!;
        const id = openButton.dataset.testid!.replace('open:', '');
        const premium = row.querySelector<HTMLElement>('[data-testid=premium]')!.innerText;
        rowsById.set(id, { id, premium, text: row.innerText });
      }
      const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
      if (isAtEnd && !list.querySelector('[role=progressbar]')) return [...rowsById.values()];
      // Scrolling no further than the last rendered row skips none, however slow rendering is.
      const lastRow = visibleRows.at(-1);
      if (lastRow) list.scrollTop += Math.min(200, lastRow.rect.top - viewport.top);
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    }
  });
}
