import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Nfc from 'lucide-react-native/icons/nfc';
import type { FC } from 'react';
import { Card, IconTile, Pill, Row, Touchable } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsAdmin } from '../../../redux/account/selectors';
import {
  selectCustomers,
  selectFacilities,
  selectHasCatalog,
  selectTaskGroups,
} from '../../../redux/catalog/selectors';
import { theme } from '../../../theme';

/** On an administrator's Home, until the organization can take its first report. */
export const FirstSteps: FC = () => {
  const { navigate } = useNavigation();
  const applies = useAppSelector(
    state => selectIsAdmin(state) && selectHasCatalog(state),
  );
  const hasCustomers = useAppSelector(
    state => selectCustomers(state).length > 0,
  );
  const hasFacilities = useAppSelector(
    state => selectFacilities(state).length > 0,
  );
  const groups = useAppSelector(selectTaskGroups);

  const steps = [
    {
      icon: Briefcase,
      title: 'Add a customer',
      detail: 'Whose buildings do you look after?',
      done: hasCustomers,
      start: () => navigate('CustomerForm'),
    },
    {
      icon: ListChecks,
      title: 'Add tasks',
      detail: 'What gets ticked off on a visit?',
      done: groups.some(group => group.tasks.length > 0),
      start: () =>
        groups[0]
          ? navigate('TaskGroup', { groupId: groups[0].id })
          : navigate('TaskGroupForm'),
    },
    {
      icon: Nfc,
      title: 'Scan a tag',
      detail: 'Register a facility at its door.',
      done: hasFacilities,
      start: () => navigate('Scan'),
    },
  ];
  const doneCount = steps.filter(step => step.done).length;

  if (!applies || doneCount === steps.length) {
    return null;
  }
  return (
    <Card>
      <Row
        heading
        title="First steps"
        trailing={
          <Pill tone="primary" text={`${doneCount} of ${steps.length}`} />
        }
      />
      {steps.map(({ icon, title, detail, done, start }) =>
        done ? (
          <Row
            key={title}
            leading={<IconTile icon={Check} tone="good" />}
            title={title}
            detail="Done"
          />
        ) : (
          <Touchable key={title} hitSlop={theme.spacing.xs} onPress={start}>
            <Row
              leading={<IconTile icon={icon} />}
              title={title}
              detail={detail}
              trailing={
                <ChevronRight color={theme.colors.textSecondary} size={20} />
              }
            />
          </Touchable>
        ),
      )}
    </Card>
  );
};
