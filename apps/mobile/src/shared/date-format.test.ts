import type * as DateFormatModule from './date-format';
import { formatDate } from './date-format';

test.each([
  ['2027-01-10', 'Sun 10 Jan'],
  ['2028-01-10', '10 Jan 2028'],
])('formatDate formats %s as %s', (date, expected) => {
  expect(formatDate(date, '2027-01-08')).toBe(expected);
});

describe('after travel from Los Angeles to London', () => {
  let dateFormat: typeof DateFormatModule;

  // Jest cannot change the time zone of Date, so the module is loaded with another default for Intl.
  beforeAll(() => {
    const { DateTimeFormat } = Intl;
    const constructorSpy = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) =>
          new DateTimeFormat(locale, { timeZone: 'America/Los_Angeles', ...options }),
      );
    jest.isolateModules(() => {
      dateFormat = jest.requireActual('./date-format');
    });
    constructorSpy.mockRestore();
  });

  test.each([
    ['formatDate', 'Mon 1 Feb'],
    ['formatShortDate', '1 Feb'],
    ['formatFullDate', '1 February 2027'],
    ['formatMonth', 'Feb'],
  ] as const)('%s keeps the calendar date', (functionName, expectedText) => {
    expect(dateFormat[functionName]('2027-02-01', '2027-01-08')).toBe(expectedText);
  });

  test('formatTime returns the time in London', () => {
    expect(dateFormat.formatTime(new Date('2027-07-01T07:00:00Z'))).toBe('08:00');
  });
});
