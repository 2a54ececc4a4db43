import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../deviceServices';

export const storage: KeyValueStorage = createAsyncStorage('fanlight');
