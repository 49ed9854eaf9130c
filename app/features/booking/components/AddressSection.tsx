import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListAddressesQuery } from '@app/api';
import { Badge } from '@app/components/Badge';
import { RequestErrorBanner } from '@app/components/Banner';
import { TextButton } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { ListRow, RadioIndicator } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionTitle } from '@app/components/SectionTitle';
import { SkeletonList } from '@app/components/Skeleton';
import { useAddressFormats } from '@app/features/addresses';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { useServices } from '@app/services';
import { tileColors } from '@app/theme';

import { isAddressServed, selectAddress, selectAreas } from '../selectors';
import { addressSelected } from '../slice';
import { selectAddressError } from '../validation';
import type { SectionProps } from './sectionProps';

export function AddressSection({ isValidated }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { formatLabel, formatLine } = useAddressFormats();
  const { data: addresses, error, isError, refetch } = useListAddressesQuery();
  const areas = useAppSelector(selectAreas);
  const selectedId = useAppSelector(state => selectAddress(state)?.id);
  const addressError = useAppSelector(selectAddressError);
  const errorMessage =
    addressError && (isValidated || addressError !== 'required')
      ? t(`booking.address.errors.${addressError}`)
      : undefined;

  function openAddressForm(): void {
    navigation.navigate('AddressForm', { isForBooking: true });
  }

  function renderContent(): ReactElement {
    if (!addresses) {
      return isError ? (
        <RequestErrorBanner error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={1} />
      );
    }
    if (addresses.length === 0) {
      return (
        <ListSection error={errorMessage}>
          <ListRow
            leading={<IconTile icon="home-plus" color={tileColors.amber} />}
            title={t('booking.address.addFirst')}
            subtitle={t('booking.address.addFirstHint')}
            hasChevron
            onPress={openAddressForm}
          />
        </ListSection>
      );
    }
    return (
      <ListSection
        role="radiogroup"
        aria-label={t('booking.address.title')}
        error={errorMessage}
      >
        {addresses.map(address => {
          const isSelected = address.id === selectedId;
          const isServed = isAddressServed(address, areas);
          return (
            <ListRow
              key={address.id}
              role="radio"
              aria-checked={isSelected}
              disabled={!isServed}
              leading={<RadioIndicator isSelected={isSelected} />}
              title={formatLabel(address.label)}
              titleColor={isServed ? 'text' : 'secondaryText'}
              subtitle={formatLine(address)}
              trailing={
                !isServed && (
                  <Badge
                    tone="warning"
                    label={t('booking.address.notServed')}
                  />
                )
              }
              onPress={() => {
                haptics.playSelection();
                dispatch(addressSelected(address.id));
              }}
            />
          );
        })}
      </ListSection>
    );
  }

  return (
    <>
      <SectionTitle
        title={t('booking.address.title')}
        trailing={
          addresses?.length ? (
            <TextButton
              label={t('booking.address.addNew')}
              onPress={openAddressForm}
            />
          ) : null
        }
      />
      {renderContent()}
    </>
  );
}
