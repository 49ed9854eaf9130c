import {
  type Address,
  type AddressFieldsRequest,
  refreshCatalog,
  toRequestError,
  useCreateAddressMutation,
  useUpdateAddressMutation,
} from '@app/api';
import { useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';

interface SaveAddress {
  /** Resolves to the request's error, or to undefined on success. */
  saveAddress: (fields: AddressFieldsRequest) => Promise<unknown>;
  savedAddress: Address | undefined;
  isSaving: boolean;
  error: unknown;
}

/** Updates the address that has `addressId`, or creates one without it. */
export function useSaveAddress(addressId: string | undefined): SaveAddress {
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [createAddress, creation] = useCreateAddressMutation();
  const [updateAddress, update] = useUpdateAddressMutation();

  async function saveAddress(fields: AddressFieldsRequest): Promise<unknown> {
    const result = await (addressId
      ? updateAddress({ id: addressId, addressFieldsRequest: fields })
      : createAddress(fields));
    if (result.data) {
      haptics.playSuccess();
    } else if (toRequestError(result.error).code === 'area_inactive') {
      dispatch(refreshCatalog());
    }
    return result.error;
  }

  const { data, isLoading, error } = addressId ? update : creation;
  return { saveAddress, savedAddress: data, isSaving: isLoading, error };
}
