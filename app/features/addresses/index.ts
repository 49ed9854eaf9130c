export { useAddressFormats } from './hooks/useAddressFormats';
export { AddressesScreen } from './screens/AddressesScreen';
export { AddressFormScreen } from './screens/AddressFormScreen';
