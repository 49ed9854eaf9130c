export { PhoneEntryScreen } from './screens/PhoneEntryScreen';
export { PinVerifyScreen } from './screens/PinVerifyScreen';
export { authSlice, storedAuthSchema } from './slice';
