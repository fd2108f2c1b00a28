import type { SignatureCapture } from '../../src/services/signatureCapture';

/** A black squiggle on white, 10 by 6 pixels. */
export const TINY_SIGNATURE =
  'iVBORw0KGgoAAAANSUhEUgAAAAoAAAAGCAAAAADfm1AaAAAAJUlEQVR42j2IAQ4AAAgBXf//s6ZWmB1Yp0rxiEXsZGYNIWuvVQPptwgKmQ+KUQAAAABJRU5ErkJggg==';

/** Jest draws no pixels, so this gives a fixed image. The preview renders the real pad. */
export interface FakeSignatureCapture extends SignatureCapture {
  setFailing(failing: boolean): void;
}

export function createFakeSignatureCapture(): FakeSignatureCapture {
  let failing = false;
  return {
    async toPngBase64() {
      if (failing) {
        throw new Error('Signature capture is switched to failing.');
      }
      return TINY_SIGNATURE;
    },
    setFailing(next) {
      failing = next;
    },
  };
}
