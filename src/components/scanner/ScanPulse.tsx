import Check from 'lucide-react-native/icons/check';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import { useEffect, useState, type FC } from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { theme } from '../../theme';
import { HeroFill, useReducedMotion } from '../ui';

interface Props {
  read: boolean;
}

const RING_SHARES = [1, 0.76, 0.54];
const CORE_SHARE = 0.34;

const square = (side: number) => ({ width: side, height: side });

export const ScanPulse: FC<Props> = ({ read }) => {
  const { width, height } = useWindowDimensions();
  const size = Math.min(330, width * 0.84, height * 0.4);
  const still = useReducedMotion() || read;
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) {
      return;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 2200,
        easing: Easing.inOut(Easing.sin),
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, still]);

  const scale = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.9, 1],
  });
  const CoreIcon = read ? Check : SmartphoneNfc;

  return (
    <View aria-hidden style={[theme.layout.center, square(size)]}>
      {RING_SHARES.map(share => (
        <Animated.View
          key={share}
          style={[
            styles.ring,
            square(size * share),
            { transform: [{ scale }] },
          ]}
        />
      ))}
      <View style={[theme.layout.center, square(size * CORE_SHARE)]}>
        <HeroFill radius={theme.radius.round} />
        <View>
          <CoreIcon color={theme.colors.onPrimary} size={size * 0.16} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.pulse,
  },
});
