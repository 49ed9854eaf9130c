import type { ComponentProps, ReactElement } from 'react';

import { TextField } from '@app/components/TextInput';

import type { InputField } from '../addressForm';
import { useAddressField } from '../hooks/useAddressField';

interface Props extends ComponentProps<typeof TextField> {
  name: InputField;
}

export function AddressTextField({ name, ...inputProps }: Props): ReactElement {
  const { ref, value, error, onChange, onBlur } = useAddressField(name);
  return (
    <TextField
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
