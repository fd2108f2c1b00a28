import { PNG } from 'pngjs';
import { SIGNATURE_SIZE } from '../../src/services/signatureCapture';
import { createDice, type Dice } from './dice';

interface Point {
  x: number;
  y: number;
}

const { width, height } = SIGNATURE_SIZE;
const MARGIN = 60;
const BASELINE = 235;
const PEN_RADIUS = 2.4;
const INK = 30;
const PAPER = 255;
const STEPS_PER_LETTER = 400;

function letterHeight(letter: string, dice: Dice): number {
  if (/[A-Z]/.test(letter)) {
    return dice.between(125, 160);
  }
  if (/[bdfhklt]/.test(letter)) {
    return dice.between(80, 110);
  }
  return /[gjpqy]/.test(letter) ? -dice.between(55, 75) : dice.between(22, 44);
}

/** One slanted loop or hump a letter, and a tail: the way a hurried hand writes. */
function penPath(name: string): Point[] {
  const dice = createDice(Buffer.from(name).reduce((sum, byte) => sum + byte));
  const slant = dice.between(20, 45) / 100;
  const rise = dice.between(2, 9) / 100;
  const swings = [...name.replaceAll(' ', '').slice(0, 11)].map(letter => {
    const tall = letterHeight(letter, dice);
    const size = Math.abs(tall);
    return {
      tall,
      wide: dice.between(20, 28) + size / 6,
      loop: (size * dice.between(8, 22)) / 100,
    };
  });

  const path: Point[] = [];
  let left = 0;
  for (const { tall, wide, loop } of [
    ...swings,
    { tall: 8, wide: 70, loop: 0 },
  ]) {
    for (let step = 0; step < STEPS_PER_LETTER; step++) {
      const part = step / STEPS_PER_LETTER;
      const up = (tall * (1 - Math.cos(2 * Math.PI * part))) / 2;
      const along = left + wide * part + loop * Math.sin(2 * Math.PI * part);
      path.push({ x: along + up * slant, y: -up - along * rise });
    }
    left += wide;
  }
  const stretch = (width - 2 * MARGIN) / left;
  return path.map(({ x, y }) => ({ x: MARGIN + x * stretch, y: BASELINE + y }));
}

function pressPen(greys: Buffer, pen: Point): void {
  const reach = Math.ceil(PEN_RADIUS);
  for (let y = Math.round(pen.y) - reach; y <= pen.y + reach; y++) {
    for (let x = Math.round(pen.x) - reach; x <= pen.x + reach; x++) {
      const cover = Math.min(1, PEN_RADIUS - Math.hypot(x - pen.x, y - pen.y));
      const at = y * width + x;
      greys[at] = Math.min(greys[at] ?? PAPER, PAPER - cover * (PAPER - INK));
    }
  }
}

/** An invented signature for `name`, as a base64 PNG. */
export function signatureOf(name: string): string {
  const image = new PNG({ width, height });
  image.data = Buffer.alloc(width * height, PAPER);
  penPath(name).forEach(pen => pressPen(image.data, pen));
  return PNG.sync
    .write(image, {
      inputColorType: 0,
      inputHasAlpha: false,
      colorType: 0,
      filterType: 0,
    })
    .toString('base64');
}
