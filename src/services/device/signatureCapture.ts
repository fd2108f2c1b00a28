import { MAX_SIGNATURE_BASE64_LENGTH } from '@doorpost/domain';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SIGNATURE_SIZE, type SignatureCapture } from '../signatureCapture';

// A dense scribble may be too large at full size.
const SCALES = [1, 0.75, 0.5, 0.25];

export const deviceSignatureCapture: SignatureCapture = {
  async toPngBase64(pad) {
    // The size is asked for in pixels on Android, and in points on iOS.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    for (const scale of SCALES) {
      const png = await captureRef(pad, {
        format: 'png',
        result: 'base64',
        width: (SIGNATURE_SIZE.width * scale) / pixelsPerUnit,
        height: (SIGNATURE_SIZE.height * scale) / pixelsPerUnit,
      });
      if (png.length <= MAX_SIGNATURE_BASE64_LENGTH) {
        return png;
      }
    }
    throw new Error('The signature image is too large.');
  },
};
