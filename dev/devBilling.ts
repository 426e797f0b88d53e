import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeBilling, type FakeBilling } from './fakeBilling';

const STORAGE_KEY = 'dev/billing';

/** Returns the fake billing service with its mode and its subscription persisted across reloads. */
export function createDevBilling(): FakeBilling {
  const billing = createFakeBilling();
  void AsyncStorage.getItem(STORAGE_KEY).then((text) => {
    if (text !== null) billing.store.setState(JSON.parse(text));
    billing.store.subscribe((state) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  });
  return billing;
}
