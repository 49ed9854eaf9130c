import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLazyGetDataExportQuery } from '@app/api';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { useToast } from '@app/components/Toast';
import { useErrorMessage } from '@app/i18n';
import { useServices } from '@app/services';
import { tileColors, useTheme } from '@app/theme';

const FILE_NAME = 'tarazu-data.json';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { system } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [fetchDataExport, { isFetching }] = useLazyGetDataExportQuery();

  async function shareDataExport(): Promise<void> {
    const { data, error } = await fetchDataExport();
    // The seller left or signed out in the meantime.
    if (!navigation.isFocused()) {
      return;
    }
    if (error) {
      showToast(getErrorMessage(error));
      return;
    }
    await system
      .shareJsonFile({
        title: t('profile.dataExport.shareTitle'),
        fileName: FILE_NAME,
        json: JSON.stringify(data, null, 2),
      })
      .catch(() => showToast(t('profile.dataExport.shareFailed')));
  }

  return (
    <ListRow
      title={t('profile.dataExport.action')}
      leading={<IconTile icon="download-outline" color={tileColors.slate} />}
      trailing={
        isFetching && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      hasChevron={!isFetching}
      disabled={isFetching}
      onPress={shareDataExport}
    />
  );
}
