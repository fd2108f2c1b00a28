import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { FC } from 'react';
import { CardList } from '../../../components/CardList';
import { Button, IconTile, Message } from '../../../components/ui';
import { useCatalogStatus } from '../../../hooks/useCatalogStatus';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCustomers } from '../../../redux/catalog/selectors';
import { countOf, joinDetails } from '../../../text/words';
import { selectFacilityCounts } from '../facilityCounts';
import { ListHeading } from './ListHeading';
import { RowCard } from './RowCard';

export const Customers: FC = () => {
  const { navigate } = useNavigation();
  const customers = useAppSelector(selectCustomers);
  const facilityCounts = useAppSelector(selectFacilityCounts);

  return (
    <CardList
      {...useCatalogStatus()}
      data={customers}
      ListHeaderComponent={
        customers.length > 0 ? (
          <ListHeading
            summary={countOf(customers.length, 'customer')}
            reorder={{ list: 'customers', title: 'Customers', rows: customers }}
          />
        ) : null
      }
      renderItem={({ item: customer }) => (
        <RowCard
          leading={<IconTile icon={Briefcase} />}
          title={customer.name}
          detail={joinDetails(
            countOf(
              facilityCounts.get(customer.id) ?? 0,
              'facility',
              'facilities',
            ),
            customer.contactName,
          )}
          onPress={() => navigate('CustomerForm', { customer })}
        />
      )}
      empty={
        <Message
          icon={Briefcase}
          title="No customers yet"
          text="Each facility belongs to a customer, whom you bill for the work there."
        >
          <Button
            small
            look="tinted"
            title="Add the first customer"
            onPress={() => navigate('CustomerForm')}
          />
        </Message>
      }
    />
  );
};
