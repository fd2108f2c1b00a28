import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deviceSignatureCapture } from './signatureCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const LIMIT = 200 * 1024;

/** The “image” names its size in pixels, and its length shrinks with its area. */
function captureWith({ lengthAtFullSize, screenScale = 3 }) {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(screenScale);
  captureRef.mockImplementation(async (_pad, options) => {
    const scale = Platform.OS === 'ios' ? screenScale : 1;
    const width = options.width * scale;
    const height = options.height * scale;
    return `${width}x${height}`.padEnd(
      (lengthAtFullSize * width * height) / (600 * 360),
    );
  });
  return deviceSignatureCapture.toPngBase64('pad');
}

test('the pad is captured as a PNG in base64', async () => {
  await captureWith({ lengthAtFullSize: 12_000 });
  expect(captureRef).toHaveBeenLastCalledWith(
    'pad',
    expect.objectContaining({ format: 'png', result: 'base64' }),
  );
});

test.each([2, 3])(
  'the image is 600 by 360 pixels on a %ix screen',
  async screenScale => {
    expect(
      await captureWith({ lengthAtFullSize: 12_000, screenScale }),
    ).toMatch(/^600x360/);
  },
);

test('an image of exactly 200 KB keeps its size', async () => {
  expect(await captureWith({ lengthAtFullSize: LIMIT })).toHaveLength(LIMIT);
});

test('a larger image is captured again, smaller', async () => {
  expect(await captureWith({ lengthAtFullSize: LIMIT + 1 })).toMatch(
    /^450x270/,
  );
});

test('an image that never fits is an error', async () => {
  await expect(captureWith({ lengthAtFullSize: 20 * LIMIT })).rejects.toThrow(
    'too large',
  );
});

test('a pad that cannot be captured is an error', async () => {
  captureRef.mockRejectedValue(new Error('No view found'));
  await expect(deviceSignatureCapture.toPngBase64('pad')).rejects.toThrow(
    'No view found',
  );
});
