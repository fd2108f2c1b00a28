import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { signatureSchema } from './signature';

const aPng = width =>
  PNG.sync.write(new PNG({ width, height: 1 }), { deflateLevel: 0 });
const accepts = bytes =>
  signatureSchema.shape.pngBase64.safeParse(bytes.toString('base64')).success;

test('a PNG is accepted however base64 aligns its end', () => {
  const images = [1, 2, 3].map(aPng);

  expect(new Set(images.map(image => image.length % 3)).size).toBe(3);
  expect(images.map(accepts)).toEqual([true, true, true]);
});

test('a PNG that was cut off is refused', () => {
  expect(accepts(aPng(10).subarray(0, -6))).toBe(false);
});
