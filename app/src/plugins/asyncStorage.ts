import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../lib/ports/storage';

export const asyncStorage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const pairs = await AsyncStorage.multiGet(keys);
    return new Map(pairs.flatMap(([key, text]) => (text == null ? [] : [[key, text]])));
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
