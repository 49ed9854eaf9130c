import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { refreshAll } from '@app/api';
import { Button } from '@app/components/Button';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useRefresh } from '@app/hooks/useRefresh';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux';
import { spacing } from '@app/theme';

import { AreaHeader } from '../components/AreaHeader';
import { PickupSection } from '../components/PickupSection';
import { RatesSection } from '../components/RatesSection';
import { ShortcutTiles } from '../components/ShortcutTiles';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refresh = useRefresh(() => dispatch(refreshAll()));

  return (
    <ScreenLayout
      refresh={refresh}
      footer={
        <Button
          icon="truck-outline"
          label={t('common.bookPickup')}
          onPress={() => navigation.navigate('BookPickup')}
        />
      }
    >
      <View style={styles.sections}>
        <AreaHeader />
        <PickupSection />
        <ShortcutTiles />
        <RatesSection />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm, paddingTop: spacing.sm },
});
