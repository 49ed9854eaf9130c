import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@app/components/Button';
import { Dialog } from '@app/components/Dialog';
import { signOut, useAppDispatch } from '@app/redux';
import { sizes } from '@app/theme';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <TextButton
        label={t('profile.signOut.action')}
        onPress={() => setIsDialogVisible(true)}
        style={styles.button}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirm={{
          label: t('profile.signOut.action'),
          onPress: () => dispatch(signOut()),
        }}
        dismissLabel={t('profile.signOut.cancel')}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: sizes.row } });
