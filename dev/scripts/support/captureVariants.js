import path from 'node:path';

const LAYOUT_DELAY_MS = 200;
const LARGE_TEXT_SCALE = 1.3;
const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const WIDE_SIZE = { width: 1280, height: 844 };

function setLanguage(page, language) {
  return page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    Object.defineProperty(navigator, 'language', { value: languageTag, configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
}

/** A browser has no system font scale, so this multiplies the size of each text element and input as a phone would. */
function scaleText(page, scale) {
  return page.evaluate((factor) => {
    const measurements = [...document.querySelectorAll('[dir="auto"], input, textarea')].map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, isIcon: /feather|ionicons/i.test(fontFamily) };
    });
    for (const { element, fontSize, lineHeight } of measurements.filter(({ isIcon }) => !isIcon)) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}

async function saveScreenshot(page, directory, name) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(directory, `${name}.png`) });
}

async function captureSize(page, directory, size) {
  await page.setViewportSize(size);
  for (const language of ['en', 'zh']) {
    await setLanguage(page, language);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, directory, `${size.width}-${language}-${colorScheme}`);
    }
  }
}

/** Saves the page in both languages and themes, at `width` if that is given, or else at each size and in large text. */
export async function captureVariants(page, { directory, width }) {
  if (width) return captureSize(page, directory, { ...WIDE_SIZE, width });
  for (const size of PHONE_SIZES) await captureSize(page, directory, size);

  await page.setViewportSize(PHONE_SIZES[0]);
  await setLanguage(page, 'en');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, directory, 'large-text');
  await scaleText(page, 1 / LARGE_TEXT_SCALE);

  return captureSize(page, directory, WIDE_SIZE);
}
