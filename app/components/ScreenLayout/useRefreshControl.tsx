import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { Refresh } from '@app/hooks/useRefresh';
import { useTheme } from '@app/theme';

export function useRefreshControl(
  refresh: Refresh | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        colors={[colors.brand]}
        tintColor={colors.primary}
      />
    )
  );
}
