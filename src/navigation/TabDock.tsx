import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  TAB_ROLE,
  Text,
  Touchable,
  useDockStyle,
  type Icon,
} from '../components/ui';
import { theme } from '../theme';
import type { TabRoutes } from '../types/routes';

const TABS: Record<keyof TabRoutes, { title: string; TabIcon: Icon }> = {
  Home: { title: 'Home', TabIcon: House },
  Facilities: { title: 'Facilities', TabIcon: Building },
  Reports: { title: 'Reports', TabIcon: FileText },
  OpenTasks: { title: 'Open tasks', TabIcon: CalendarClock },
  Setup: { title: 'Setup', TabIcon: Settings },
};

export const TabDock: FC<BottomTabBarProps> = ({ state, navigation }) => (
  <View style={useDockStyle()}>
    <View role="tablist" style={styles.tabs}>
      {state.routes.map((route, index) => {
        const { title, TabIcon } = TABS[route.name as keyof TabRoutes];
        const selected = index === state.index;
        const color = selected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.iconTile, selected && styles.selectedTile]}>
              <TabIcon color={theme.colors[color]} size={22} />
            </View>
            {/* Five labels fill a small phone, so like the system's tabs they do not grow. */}
            <Text
              variant={selected ? 'badge' : 'caption'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 600,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  iconTile: {
    ...theme.layout.center,
    width: 54,
    height: 32,
    borderRadius: 12,
    backgroundColor: theme.colors.surface,
  },
  selectedTile: { backgroundColor: theme.colors.primaryTint },
});
