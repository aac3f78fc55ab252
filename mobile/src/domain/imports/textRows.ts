export interface Point {
  x: number;
  y: number;
}

export interface RecognizedLine {
  text: string;
  /** Clockwise from the top left of the text. */
  corners: readonly [Point, Point, Point, Point];
}

interface ProjectedLine {
  text: string;
  left: number;
  middle: number;
  height: number;
}

/** The direction of the text, in radians. Longer lines weigh more. */
function getTextAngle(lines: readonly RecognizedLine[]): number {
  const sumAlong = (axis: keyof Point) =>
    lines.reduce((sum, { corners }) => sum + corners[1][axis] - corners[0][axis], 0);
  return Math.atan2(sumAlong('y'), sumAlong('x'));
}

function projectLine({ text, corners }: RecognizedLine, angle: number): ProjectedLine {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const offsets = corners.map(({ x, y }) => y * cos - x * sin);
  const [top, bottom] = [Math.min(...offsets), Math.max(...offsets)];
  const left = corners[0].x * cos + corners[0].y * sin;
  return { text, left, middle: (top + bottom) / 2, height: bottom - top };
}

/**
 * Returns one line of text for each visual row, with tabs between the lines that share a row. The
 * recognizer reports a table column by column, which would separate each term from its meaning.
 */
export function joinTextRows(lines: readonly RecognizedLine[]): string {
  const angle = getTextAngle(lines);
  const projectedLines = lines.map((line) => projectLine(line, angle));
  const rows: ProjectedLine[][] = [];
  for (const line of projectedLines.sort((a, b) => a.middle - b.middle)) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && line.middle - first.middle < (first.height + line.height) / 4) row.push(line);
    else rows.push([line]);
  }
  return rows
    .map((row) => row.sort((a, b) => a.left - b.left).map(({ text }) => text))
    .map((texts) => texts.join('\t'))
    .join('\n');
}
