import type { Address } from '@app/api';
import type { Scenario } from '@app/testing/createTestRuntime';
import { homeAddress } from '@app/testing/fixtures';

export const addressList: Scenario = {
  routes: [{ name: 'Profile' }, { name: 'Addresses' }],
};

export const newAddressForm: Scenario = {
  routes: [{ name: 'Addresses' }, { name: 'AddressForm' }],
};

export function createEditScenario(address: Address): Scenario {
  return {
    data: { addresses: [address] },
    routes: [
      { name: 'Addresses' },
      { name: 'AddressForm', params: { addressId: address.id } },
    ],
  };
}

export const longAddress: Address = {
  ...homeAddress,
  id: 'address-godown',
  label: 'Sri Lakshmi Venkateshwara Traders godown',
  line1: 'Flat 1204, Tower B, Prestige Shantiniketan Residency, 100 Feet Road',
  landmark: 'Behind the government primary school',
  lat: 12.9784,
  lng: 77.6408,
};
