import { type ReactElement, useState } from 'react';
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

/** While `hasChanges`, asks before any navigation removes the screen that renders it. */
export function DiscardPrompt({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== undefined}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirm={{
        label: t('common.discard.confirm'),
        onPress: discardChanges,
        isDestructive: true,
      }}
      dismissLabel={t('common.discard.cancel')}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
