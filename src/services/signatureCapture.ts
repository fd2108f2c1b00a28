import type { View } from 'react-native';

/** The pad has this shape on every screen, and its strokes are kept in these units. */
export const SIGNATURE_SIZE = { width: 600, height: 360 } as const;

export interface SignatureCapture {
  /** Renders the pad as a base64 PNG of at most 200 KB, or rejects. */
  toPngBase64(pad: View): Promise<string>;
}
