import type { Locator, Page } from '@playwright/test';

/** Scrolls only the nearest scrollable ancestor of `locator`, until `locator` is at its top edge. */
export function scrollToElement(locator: Locator): Promise<void> {
  return locator.evaluate((element) => {
    let scroller = element.parentElement;
    while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
      scroller = scroller.parentElement;
    }
    scroller?.scrollBy(
      0,
      element.getBoundingClientRect().top - scroller.getBoundingClientRect().top
    );
  });
}

export function scrollToHeading(page: Page, name: string | RegExp): Promise<void> {
  return scrollToElement(page.getByRole('heading', { name }));
}

/** Playwright scrolls `overflow: hidden` ancestors to reach a target, which no gesture can do. */
export function resetHiddenOverflowScroll(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });
}
