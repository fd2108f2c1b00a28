import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Nfc from 'lucide-react-native/icons/nfc';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Text, Touchable } from '../../../components/ui';
import { theme } from '../../../theme';

export const ScanHero: FC = () => {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Scan')}>
      <HeroCard style={styles.hero}>
        <View style={styles.tile}>
          <Nfc color={theme.colors.primary} size={30} />
        </View>
        <View style={theme.layout.row}>
          <View style={theme.layout.fill}>
            <Text variant="display" color="onPrimary">
              Scan facility tag
            </Text>
            <Text color="onPrimary">Every report starts at the door</Text>
          </View>
          <ArrowRight color={theme.colors.onPrimary} size={26} />
        </View>
      </HeroCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  hero: { minHeight: 196 },
  tile: {
    ...theme.layout.center,
    width: 60,
    height: 60,
    borderRadius: 18,
    backgroundColor: theme.colors.surface,
  },
});
