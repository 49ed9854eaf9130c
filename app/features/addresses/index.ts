export const AddressesScreen = (): null => null;
export const AddressFormScreen = (): null => null;
export { useAddressFormats } from './hooks/useAddressFormats';
