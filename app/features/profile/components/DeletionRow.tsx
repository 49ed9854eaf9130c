import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestDeletionMutation } from '@app/api';
import { RequestErrorBanner } from '@app/components/Banner';
import { Dialog } from '@app/components/Dialog';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { useAppDispatch } from '@app/redux';
import { tileColors } from '@app/theme';

import { finishDeletionRequest } from '../finishDeletionRequest';
import { IconLine } from './IconLine';

export function DeletionRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [requestDeletion, { isLoading, error, reset }] =
    useRequestDeletionMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const { data } = await requestDeletion();
    dispatch(finishDeletionRequest(data !== undefined));
  }

  function openDialog(): void {
    reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <ListRow
        title={t('profile.deletion.action')}
        titleColor="error"
        leading={<IconTile icon="trash-can-outline" color={tileColors.red} />}
        onPress={openDialog}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('profile.deletion.title')}
        confirm={{
          label: t('profile.deletion.confirm'),
          isDestructive: true,
          isBusy: isLoading,
          onPress: confirmDeletion,
        }}
        dismissLabel={t('profile.deletion.cancel')}
        onDismiss={() => setIsDialogVisible(false)}
      >
        <IconLine
          icon="account-remove-outline"
          text={t('profile.deletion.erasure')}
        />
        <IconLine
          icon="truck-remove-outline"
          text={t('profile.deletion.orders')}
        />
        <IconLine icon="undo-variant" text={t('profile.deletion.withdrawal')} />
        {error ? <RequestErrorBanner error={error} /> : null}
      </Dialog>
    </>
  );
}
