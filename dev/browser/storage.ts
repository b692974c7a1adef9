import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { STORAGE_NAME } from '../../device/storageName';

export const appStorage = createAsyncStorage(STORAGE_NAME);

Object.assign(window, { appStorage });
