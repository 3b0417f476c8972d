import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** On the 320-point viewport, as little room for text as 200% leaves on a 430-point phone. */
const LARGE_TEXT_SCALE = 1.5;

/** Browsers have no system font scale, so this enlarges each text outside tabs and badges. */
function enlargeText(scale: number): void {
  const fixedSizeText = '[role=tablist] *, [role=radiogroup] *, [data-testid=badge] *';
  const elements = document.querySelectorAll<HTMLElement>(
    `:is([dir=auto], input, textarea):not([data-enlarged], ${fixedSizeText})`,
  );
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    element.dataset.enlarged = '';
  }
}

/** Saves `screenshots/<variant>/<name>.png`, and fails the test on a serious accessibility fault. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  if (variant === 'large-text') await page.evaluate(enlargeText, LARGE_TEXT_SCALE);
  await page.mouse.move(0, 0);

  // The screen has settled once two captures in a row are identical.
  const options = {
    path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
    animations: 'disabled',
  } as const;
  await expect(async () => {
    const previousImage = await page.screenshot(options);
    expect(previousImage.equals(await page.screenshot(options))).toBe(true);
  }).toPass({ timeout: 20_000 });

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${name}: ${id}: ${node.html}`));
  expect.soft(seriousViolations).toEqual([]);
}
