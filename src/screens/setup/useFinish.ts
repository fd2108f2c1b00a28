import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';

type Finish = (confirmation: string, leave?: () => void) => Promise<void>;

/** After a change on the server: syncs, so that the list shows it, then confirms and goes back. */
export function useFinish(): Finish {
  const navigation = useNavigation();
  const { pull } = useRuntime();

  return async (confirmation, leave = navigation.goBack) => {
    await pull();
    showToast(confirmation);
    // The user may have gone back during the wait.
    if (navigation.isFocused()) {
      leave();
    }
  };
}
