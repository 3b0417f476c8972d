import { parseDateLabel } from './parse-date-label';

const TODAY = '2027-01-10';

function parseLabel(text: string, locale = 'en-GB') {
  return parseDateLabel(text, { locale, today: TODAY });
}

describe('formats', () => {
  test.each([
    'USE BY 15.03.27',
    '15/03/2027',
    '15-3-2027',
    '15. 03. 2027',
    '15 03 2027',
    '15 03 27',
    '2027.03.15',
    '2027 03 15',
    '27.03.15',
    '03/15/27',
    '20270315',
    '15032027',
    'EXP 150327',
    'BEST BEFORE 15:03:27',
    '15 MAR 2027',
    '15MAR27',
    '15th March 2027',
    'MAR 15, 2027',
    'MAR152027',
    'MAR 15 27',
    'MAR1527',
    '2027-MAR-15',
    'BB/MA 2027 MR 15',
    '27 MR 15',
  ])('reads %j', (text) => {
    expect(parseLabel(text)).toEqual(['2027-03-15']);
  });

  test.each([
    'BEST BEFORE END FEB 2028',
    'BEST BYFEB2028',
    '02/2028',
    '2028.02',
    'BBE 02/28',
    'BBE 02 2028',
    'BBE 02 28',
    'EXP 202802',
  ])('reads %j as the last day of the month', (text) => {
    expect(parseLabel(text)[0]).toBe('2028-02-29');
  });

  test.each([
    ['BEST BEFORE 15 MAR', '2027-03-15'],
    ['SELL BY MAR 15', '2027-03-15'],
    ['USE BY 18/01', '2027-01-18'],
    ['USE BY 09 JAN', '2027-01-09'],
    ['USE BY 30 DEC', '2026-12-30'],
  ])('infers the year of %j', (text, expectedDate) => {
    expect(parseLabel(text)).toEqual([expectedDate]);
  });

  test('reads a date that has passed', () => {
    expect(parseLabel('BEST BEFORE 15/03/24')).toEqual(['2024-03-15']);
  });
});

describe('languages', () => {
  test.each([
    'À consommer avant le 15 août 2027',
    'Mindestens haltbar bis 15. August 2027',
    'Consumir antes del 15 de agosto de 2027',
    'Scad. 15 AGO 27',
    'Baik sebelum 15 OGOS 2027',
    '賞味期限 ２０２７年８月１５日',
    '소비기한 2027년 08월 15일',
  ])('reads %j', (text) => {
    expect(parseLabel(text)).toEqual(['2027-08-15']);
  });
});

describe('recognition errors', () => {
  test.each([
    'EXP I5.1O.2O27',
    '2O27/l0/15',
    '1S.10.27',
    '15 0CT 2027',
    '150CT27',
    'I5 OCT 2O27',
    '15,10,2027',
    '15·10·27',
    'EXP:2027/1015',
    '1510/2027',
    '15/1072027',
    'BESTBY20271015KA',
    '15/10/202713:35',
    '15/10/2713:35',
    '13:3515/10/2027',
    '15/10/27B19',
    '15 OCT\n2027',
  ])('recovers the date in %j', (text) => {
    expect(parseLabel(text)).toEqual(['2027-10-15']);
  });
});

describe('ambiguous field order', () => {
  test.each([
    ['en-GB', ['2027-04-03', '2027-03-04']],
    ['en-US', ['2027-03-04', '2027-04-03']],
  ])('lists the usual order of %s first', (locale, expectedDates) => {
    expect(parseLabel('03/04/27', locale)).toEqual(expectedDates);
  });

  test('reads the year first in Japan', () => {
    expect(parseLabel('28.03.27', 'ja-JP')[0]).toBe('2028-03-27');
  });

  test('prefers the legend on the pack to the locale', () => {
    expect(parseLabel('BEST BEFORE (DD/MM/YY) 03/04/27', 'en-US')[0]).toBe('2027-04-03');
  });
});

describe('several codes on one label', () => {
  test.each([
    'MFG 2027.01.02 EXP 2027.03.15',
    'EXP 15/03/27\nPR0D 15/12/2026',
    'PROD:\nEXP:\n15/12/2026\n15/03/2027',
    'EXP:\nMFG:\n15/03/2027\n15/12/2026',
    '151226\n15032027',
    '2026.11.20-2027.03.15',
    '20.11.2026-15.03.2027',
    'LOT 200527\n150327',
    'EXP 15/03/2027\n04:03:28',
    'Display until 13 MAR Use by 15 MAR',
    'USE BY 15 MAR 12:27',
    'L123 12 15 MAR 27',
  ])('selects the expiry date of %j', (text) => {
    expect(parseLabel(text)[0]).toBe('2027-03-15');
  });
});

describe('labels without an expiry date', () => {
  test.each([
    '',
    'BEST BEFORE: SEE LID',
    'BEST BEFORE 24/09/202',
    'EXP 31/02/2027',
    'PACKED ON 08/01/2027',
    '5012345678900',
    '12:03:27',
    'NET WT 12.03 OZ',
    '£12.03',
    'Tel 0800 123 456',
    'Pack of 12 MAY CONTAIN NUTS',
    'Regulation 10/2011',
  ])('finds nothing in %j', (text) => {
    expect(parseLabel(text)).toEqual([]);
  });
});
