import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { theme } from '../../theme';

export const PageWash = memo(() => {
  const washId = useId();
  const glowId = useId();
  return (
    <View aria-hidden style={styles.wash}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={washId} x1={0} y1={0} x2={0} y2={1}>
            {theme.gradients.page.map((color, index) => (
              <Stop key={color} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient
            id={glowId}
            gradientUnits="userSpaceOnUse"
            cx={105}
            cy={38}
            r={50}
          >
            <Stop
              offset={0}
              stopColor={theme.gradients.pageGlow}
              stopOpacity={0.6}
            />
            <Stop
              offset={1}
              stopColor={theme.gradients.pageGlow}
              stopOpacity={0}
            />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${washId})`} />
        <Rect width={100} height={100} fill={`url(#${glowId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  wash: { ...theme.layout.cover, pointerEvents: 'none' },
});
