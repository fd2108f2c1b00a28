import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Text, Touchable } from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { theme } from '../../../theme';
import { PLANNED_SECTION, type TaskSection } from '../taskSections';
import { CardSlice } from './CardSlice';

interface Props {
  draftId: string;
  section: TaskSection;
  open: boolean;
  onToggle(): void;
}

export const SectionHeading: FC<Props> = ({
  draftId,
  section,
  open,
  onToggle,
}) => {
  const done =
    useDraftValue(
      draftId,
      draft =>
        section.tasks.filter(task => draft.entries[task.key]?.done).length,
    ) ?? 0;
  const Chevron = open ? ChevronUp : ChevronDown;

  return (
    <CardSlice first last={!open} highlighted={section.id === PLANNED_SECTION}>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.heading}>
        <Text variant="heading" style={theme.layout.fill}>
          {section.title}
        </Text>
        <Pill
          tone={done > 0 ? 'good' : 'neutral'}
          text={`${done} of ${section.tasks.length}`}
        />
        <Chevron color={theme.colors.textSecondary} size={22} />
      </Touchable>
    </CardSlice>
  );
};

const styles = StyleSheet.create({
  heading: {
    ...theme.layout.row,
    gap: theme.spacing.md,
    minHeight: theme.size.mainTarget,
    paddingVertical: theme.spacing.sm,
  },
});
