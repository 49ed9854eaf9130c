import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type ClosedStatus, useListClosedOrdersInfiniteQuery } from '@app/api';
import { ErrorText } from '@app/components/ErrorText';
import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { useErrorMessage } from '@app/i18n';
import { spacing, useTheme } from '@app/theme';

/** Loads on a tap, not on scroll, so that a long Completed group cannot push Cancelled out of reach. */
export function NextPageRow({
  status,
}: {
  status: ClosedStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const { fetchNextPage, isFetching, isFetchNextPageError, error } =
    useListClosedOrdersInfiniteQuery(status, {
      refetchOnMountOrArgChange: false,
    });

  return (
    <>
      <ListRow
        title={t(`orders.list.showOlder.${status}`)}
        titleColor="primary"
        trailing={
          isFetching ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
            />
          ) : (
            <Icon name="chevron-down" color="primary" />
          )
        }
        disabled={isFetching}
        onPress={() => fetchNextPage()}
      />
      {isFetchNextPageError && (
        <ErrorText message={getErrorMessage(error)} style={styles.error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
