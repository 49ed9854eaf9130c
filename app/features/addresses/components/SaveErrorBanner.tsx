import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toRequestError } from '@app/api';
import { Banner, RequestErrorBanner } from '@app/components/Banner';

import { listRefusedFields } from '../addressForm';

/** Explains a failed save, unless the error is shown at a field. */
export function SaveErrorBanner({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  if (listRefusedFields(error).length > 0) {
    return null;
  }
  return toRequestError(error).code === 'address_in_use' ? (
    <Banner
      tone="error"
      icon="truck-outline"
      message={t('addresses.form.inUse')}
    />
  ) : (
    <RequestErrorBanner error={error} />
  );
}
