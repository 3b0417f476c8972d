import { expect, type Locator } from '@playwright/test';

const BADGE_COLORS = {
  red: 'rgb(253, 231, 227)',
  orange: 'rgb(255, 235, 210)',
  green: 'rgb(234, 245, 218)',
};

export async function expectUrgency(
  card: Locator,
  urgency: keyof typeof BADGE_COLORS,
): Promise<void> {
  await expect(card.getByTestId('badge')).toHaveCSS('background-color', BADGE_COLORS[urgency]);
}

export async function swipeCardOpen(card: Locator): Promise<void> {
  await card.hover();
  const box = await card.boundingBox();
  if (!box) throw new Error('card has no bounding box');
  const { mouse } = card.page();
  const centerY = box.y + box.height / 2;
  await mouse.move(box.x + box.width * 0.8, centerY);
  await mouse.down();
  await mouse.move(box.x, centerY, { steps: 8 });
  await mouse.up();
}
