import type { MapPoint } from '@doorpost/domain';
import { theme } from '../../theme';
import { isInView, type Size } from './viewport';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Label {
  text: string;
  kind: 'street' | 'house' | 'country' | 'province';
  middle: MapPoint;
  /** Clockwise, in radians. */
  angle: number;
}

/** The places where one label could go, best first. */
export type LabelChoices = Label[];

const { fontSize } = theme.type.caption;
const PADDING = 2;
// Chinese, Japanese and Korean characters are as wide as they are high.
const FIRST_WIDE_CHARACTER = '\u2E80';

/** An estimate, since SVG text cannot be measured before it is drawn. */
export function textWidth(text: string): number {
  const widthOf = (character: string) => {
    if (character >= FIRST_WIDE_CHARACTER) {
      return 1;
    }
    return character === character.toLowerCase() ? 0.52 : 0.7;
  };
  return [...text].reduce((sum, next) => sum + widthOf(next) * fontSize, 0);
}

/** A row of small squares, which follows a slanted label more closely than one box would. */
function footprintOf({ text, middle, angle }: Label): Box[] {
  const length = Math.max(0, textWidth(text) - fontSize);
  const steps = Math.max(1, Math.ceil(length / fontSize));
  const half = fontSize / 2 + PADDING;
  return Array.from({ length: steps + 1 }, (_, step) => {
    const along = (step / steps - 0.5) * length;
    const x = middle[0] + along * Math.cos(angle);
    const y = middle[1] + along * Math.sin(angle);
    return { left: x - half, top: y - half, right: x + half, bottom: y + half };
  });
}

const overlap = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export function contains(box: Box, [x, y]: MapPoint): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

/** A label where it stands, or else moved aside by up to `reach`. */
export function choicesAround(label: Label, reach: number): LabelChoices {
  const [x, y] = label.middle;
  const aside = [reach / 2, reach].flatMap((shift): MapPoint[] => [
    [x, y + shift],
    [x - shift, y],
    [x + shift, y],
    [x, y - shift],
  ]);
  return [label, ...aside.map(middle => ({ ...label, middle }))];
}

/** Gives each label in turn its best free place. One that finds none is left out. */
export function layOutLabels(
  wanted: LabelChoices[],
  view: Size,
  reserved: Box[],
): Label[] {
  const taken = [...reserved];
  const isFree = (box: Box) =>
    isInView(view, [box.left, box.top]) &&
    isInView(view, [box.right, box.bottom]) &&
    !taken.some(other => overlap(box, other));

  const placed: Label[] = [];
  for (const choices of wanted) {
    const label = choices.find(choice => footprintOf(choice).every(isFree));
    if (label) {
      placed.push(label);
      taken.push(...footprintOf(label));
    }
  }
  return placed;
}
