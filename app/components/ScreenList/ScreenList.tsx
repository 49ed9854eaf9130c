import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@app/components/ScreenLayout';
import type { Refresh } from '@app/hooks/useRefresh';
import { spacing } from '@app/theme';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'getItemType'
  | 'initialScrollIndex'
  | 'keyExtractor'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'renderItem'
  | 'testID'
> {
  ref?: Ref<FlashListRef<Item>>;
  refresh?: Refresh;
  /** Whether the frame has a footer, which already clears the safe area. */
  hasFooter?: boolean;
  /** Scrolls with the list, above its first row. */
  children?: ReactNode;
}

// Rows that are inserted at the top must come into view, not push the list's offset.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** The virtualized content of a `ScreenFrame`. */
export function ScreenList<Item>({
  refresh,
  hasFooter,
  children,
  ...listProps
}: Props<Item>): ReactElement {
  const refreshControl = useRefreshControl(refresh);
  const { bottom } = useSafeAreaInsets();

  return (
    <FlashList
      {...listProps}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      contentInsetAdjustmentBehavior="automatic"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: (hasFooter ? 0 : bottom) + spacing.xl },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
