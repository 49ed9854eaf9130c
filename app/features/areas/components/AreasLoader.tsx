import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Area, useListAreasQuery } from '@app/api';
import { EmptyState, ErrorState } from '@app/components/EmptyState';
import { IconIllustration } from '@app/components/Illustration';
import { SkeletonList } from '@app/components/Skeleton';
import { sizes } from '@app/theme';

interface Props {
  children: (areas: Area[]) => ReactElement;
}

/** Renders `children` once there are areas, and the loading, error or empty state until then. */
export function AreasLoader({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: areas, error, isFetching, refetch } = useListAreasQuery();
  if (areas?.length) {
    return children(areas);
  }
  if (error && !isFetching) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!areas || isFetching) {
    return <SkeletonList rowCount={7} leadingSize={sizes.largeIcon} />;
  }
  return (
    <EmptyState
      illustration={<IconIllustration icon="map-outline" tone="warning" />}
      title={t('areas.none.title')}
      message={t('areas.none.message')}
      action={{ label: t('common.retry'), onPress: () => refetch() }}
    />
  );
}
