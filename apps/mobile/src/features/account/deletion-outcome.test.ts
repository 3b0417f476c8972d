import { buildHousehold } from '../../../testing/factories';
import { describeDeletionOutcome } from './deletion-outcome';

const members = ['Alex', 'Sam', 'Kim'].map((name) => ({
  id: name.toLowerCase(),
  display_name: name,
}));

test("a sole member's household is deleted", () => {
  const household = buildHousehold({ members: members.slice(0, 1) });

  expect(describeDeletionOutcome(household, 'alex').title).toBe('Flat 3 is deleted too');
});

test('the longest-standing member succeeds the owner', () => {
  const household = buildHousehold({ members, owner_id: 'alex' });

  expect(describeDeletionOutcome(household, 'alex').description).toContain('Sam becomes the owner');
});

test('no successor is named for an ordinary member', () => {
  const household = buildHousehold({ members, owner_id: 'alex' });

  expect(describeDeletionOutcome(household, 'kim').description).toBe(
    'The food you added stays, without your name.',
  );
});
