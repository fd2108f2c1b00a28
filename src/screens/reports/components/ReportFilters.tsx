import type { FilterChoices } from '@doorpost/domain';
import { useMemo, type FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFilterChoicesQuery } from '../../../api/reports';
import { toFailure } from '../../../api/serverApi';
import { ChoiceChip } from '../../../components/filters/ChoiceChip';
import { FilterBar } from '../../../components/filters/FilterBar';
import { SiteChips } from '../../../components/filters/SiteChips';
import { LoadFailure } from '../../../components/LoadFailure';
import { theme } from '../../../theme';
import { toChipChoices, type Filters } from '../filters';
import { PeriodChip } from './PeriodChip';

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

const NO_CHOICES: FilterChoices = { customers: [], facilities: [], users: [] };

export const ReportFilters: FC<Props> = ({ filters, onChange }) => {
  const { data, isError, error, refetch } = useFilterChoicesQuery();
  const choices = useMemo(() => toChipChoices(data ?? NO_CHOICES), [data]);
  const change = (part: Filters): void => onChange({ ...filters, ...part });

  const notLoaded = isError ? (
    <LoadFailure failure={toFailure(error)} onRetry={refetch} />
  ) : (
    <ActivityIndicator
      aria-label="Loading"
      color={theme.colors.primary}
      style={styles.spinner}
    />
  );
  const loading = { onOpen: refetch, placeholder: data ? null : notLoaded };

  return (
    <FilterBar>
      <PeriodChip
        period={filters.period}
        onChange={period => change({ period })}
      />
      <SiteChips
        {...loading}
        choices={choices}
        filters={filters}
        onChange={change}
      />
      <ChoiceChip
        {...loading}
        label="Caretaker"
        choices={choices.caretakers}
        chosen={filters.caretaker}
        onChange={caretaker => change({ caretaker })}
      />
    </FilterBar>
  );
};

const styles = StyleSheet.create({
  spinner: { height: 3 * theme.size.mainTarget },
});
