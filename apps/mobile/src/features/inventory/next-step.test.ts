import { buildItem, TODAY } from '../../../testing/factories';
import { getNextStep } from './next-step';

const expiredSpinach = buildItem({ name: 'Spinach', daysLeft: -1 });
const salmon = buildItem({ name: 'Salmon', daysLeft: 0 });
const milk = buildItem({ name: 'Milk', daysLeft: 2 });

test.each([
  ['Use Salmon today', [expiredSpinach, salmon, milk]],
  ['Use Milk within 2 days', [milk]],
  ['Use Cheddar today', [buildItem({ name: 'Extra mature farmhouse cheddar', daysLeft: 0 })]],
  ['Spinach expired', [expiredSpinach]],
  ['Nothing needs using yet', []],
])('the title reads "%s"', (expectedTitle, expiringItems) => {
  expect(getNextStep(expiringItems, TODAY).title).toBe(expectedTitle);
});

test('the message counts the other urgent items', () => {
  const { message } = getNextStep([expiredSpinach, salmon, milk], TODAY);

  expect(message).toBe('1 more to use soon, 1 expired');
});
