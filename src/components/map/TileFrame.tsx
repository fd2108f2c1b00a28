import { useId, type ReactElement, type ReactNode } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import type { TileSlot } from './viewport';

interface Props {
  slot: TileSlot;
  children: ReactNode;
}

// Tiles that only touch would show a hairline between them.
const OVERLAP = 2;

/** Draws its children in a tile's own units, and hides what reaches past the tile. */
export function TileFrame({ slot, children }: Props): ReactElement {
  const id = useId();
  const { left, top, size, scale } = slot;
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Rect
            x={Math.floor(left)}
            y={Math.floor(top)}
            width={size + OVERLAP}
            height={size + OVERLAP}
          />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>
        <G transform={`translate(${left} ${top}) scale(${scale})`}>
          {children}
        </G>
      </G>
    </>
  );
}
