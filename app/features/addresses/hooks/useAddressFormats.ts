import { useTranslation } from 'react-i18next';

import type { PostalAddress } from '@app/api';
import { useLocalizedName } from '@app/i18n';

import { isPresetLabel } from '../labels';

interface AddressFormats {
  /** Translates a preset label, and returns the seller's own label unchanged. */
  formatLabel: (label: string) => string;
  /** `42, 5th Cross, Indiranagar 560038` */
  formatLine: (address: PostalAddress) => string;
}

export function useAddressFormats(): AddressFormats {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  return {
    formatLabel: label =>
      isPresetLabel(label) ? t(`addresses.labels.${label}`) : label,
    formatLine: ({ line1, areaName, areaNameHi, pincode }) =>
      `${line1}, ${getName({ name: areaName, nameHi: areaNameHi })} ${pincode}`,
  };
}
