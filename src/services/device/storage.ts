import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

// The name of the database file. Changing it would strand unsent reports.
export const deviceStorage: KeyValueStorage = createAsyncStorage('doorpost');
