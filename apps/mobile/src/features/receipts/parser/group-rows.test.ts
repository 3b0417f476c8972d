import { groupRows } from './group-rows';

const ROWS = [
  ['SALMON FILLET SKIN ON', '9.39'],
  ['EGGS', '2.10'],
  ['2 @ 1.05'],
  ['SOURDOUGH BLOOMER LOAF', '3.25'],
  ['RED ONIONS', '0.95'],
  ['MATURE CHEDDAR', '4.00'],
];

function createRotatedLines(angleDegrees: number) {
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  return ROWS.flatMap((cells, rowIndex) =>
    cells.map((text, columnIndex) => {
      const textWidth = text.length * 10;
      const x = columnIndex * 340 + textWidth / 2;
      const y = rowIndex * 22;
      const width = textWidth * Math.abs(cosine) + 18 * Math.abs(sine);
      const height = textWidth * Math.abs(sine) + 18 * Math.abs(cosine);
      const left = x * cosine - y * sine - width / 2;
      return { text, frame: { left, top: x * sine + y * cosine - height / 2, width, height } };
    }),
  ).reverse();
}

test.each([0, 4, -4, 12, 90, -90])(
  'restores the rows of a photo turned by %d degrees',
  (angleDegrees) => {
    expect(groupRows(createRotatedLines(angleDegrees))).toEqual(ROWS);
  },
);

test('drops image noise that was recognized as a character', () => {
  const noiseLine = { text: '1', frame: { left: 300, top: 0, width: 2, height: 2 } };

  expect(groupRows([...createRotatedLines(0), noiseLine])).toEqual(ROWS);
});

test('joins a line without words to the row before it when frames are missing', () => {
  const lines = ['EGGS', '007874237002 F', '2.10', 'MILK', '1.45'].map((text) => ({ text }));

  expect(groupRows(lines)).toEqual([
    ['EGGS', '007874237002 F', '2.10'],
    ['MILK', '1.45'],
  ]);
});
