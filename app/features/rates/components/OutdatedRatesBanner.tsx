import type { ReactElement } from 'react';

import { OutdatedBanner } from '@app/components/Banner';

import { useCatalog } from '../hooks/useCatalog';

export function OutdatedRatesBanner(): ReactElement | null {
  const { catalog, error, refetch } = useCatalog();
  if (!catalog) {
    return null;
  }
  return (
    <OutdatedBanner
      subject="rates"
      hasReadFailed={error !== undefined}
      onRetry={refetch}
    />
  );
}
