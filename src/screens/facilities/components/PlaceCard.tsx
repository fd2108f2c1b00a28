import type { Customer, Facility } from '@doorpost/domain';
import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';
import Nfc from 'lucide-react-native/icons/nfc';
import Pencil from 'lucide-react-native/icons/pencil';
import type { FC } from 'react';
import { FacilityMap } from '../../../components/map/FacilityMap';
import { MapCard } from '../../../components/MapCard';
import { IconTile, Row } from '../../../components/ui';
import { formatCoordinates } from '../../../text/coordinates';
import { joinDetails } from '../../../text/words';
import { ButtonRow } from './ButtonRow';

interface Props {
  facility: Facility;
  customer: Customer | undefined;
  editable: boolean;
}

export const PlaceCard: FC<Props> = ({ facility, customer, editable }) => {
  const navigation = useNavigation();
  const facilityId = facility.id;
  const edit = (): void => navigation.navigate('EditFacility', { facilityId });
  const replaceTag = (): void =>
    navigation.navigate('ReplaceTag', { facilityId });

  return (
    <MapCard map={<FacilityMap center={facility} />}>
      <Row
        leading={<IconTile icon={MapPin} />}
        title={facility.name}
        detail={facility.address || formatCoordinates(facility)}
      />
      {customer && (
        <Row
          leading={<IconTile icon={Briefcase} />}
          title={customer.name}
          detail={joinDetails('Customer', customer.contactName)}
        />
      )}
      <Row
        leading={<IconTile icon={Nfc} />}
        title="Tag"
        detail={facility.nfcUid}
      />
      {editable && (
        <ButtonRow
          buttons={[
            { icon: Pencil, title: 'Edit', onPress: edit },
            { icon: Nfc, title: 'Replace tag', onPress: replaceTag },
          ]}
        />
      )}
    </MapCard>
  );
};
