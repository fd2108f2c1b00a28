import { useId, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { theme } from '../../theme';

interface Props {
  radius: number;
}

/** The blue gradient, behind its parent's content. */
export const HeroFill: FC<Props> = ({ radius }) => {
  const id = useId();
  return (
    <View aria-hidden style={[styles.fill, { borderRadius: radius }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1={0.05} y1={0} x2={0.95} y2={1}>
            {theme.gradients.hero.map((color, index) => (
              <Stop key={color} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { ...theme.layout.cover, overflow: 'hidden', pointerEvents: 'none' },
});
