import type { Page } from '@playwright/test';

/** Counts the texts of the drawn map that its selection marker overlaps. */
export async function countCoveredLabels(page: Page) {
  const map = page.getByRole('img', { name: 'Safety map' });
  await map.getByTestId('map-selection').waitFor();
  return map.evaluate((element) => {
    const marker = element.querySelector('[data-testid="map-selection"]').getBoundingClientRect();
    return [...element.querySelectorAll('text')]
      .map((label) => label.getBoundingClientRect())
      .filter(({ left, right }) => left < marker.right && right > marker.left)
      .filter(({ top, bottom }) => top < marker.bottom && bottom > marker.top).length;
  });
}
