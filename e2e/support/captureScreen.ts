import type { Page } from '@playwright/test';

const MAX_CAPTURE_COUNT = 8;

/** Captures the page until two images are equal, so that no transition is caught halfway. */
export async function captureStableScreen(page: Page, outputPath: string): Promise<void> {
  // A face that failed to load rejects, so that no image shows a fallback font.
  await page.evaluate(() => Promise.all(Array.from(document.fonts, (face) => face.load())));
  await page.mouse.move(0, 0);

  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}
