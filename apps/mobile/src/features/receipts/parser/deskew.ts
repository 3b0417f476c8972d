export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextBox {
  text: string;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

const MAX_SLOPE = 0.3;
const SLOPE_STEP = 0.005;
const MIN_LONG_LINE_LENGTH = 8;
/** The vertical distance, in text heights, at which two boxes stop counting as aligned. */
const ALIGNMENT_TOLERANCE = 0.5;
/** The vertical distance, in text heights, over which curled paper has about one slope. */
const LOCAL_WINDOW = 6;
/** How far, in text heights, a local slope may diverge from the page's across the page's width. */
const MAX_LOCAL_DEVIATION = 0.7;
/** Example: `1.45` */
const DECIMAL_PATTERN = /\d[.,]\d\d/;

export function calculateMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Neighbouring boxes of one row may overlap by about a character. */
export function isLeftOf(left: TextBox, right: TextBox): boolean {
  const gap = right.centerX - left.centerX - (left.width + right.width) / 2;
  return gap > -Math.min(left.height, right.height, left.width / 2, right.width / 2);
}

/** Turns the boxes of a sideways photo so that the amounts are on the right. */
function rotateUpright(boxes: TextBox[]): TextBox[] {
  const longBoxes = boxes.filter((box) => box.text.length >= MIN_LONG_LINE_LENGTH);
  if (calculateMedian(longBoxes.map((box) => box.height - box.width)) <= 0) return boxes;
  const amountBoxes = boxes.filter((box) => DECIMAL_PATTERN.test(box.text));
  const getMedianY = (group: TextBox[]): number => calculateMedian(group.map((box) => box.centerY));
  const direction = getMedianY(amountBoxes) > getMedianY(longBoxes) ? 1 : -1;
  return boxes.map((box) => ({
    text: box.text,
    centerX: box.centerY * direction,
    centerY: -box.centerX * direction,
    width: box.height,
    height: box.width,
  }));
}

/** An axis-aligned frame around sloping text is taller than the text by slope × width. */
function shearBox(box: TextBox, slope: number, pivotX: number): TextBox {
  return {
    ...box,
    centerY: box.centerY - slope * (box.centerX - pivotX),
    height: box.height - Math.abs(slope) * box.width,
  };
}

/**
 * Returns 1 when slope leaves all text equally tall. Alignment alone cannot tell the true slope
 * from one that pairs each name with the amount of the next row.
 */
function scoreHeightUniformity(boxes: TextBox[], slope: number): number {
  const heights = boxes.map((box) => shearBox(box, slope, 0).height);
  const medianHeight = calculateMedian(heights);
  if (medianHeight <= 0) return 0;
  const deviation = calculateMedian(heights.map((height) => Math.abs(height - medianHeight)));
  return (medianHeight / (medianHeight + deviation)) ** 2;
}

/** Returns a function that scores, from 0 to 1, how well box continues a row at a slope. */
function createAlignmentScorer(box: TextBox, boxes: TextBox[]): (slope: number) => number {
  const neighbours = boxes.filter(
    (other) =>
      isLeftOf(other, box) &&
      Math.abs(box.centerY - other.centerY) < MAX_SLOPE * (box.centerX - other.centerX),
  );
  return (slope) =>
    neighbours.reduce((bestScore, other) => {
      const offset = box.centerY - other.centerY - slope * (box.centerX - other.centerX);
      const tolerance = ALIGNMENT_TOLERANCE * Math.min(box.height, other.height);
      return Math.max(bestScore, 1 - (offset / tolerance) ** 2);
    }, 0);
}

/** Searches outwards from centerSlope, so that a tie keeps the nearer slope. */
function findBestSlope(
  centerSlope: number,
  radius: number,
  scoreSlope: (slope: number) => number,
): number {
  let best = { slope: centerSlope, score: scoreSlope(centerSlope) };
  for (let offset = SLOPE_STEP; offset <= radius; offset += SLOPE_STEP) {
    for (const slope of [centerSlope - offset, centerSlope + offset]) {
      const score = scoreSlope(slope);
      if (score > best.score) best = { slope, score };
    }
  }
  return best.slope;
}

/** Returns the lines as boxes in which one printed row has one centerY. */
export function deskewLines(lines: { text: string; frame: Frame }[]): TextBox[] {
  const boxes = rotateUpright(
    lines.map(({ text, frame: { left, top, width, height } }) => ({
      text,
      centerX: left + width / 2,
      centerY: top + height / 2,
      width,
      height,
    })),
  );
  const scorers = boxes.map((box) => ({ box, scoreSlope: createAlignmentScorer(box, boxes) }));
  const sumScores = (group: typeof scorers, slope: number): number =>
    group.reduce((sum, { scoreSlope }) => sum + scoreSlope(slope), 0);
  const pageSlope = findBestSlope(
    0,
    MAX_SLOPE,
    (slope) => sumScores(scorers, slope) * scoreHeightUniformity(boxes, slope),
  );

  const centers = boxes.map((box) => box.centerX);
  const pivotX = calculateMedian(centers);
  const textHeight = calculateMedian(boxes.map((box) => shearBox(box, pageSlope, 0).height));
  const pageWidth = Math.max(...centers) - Math.min(...centers) + 1;
  const localRadius = Math.min(MAX_SLOPE, (MAX_LOCAL_DEVIATION * textHeight) / pageWidth);
  return boxes.map((box) => {
    const nearby = scorers.filter(
      (scorer) => Math.abs(scorer.box.centerY - box.centerY) < LOCAL_WINDOW * textHeight,
    );
    const localSlope = findBestSlope(pageSlope, localRadius, (slope) => sumScores(nearby, slope));
    return shearBox(box, localSlope, pivotX);
  });
}
