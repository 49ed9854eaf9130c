import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@app/services/types';

export const storage: KeyValueStorage = createAsyncStorage('tarazu');
