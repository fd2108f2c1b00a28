import { theme } from '../../src/theme';
import { mark } from '../../src/theme/mark';

// An adaptive icon's layers are 108 wide. A launcher shows the middle 72 of them.
const CANVAS = 108;
const SHOWN = 72;
const BLEED = (CANVAS - SHOWN) / 2;
const MARK_WIDTH = 45;
const MARK_SCALE = MARK_WIDTH / mark.size;
const MARK_OFFSET = (CANVAS - MARK_WIDTH) / 2;
// 140°, as on Home's hero.
const GRADIENT = { x1: 21, y1: 15, x2: 87, y2: 93 };

const white = theme.colors.onPrimary;
const [light, middle, dark] = theme.gradients.hero;

const CORNER_RADIUS = { square: 0, rounded: 16, circle: SHOWN / 2 };
export type Shape = keyof typeof CORNER_RADIUS;

export function iconSvg(shape: Shape): string {
  const { x1, y1, x2, y2 } = GRADIENT;
  return `<svg viewBox="${BLEED} ${BLEED} ${SHOWN} ${SHOWN}" style="position: fixed; inset: 0">
    <linearGradient id="hero" gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">
      <stop offset="0" stop-color="${light}" />
      <stop offset="0.5" stop-color="${middle}" />
      <stop offset="1" stop-color="${dark}" />
    </linearGradient>
    <rect x="${BLEED}" y="${BLEED}" width="${SHOWN}" height="${SHOWN}" rx="${CORNER_RADIUS[shape]}" fill="url(#hero)" />
    <g transform="translate(${MARK_OFFSET} ${MARK_OFFSET}) scale(${MARK_SCALE})">
      <path d="${mark.post}" fill="${white}" fill-rule="evenodd" />
      <path d="${mark.arcs}" fill="none" stroke="${white}" stroke-width="${mark.arcWidth}" stroke-linecap="round" />
    </g>
  </svg>`;
}

const vectorDrawable = (content: string): string =>
  `<!-- Written by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="${CANVAS}dp"
    android:height="${CANVAS}dp"
    android:viewportWidth="${CANVAS}"
    android:viewportHeight="${CANVAS}">${content}
</vector>
`;

export const androidBackground = vectorDrawable(`
    <path android:pathData="M0 0h${CANVAS}v${CANVAS}H0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="${GRADIENT.x1}"
                android:startY="${GRADIENT.y1}"
                android:endX="${GRADIENT.x2}"
                android:endY="${GRADIENT.y2}"
                android:startColor="${light}"
                android:centerColor="${middle}"
                android:endColor="${dark}" />
        </aapt:attr>
    </path>`);

export const androidForeground = vectorDrawable(`
    <group
        android:translateX="${MARK_OFFSET}"
        android:translateY="${MARK_OFFSET}"
        android:scaleX="${MARK_SCALE}"
        android:scaleY="${MARK_SCALE}">
        <path
            android:pathData="${mark.post}"
            android:fillColor="${white}"
            android:fillType="evenOdd" />
        <path
            android:pathData="${mark.arcs}"
            android:strokeColor="${white}"
            android:strokeWidth="${mark.arcWidth}"
            android:strokeLineCap="round" />
    </group>`);
