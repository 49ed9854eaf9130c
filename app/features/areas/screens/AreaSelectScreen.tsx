import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@app/components/Banner';
import { TextButton } from '@app/components/Button';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { Text } from '@app/components/Text';
import type { ScreenProps } from '@app/navigation/routes';
import { signOut, useAppDispatch } from '@app/redux';
import { spacing } from '@app/theme';

import { AreaFinder } from '../components/AreaFinder';
import { AreasLoader } from '../components/AreasLoader';
import { useSaveArea } from '../hooks/useSaveArea';

export function AreaSelectScreen({
  route,
}: ScreenProps<'AreaSelect' | 'FirstAreaSelect'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { saveArea, currentAreaId, savingAreaId, error } = useSaveArea();
  const isFirstUse = route.name === 'FirstAreaSelect';
  return (
    <ScreenLayout
      header={
        isFirstUse
          ? undefined
          : { title: t('areas.changeTitle'), variant: 'large' }
      }
      footer={error ? <RequestErrorBanner error={error} /> : null}
    >
      {isFirstUse && (
        <Text role="heading" variant="title" style={styles.title}>
          {t('areas.firstTitle')}
        </Text>
      )}
      <AreasLoader>
        {areas => (
          <AreaFinder
            areas={areas}
            selectedAreaId={currentAreaId}
            savingAreaId={savingAreaId}
            onSelect={saveArea}
          />
        )}
      </AreasLoader>
      {isFirstUse && (
        <TextButton
          label={t('areas.wrongNumber')}
          onPress={() => dispatch(signOut())}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs },
});
