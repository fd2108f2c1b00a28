import { useId, type ReactElement, type ReactNode } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import type { TileSlot } from './viewport';

interface Props {
  slot: TileSlot;
  ground: string;
  children: ReactNode;
}

// Tiles that only touch would show a hairline between them.
const OVERLAP = 1;

/** Draws its children in a tile's own units, and hides what reaches past the tile. */
export function TileFrame({ slot, ground, children }: Props): ReactElement {
  const id = useId();
  const { left, top, size, scale } = slot;
  const square = {
    x: Math.floor(left),
    y: Math.floor(top),
    width: Math.ceil(size) + OVERLAP,
    height: Math.ceil(size) + OVERLAP,
  };
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Rect {...square} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>
        <Rect {...square} fill={ground} />
        <G transform={`translate(${left} ${top}) scale(${scale})`}>
          {children}
        </G>
      </G>
    </>
  );
}
