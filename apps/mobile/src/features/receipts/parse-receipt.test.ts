import { parseReceipt } from './parse-receipt';

function parseRows(...rows: string[]) {
  return parseReceipt(rows.map((text) => ({ text })));
}

function parseNames(...rows: string[]) {
  return parseRows(...rows).map(({ name }) => name);
}

describe('purchase rows', () => {
  const expectedMilk = {
    sourceText: 'MILK 2L',
    name: 'Milk',
    categoryName: 'Dairy',
    isFood: true,
    quantity: 2,
    unit: 'l',
    price: 1.45,
  };

  test('keeps a name that is printed beside its price', () => {
    expect(parseRows('MILK 2L 1.45', 'TOTAL 1.45')).toEqual([expectedMilk]);
  });

  test('pairs shuffled lines by their frames', () => {
    const lines = [
      { text: '1.45', frame: { left: 300, top: 130, width: 40, height: 20 } },
      { text: 'TOTAL', frame: { left: 10, top: 130, width: 50, height: 20 } },
      { text: '1.45', frame: { left: 300, top: 100, width: 40, height: 20 } },
      { text: 'MILK 2L', frame: { left: 10, top: 100, width: 70, height: 20 } },
    ];

    expect(parseReceipt(lines)).toEqual([expectedMilk]);
  });

  test.each([[[]], [['', ' ', '***']], [['Dear Sam', 'See you on the 12th']]])(
    'finds nothing in %j',
    (rows) => {
      expect(parseRows(...rows)).toEqual([]);
    },
  );

  test.each([
    ['an address with a food word', ['12 Cherry Lane', 'MILK 1.45', 'BREAD 0.90']],
    ['opening hours', ['Mon-Sat 8.00 - 22.00', 'MILK 1.45', 'BREAD 0.90']],
    ['a dotted date', ['Bristol 03.02.25', 'MILK 1.45', 'BREAD 0.90']],
    ['a dotted phone number', ['Anytown 555.555.0100', 'MILK 1.45', 'BREAD 0.90']],
    [
      'column titles',
      ['QTY DESCRIPTION PRICE TOTAL', '1 MILK £1.45 £1.45 D', '1 BREAD £0.90 £0.90 D'],
    ],
    ['a total above the items', ['Total: $2.35', 'MILK 1.45', 'BREAD 0.90', 'BALANCE DUE 2.35']],
    ['department headings', ['22-DAIRY', 'MILK 1.45', 'BAKERY', 'BREAD 0.90']],
    ['a subtotal between items', ['MILK 1.45', 'SUBTOTAL 1.45', 'BREAD 0.90', 'TOTAL 2.35']],
    ['a misread total', ['MILK 1.45', 'BREAD 0.90', 'T0TAI 2.85', 'XQZ 2.85']],
    ['a double-width total', ['MILK 1.45', 'BREAD 0.90', 'T O T A L 2.35', 'XQZ 2.35']],
    ['a deposit', ['MILK 1.45', 'BOTTLE DEPOSIT 0.10', 'BREAD 0.90']],
    ['an age check', ['MILK 1.45', 'THINK 25 Cashier Confirmed', 'BREAD 0.90']],
    ['a saving without a sign', ['MILK 1.45', 'You Saved 0.50', 'BREAD 0.90']],
    ['an offer that repeats a food', ['MILK 1.45', 'BREAD 0.90', 'BREAD ANY 2 FOR £1 -0.40']],
    ['a tax row', ['MILK 1.45', 'BREAD 0.90', 'TAX 1 7.000 % 0.16']],
    ['a card payment without a total', ['MILK 1.45', 'BREAD 0.90', 'APPLE PAY 2.35']],
    [
      'an advertisement',
      ['MILK 1.45', 'BREAD 0.90', 'TOTAL 2.35', 'CASH 5.00', 'Try our pizza 3.00'],
    ],
  ])('ignores %s', (_description, rows) => {
    expect(parseNames(...rows)).toEqual(['Milk', 'Bread']);
  });

  test('recognizes an unreadable total by its amount', () => {
    expect(parseRows('MILK 1.00', 'BREAD 2.00', 'EGGS 3.50', 'IQXAI 6.50')).toHaveLength(3);
  });

  test('continues after a product that looks like a total', () => {
    expect(parseNames('MILK 1.00', 'ZEN BALANCE 2.00', 'EGGS 3.50', 'TOTAL 6.50')).toEqual([
      'Milk',
      'Eggs',
    ]);
  });

  test.each([
    'TOTAL GREEK YOGHURT 2.10',
    'CASHEWS 2.10',
    'SHAVING GEL 2.10',
    '7UP 2.10',
    'ZORBLAT 2.10',
  ])('keeps %s', (row) => {
    expect(parseRows(row)).toHaveLength(1);
  });

  test('keeps a food whose price was not recognized', () => {
    expect(parseRows('MILK 1.45', 'BREAD', 'EGGS 2.00')[1]).toMatchObject({
      name: 'Bread',
      price: null,
    });
  });

  test('keeps the names when the price column follows them without frames', () => {
    expect(parseNames('MILK', 'ZORBLAT', 'TOTAL', '1.45', '0.90', '2.35')).toEqual([
      'Milk',
      'Zorblat',
    ]);
  });

  test('skips unreadable text above a weight row', () => {
    const candidates = parseRows('MILK 1.45', 'GINGER', 'XQZW', '0.500 kg @ 2.00/kg 1.00');

    expect(candidates).toMatchObject([{ name: 'Milk' }, { name: 'Ginger', price: 1 }]);
  });

  test('joins a name that wraps onto a second line', () => {
    const candidates = parseRows(
      '1 Outdoor Bred Cumberland Pork £3.00',
      'Sausages 400g',
      '1 Milk £1.45',
    );

    expect(candidates.map(({ sourceText }) => sourceText)).toEqual([
      '1 Outdoor Bred Cumberland Pork Sausages 400g',
      '1 Milk',
    ]);
  });

  test.each([
    [['** VOIDED ENTRY **', 'EGGS 2.00-N']],
    [['VOID EGGS -2.00']],
    [['ITEM CANCELLED -2.00']],
  ])('removes the purchase that %j reverses', (rows) => {
    expect(parseNames('EGGS 2.00', 'MILK 1.45', ...rows)).toEqual(['Milk']);
  });
});

describe('prices', () => {
  test.each([
    '£0.99',
    '0,99',
    '.99 F',
    '@.99 A',
    'O.99',
    '0. 99',
    '0.998',
    'EUR0.99',
    '$0.99*',
    '0.99 N F',
  ])('reads %s', (amountText) => {
    expect(parseRows(`MILK ${amountText}`)[0]?.price).toBe(0.99);
  });

  test.each(['-0.50', '0.50-', '0.50-B', '-£0.50', '£-0.50', '($0.50)'])(
    'deducts a discount of %s',
    (amountText) => {
      expect(parseRows('CHEESE 3.00', `CHEESE DEAL ${amountText}`)).toMatchObject([{ price: 2.5 }]);
    },
  );

  test.each([[['CHEESE 3.00 2.50 S']], [['CHEESE 2.50', 'Regular Price 3.00']]])(
    'does not deduct a saving again from %j',
    (rows) => {
      expect(parseRows(...rows, 'Member Savings -0.50')).toMatchObject([{ price: 2.5 }]);
    },
  );

  test('does not deduct a voucher that exceeds the price', () => {
    expect(parseRows('CHEESE 3.00', 'VOUCHER -5.00')).toMatchObject([{ price: 3 }]);
  });
});

describe('quantities', () => {
  test.each([
    [['LEMONS 2 x £0.49 0.98'], 2, 'pcs'],
    [['LEMONS', 'Qty 2 @ $0.49 each 0.98'], 2, 'pcs'],
    [['LEMONS 0.98', '2 @ 0.49'], 2, 'pcs'],
    [['LEMONS 0.98', 'Qty 2 $0.49 ea'], 2, 'pcs'],
    [['2 LEMONS 0.98'], 2, 'pcs'],
    [['LEMONS', '0.490 kg NET @ $2.00/kg 0.98'], 0.49, 'kg'],
    [['LEMONS', '2.00 lb @ 1 lb /0.49 0.98 N'], 0.907, 'kg'],
    [['LEMONS 4PK 0.98'], 4, 'pcs'],
    [['LEMONS 500G 2 @ 0.49 0.98'], 1000, 'g'],
    [['LEMONS 0G 0.98'], 1, 'pcs'],
  ])('reads %j as %d %s', (rows, quantity, unit) => {
    expect(parseRows(...rows)).toMatchObject([{ name: 'Lemons', quantity, unit, price: 0.98 }]);
  });

  test('does not read row numbers as counts', () => {
    const candidates = parseRows('1 MILK 1.45', '2 BREAD 0.90', '3 EGGS 2.00');

    expect(candidates.map(({ quantity }) => quantity)).toEqual([1, 1, 1]);
  });

  test('gives a weight to the name below it when the amounts agree', () => {
    expect(parseRows('MILK 1.45', '0.500 kg @ 2.00/kg', 'LEEKS 1.00')).toMatchObject([
      { quantity: 1, unit: 'pcs' },
      { quantity: 0.5, unit: 'kg' },
    ]);
  });
});

describe('names', () => {
  test.each([
    ['BNLS CHKN BRST', 'Chicken breast'],
    ['ORG BANANAS', 'Bananas'],
    ['SHRP CHDR 8OZ', 'Cheddar'],
    ['BROC CROWNS', 'Broccoli'],
    ['CHICK PEAS', 'Chickpeas'],
    ['GV PNT BUTTR 007874237002 F', 'Peanut butter'],
    ['4011 BANANAS', 'Bananas'],
    ['S/BERRY YOG', 'Strawberry yoghurt'],
    ['WHITE SOURDOUG', 'White sourdough'],
    ['PRSNPS', 'Parsnips'],
    ['SALHON', 'Salmon'],
    ['CARR0TS', 'Carrots'],
    ['CHKNBREAST', 'Chicken breast'],
    ['CREME FRAICHE', 'Crème fraîche'],
    ['CILANTRO', 'Cilantro'],
    ['CONSTRUCTOR', 'Constructor'],
  ])('expands %s to %s', (description, expectedName) => {
    expect(parseNames(`${description} 1.00`)).toEqual([expectedName]);
  });
});

describe('categories', () => {
  test.each([
    [['ORNG JCE 1.00'], 'Drinks'],
    [['FROZEN', 'SPINACH 1.00'], 'Frozen'],
    [['BAKERY', 'ZORBLAT 1.00'], 'Bakery'],
    [['DAIRY', 'ZORBLAT STRAWBERRY 1.00'], 'Dairy'],
    [['DAIRY', 'BACON 1.00'], 'Meat'],
    [['ZORBLAT', '0.500 kg @ 2.00/kg 1.00'], 'Produce'],
    [['ZORBLAT 1.00'], 'Other'],
  ])('categorizes %j as %s', (rows, categoryName) => {
    expect(parseRows(...rows)).toMatchObject([{ categoryName, isFood: true }]);
  });

  test.each([
    [['LEMON WASHING UP LIQ 1.00']],
    [['COCONUT SHAHPOO 1.00']],
    [['HEALTH & BEAUTY', 'ZORBLAT 1.00']],
  ])('marks %j as not food', (rows) => {
    expect(parseRows(...rows)).toMatchObject([{ isFood: false }]);
  });
});
