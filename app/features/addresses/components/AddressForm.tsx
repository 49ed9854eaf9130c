import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Address, AddressFieldsRequest } from '@app/api';
import { Button } from '@app/components/Button';
import { DiscardPrompt } from '@app/components/Dialog';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { selectUser, useAppSelector } from '@app/redux';

import {
  addressFormSchema,
  createBlankValues,
  listRefusedFields,
  toFormValues,
} from '../addressForm';
import { useSaveAddress } from '../hooks/useSaveAddress';
import { AddressTextField } from './AddressTextField';
import { AreaField } from './AreaField';
import { LabelSection } from './LabelSection';
import { LocationPinSection } from './LocationPinSection';
import { OfflineBanner } from './OfflineBanner';
import { SaveErrorBanner } from './SaveErrorBanner';

interface Props extends Pick<ComponentProps<typeof ScreenLayout>, 'header'> {
  /** Omit it to create an address. */
  address?: Address;
  /** Must be stable, because an effect calls it. */
  onSaved: (address: Address) => void;
}

export function AddressForm({ header, address, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const sellerAreaId = useAppSelector(state => selectUser(state)?.areaId ?? '');
  const { saveAddress, savedAddress, isSaving, error } = useSaveAddress(
    address?.id,
  );
  const form = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: address
      ? toFormValues(address)
      : createBlankValues(sellerAreaId),
  });

  // An effect runs after the discard prompt has stopped blocking navigation.
  useEffect(() => {
    if (savedAddress) {
      onSaved(savedAddress);
    }
  }, [savedAddress, onSaved]);

  async function submitFields(fields: AddressFieldsRequest): Promise<void> {
    const saveError = await saveAddress(fields);
    for (const [name, message] of listRefusedFields(saveError)) {
      form.setError(name, { message }, { shouldFocus: true });
    }
  }

  const footer = (
    <>
      {error ? <SaveErrorBanner error={error} /> : <OfflineBanner />}
      <Button
        label={t('addresses.form.save')}
        isBusy={isSaving}
        onPress={form.handleSubmit(submitFields)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScreenLayout header={header} footer={footer}>
        <LabelSection />
        <ListSection header={t('addresses.form.addressHeader')}>
          <AddressTextField
            name="line1"
            label={t('addresses.form.line1')}
            placeholder={t('addresses.form.line1Example')}
            autoCapitalize="words"
            autoComplete="street-address"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('landmark')}
          />
          <AddressTextField
            name="landmark"
            label={t('addresses.form.landmark')}
            placeholder={t('addresses.form.landmarkExample')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('pincode')}
          />
          <AreaField address={address} />
          <AddressTextField
            name="pincode"
            label={t('addresses.form.pincode')}
            placeholder={t('addresses.form.pincodeExample')}
            autoComplete="postal-code"
            inputMode="numeric"
          />
        </ListSection>
        <LocationPinSection />
      </ScreenLayout>
      <DiscardPrompt hasChanges={form.formState.isDirty && !savedAddress} />
    </FormProvider>
  );
}
