import type { FC } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { theme } from '../theme';
import { mark } from '../theme/mark';

export const DoorpostMark: FC = () => (
  <View aria-hidden>
    <Svg width={64} height={64} viewBox="0 0 48 48">
      <Path d={mark.post} fill={theme.colors.onPrimary} fillRule="evenodd" />
      <Path
        d={mark.arcs}
        fill="none"
        stroke={theme.colors.onPrimary}
        strokeWidth={mark.arcWidth}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);
