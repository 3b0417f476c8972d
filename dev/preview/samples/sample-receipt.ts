const CHARACTER_WIDTH_PX = 18;
const LINE_HEIGHT_PX = 30;
const ROW_PITCH_PX = 42;
const LEFT_EDGE_PX = 60;
const RIGHT_EDGE_PX = 720;

const PRINTED_ROWS: [text: string, amount?: string][] = [
  ['ORCHARD LANE GROCERS'],
  ['12 Market Street, Bristol'],
  ['Tel 0117 496 0123'],
  ['BNLS CHKN BRST', '5.49'],
  ['ORG BANANAS', '1.35'],
  ['SHRP CHDR 8OZ', '3.20'],
  ['BROC CROWNS', '0.95'],
  ['PLN BAGELS 6CT', '1.90'],
  ['Member saving', '-0.40'],
  ['CHICK PEAS', '0.65'],
  ['CHICK PEAS', '0.65'],
  ['UNSLTD BTR', '2.10'],
  ['LEMON WASHING UP LIQ', '1.25'],
  ['KITCHEN ROLL 2PK', '2.50'],
  ['TOTAL', '19.64'],
  ['VISA CONTACTLESS', '19.64'],
  ['Thank you for shopping with us'],
];

function createLine(text: string, rowIndex: number, alignment: 'left' | 'right') {
  const width = text.length * CHARACTER_WIDTH_PX;
  const left = alignment === 'left' ? LEFT_EDGE_PX : RIGHT_EDGE_PX - width;
  return { text, frame: { left, top: rowIndex * ROW_PITCH_PX, width, height: LINE_HEIGHT_PX } };
}

/** The amounts follow all of the text, because text recognition reports each column as a block. */
export const SAMPLE_RECEIPT_LINES = [
  ...PRINTED_ROWS.map(([text], rowIndex) => createLine(text, rowIndex, 'left')),
  ...PRINTED_ROWS.flatMap(([, amount], rowIndex) =>
    amount === undefined ? [] : [createLine(amount, rowIndex, 'right')],
  ),
];
