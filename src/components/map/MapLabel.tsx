import type { ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import { theme } from '../../theme';
import type { Label } from './labelLayout';

const { map, type } = theme;
const { fontSize } = type.caption;

const LOOKS = {
  street: { fontFamily: type.caption.fontFamily, fill: map.label },
  house: { fontFamily: type.caption.fontFamily, fill: map.label },
  country: { fontFamily: type.badge.fontFamily, fill: map.label },
  province: { fontFamily: type.note.fontFamily, fill: map.faintLabel },
};

export function MapLabel({ text, kind, middle, angle }: Label): ReactElement {
  const { fontFamily, fill } = LOOKS[kind];
  const centred = {
    fontFamily,
    fontSize,
    textAnchor: 'middle',
    y: fontSize * 0.35,
  } as const;
  const degrees = (angle * 180) / Math.PI;
  return (
    <G transform={`translate(${middle.join(' ')}) rotate(${degrees})`}>
      {kind !== 'house' && (
        <Text
          {...centred}
          fill="none"
          stroke={map.labelHalo}
          strokeWidth={3}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...centred} fill={fill}>
        {text}
      </Text>
    </G>
  );
}
