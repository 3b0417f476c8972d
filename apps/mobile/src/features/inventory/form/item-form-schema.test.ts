import { itemFormSchema, toFormInput } from './item-form-schema';

function parseForm(overrides: object) {
  return itemFormSchema.safeParse({ ...toFormInput({ name: 'Milk' }), ...overrides });
}

test.each([
  [{ quantity: '1,5' }, { quantity: 1.5 }],
  [{ quantity: '9999' }, { quantity: 9999 }],
  [{ name: ' Whole\tmilk\n' }, { name: 'Whole milk' }],
  [{ name: 'a'.repeat(60) }, { name: 'a'.repeat(60) }],
  [{ note: '  ' }, { note: null }],
  [{ price: '2,5' }, { price: 2.5 }],
  [{ price: '' }, { price: null }],
])('%j is accepted', (input, expected) => {
  expect(parseForm(input).data).toMatchObject(expected);
});

test.each([
  [{ name: '  ' }, 'Give it a name'],
  [{ name: 'a'.repeat(61) }, 'Use 60 characters or fewer'],
  [{ quantity: '1,5,2' }, 'Enter a number, like 2 or 1.5'],
  [{ quantity: '0' }, 'Enter more than 0'],
  [{ quantity: '0.0001' }, 'Enter more than 0'],
  [{ quantity: '10000' }, 'Enter 9,999 or less'],
  [{ price: '£2' }, 'Enter just the amount, like 2.49'],
])('%j is rejected with "%s"', (input, expectedMessage) => {
  expect(parseForm(input).error?.issues).toMatchObject([{ message: expectedMessage }]);
});
