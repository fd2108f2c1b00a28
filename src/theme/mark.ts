/** A doorway with a tag on its post, and three NFC arcs, in a square of `size`. */
export const mark = {
  size: 48,
  /** Filled by the even-odd rule, so that the tag is a hole. */
  post: 'M4.5 4h17a3.5 3.5 0 0 1 3.5 3.5v34.7a1.8 1.8 0 0 1-1.8 1.8h-5.4a1.8 1.8 0 0 1-1.8-1.8V7.6H4.6v34.6a1.8 1.8 0 0 1-3.6 0V7.5A3.5 3.5 0 0 1 4.5 4zM20.5 21.6a2.4 2.4 0 1 0 0 4.8a2.4 2.4 0 1 0 0-4.8z',
  arcs: 'M30 18.8a10.8 10.8 0 0 1 0 10.4M36 14.7a18 18 0 0 1 0 18.6M42 10.6a25.3 25.3 0 0 1 0 26.8',
  arcWidth: 3.6,
} as const;
