import { type ControllerRenderProps, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  AddressFormValues,
  FieldErrorKey,
  InputField,
} from '../addressForm';

interface AddressField extends ControllerRenderProps<
  AddressFormValues,
  InputField
> {
  /** In the seller's words. */
  error: string | undefined;
}

/** Connects one input to the enclosing address form. */
export function useAddressField(name: InputField): AddressField {
  const { t } = useTranslation();
  const { field, fieldState } = useController<AddressFormValues, InputField>({
    name,
  });
  const errorKey = fieldState.error?.message as FieldErrorKey | undefined;
  return { ...field, error: errorKey && t(`addresses.errors.${errorKey}`) };
}
