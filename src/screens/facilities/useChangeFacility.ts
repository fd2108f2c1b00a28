import type { FacilityChange } from '@doorpost/domain';
import { useChangeFacilityMutation } from '../../api/facilities';
import { toFailure } from '../../api/serverApi';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { facilityEdited } from '../../redux/catalog/slice';

/** Gives a message if the change failed. */
type ChangeFacility = (change: FacilityChange) => Promise<string | undefined>;

export function useChangeFacility(id: string): ChangeFacility {
  const dispatch = useAppDispatch();
  const { pull } = useRuntime();
  const [changeFacility] = useChangeFacilityMutation();

  return async change => {
    const { data, error } = await changeFacility({ ...change, id });
    if (error) {
      return toFailure(error).message;
    }
    dispatch(facilityEdited(data));
    await pull();
  };
}
