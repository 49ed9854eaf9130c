export const PhoneEntryScreen = (): null => null;
export const PinVerifyScreen = (): null => null;
export { authSlice, storedAuthSchema } from './slice';
