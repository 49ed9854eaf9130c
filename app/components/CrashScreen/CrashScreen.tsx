import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/components/EmptyState';
import { IconIllustration } from '@app/components/Illustration';
import { ScreenLayout } from '@app/components/ScreenLayout';

export function CrashScreen({
  resetErrorBoundary,
}: Pick<FallbackProps, 'resetErrorBoundary'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <EmptyState
        illustration={
          <IconIllustration icon="scale-unbalanced" tone="warning" />
        }
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.restart'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </ScreenLayout>
  );
}
