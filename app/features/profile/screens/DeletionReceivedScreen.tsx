import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { IconIllustration } from '@app/components/Illustration';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { Text } from '@app/components/Text';
import type { ScreenProps } from '@app/navigation/routes';

import { DeletionDueCard } from '../components/DeletionDueCard';

export function DeletionReceivedScreen({
  navigation,
  route,
}: ScreenProps<'DeletionReceived'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      footer={
        <Button
          label={t('profile.received.done')}
          onPress={() => navigation.popTo('PhoneEntry')}
        />
      }
    >
      <EmptyState
        illustration={<IconIllustration icon="shield-check-outline" />}
        title={t('profile.received.title')}
        message={t('profile.received.message')}
      />
      <DeletionDueCard dueAt={route.params.deletionDueAt} />
      <Text variant="callout" color="secondaryText" align="center">
        {t('profile.deletion.withdrawal')}
      </Text>
    </ScreenLayout>
  );
}
