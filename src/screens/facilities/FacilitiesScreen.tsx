import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Nfc from 'lucide-react-native/icons/nfc';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useRef, useState, type FC } from 'react';
import { Keyboard, StyleSheet, type FlatList } from 'react-native';
import { CardList } from '../../components/CardList';
import {
  Button,
  Column,
  Header,
  Message,
  Screen,
  SearchBox,
  SplitPane,
  useIsTablet,
} from '../../components/ui';
import { VacantPane } from '../../components/VacantPane';
import { useCatalogStatus } from '../../hooks/useCatalogStatus';
import { useAppSelector } from '../../hooks/useStore';
import { theme } from '../../theme';
import { FacilityCard } from './components/FacilityCard';
import { FacilityCount } from './components/FacilityCount';
import { FacilityDetail } from './components/FacilityDetail';
import {
  searchFacilities,
  type ListedFacility,
} from '../../redux/catalog/facilityList';
import { selectListedFacilities } from '../../redux/catalog/facilitySelectors';

const NOTHING_OPEN = (
  <VacantPane
    icon={MapPinned}
    title="No facility is open"
    text="A facility’s map, planned tasks and last reports appear here."
  />
);

export const FacilitiesScreen: FC = () => {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const catalogStatus = useCatalogStatus();
  const all = useAppSelector(selectListedFacilities);
  const list = useRef<FlatList<ListedFacility>>(null);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();

  const shown = useMemo(() => searchFacilities(all, query), [all, query]);
  const beside = isTablet
    ? (shown.find(({ id }) => id === chosenId) ?? shown[0])
    : undefined;
  // Remembered, so that the detail stays when a new name moves it down the list.
  if (beside && beside.id !== chosenId) {
    setChosenId(beside.id);
  }

  const open = useCallback(
    (facilityId: string) => {
      Keyboard.dismiss();
      setChosenId(facilityId);
      if (!isTablet) {
        navigation.navigate('FacilityDetail', { facilityId });
      }
    },
    [isTablet, navigation],
  );

  const search = (text: string): void => {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const register = (): void => {
    Keyboard.dismiss();
    navigation.navigate('FacilityForm');
  };

  return (
    <Screen>
      <SplitPane
        detail={
          beside ? (
            <FacilityDetail key={beside.id} facility={beside} />
          ) : (
            NOTHING_OPEN
          )
        }
      >
        <Header large title="Facilities">
          <Button
            small
            icon={Plus}
            title="New"
            label="New facility"
            onPress={register}
          />
        </Header>
        {all.length > 0 && (
          <Column style={styles.search}>
            <SearchBox
              label="Search facilities"
              placeholder="Name, customer, address"
              query={query}
              onChange={search}
            />
          </Column>
        )}
        <CardList
          {...catalogStatus}
          ref={list}
          data={shown}
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => (
            <FacilityCard
              facility={item}
              selected={item === beside}
              onOpen={open}
            />
          )}
          ListHeaderComponent={
            <FacilityCount shown={shown.length} total={all.length} />
          }
          onClearFilters={all.length > 0 ? () => search('') : undefined}
          empty={
            <Message
              icon={Building}
              title="No facilities yet"
              text="Mount a tag at the door and scan it there. The location and the address fill themselves in."
            >
              <Button
                small
                look="tinted"
                icon={Nfc}
                title="Register a facility"
                onPress={register}
              />
            </Message>
          }
        />
      </SplitPane>
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.sm },
});
