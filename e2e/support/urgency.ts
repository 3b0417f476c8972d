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
