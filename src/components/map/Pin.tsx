import type { MapPoint } from '@doorpost/domain';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { theme } from '../../theme';
import type { Box } from './labelLayout';

interface Props {
  tip: MapPoint;
}

export function pinFootprint([x, y]: MapPoint): Box[] {
  const head = { left: x - 13, top: y - 35, right: x + 13, bottom: y - 12 };
  const point = { left: x - 7, top: y - 12, right: x + 7, bottom: y + 2 };
  return [head, point];
}

export function Pin({ tip }: Props): ReactElement {
  return (
    <G transform={`translate(${tip.join(' ')})`}>
      <Ellipse rx={5} ry={2} fill={theme.map.pinShadow} />
      <Path
        d="M0 0C-4 -6 -12.5 -14 -12.5 -22A12.5 12.5 0 0 1 12.5 -22C12.5 -14 4 -6 0 0Z"
        fill={theme.colors.primary}
        stroke={theme.colors.onPrimary}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cy={-22} r={4.5} fill={theme.colors.onPrimary} />
    </G>
  );
}
