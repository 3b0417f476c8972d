import { buildHousehold } from '../../../testing/factories';
import { buildInviteMessage, inviteCodeSchema } from './invite-code';

test.each(['K7MQ4TZP', 'k7mq 4tzp', ' K7MQ-4TZP\n', 'K7MQ–4TZP', 'K7MQ\u00a04TZP\u200b'])(
  '%j is read as K7MQ4TZP',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7MQ4TZP');
  },
);

test('a pasted invitation is read as its code', () => {
  const message = buildInviteMessage(buildHousehold({ name: 'Flat 3: upstairs' }));

  expect(inviteCodeSchema.parse(message)).toBe('K7MQ4TZP');
});

test.each(['', 'K7MQ 4TZ', 'K7MQ 4TZP2'])('%j is refused for its length', (text) => {
  expect(inviteCodeSchema.safeParse(text).error?.issues[0]?.message).toBe(
    "Enter the code's 8 letters and numbers",
  );
});
