import { type ReactElement, type Ref, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@app/theme';

import { LargeTitle } from './LargeTitle';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props extends Omit<ScreenFrameProps, 'onFooterHeightChange'> {
  /** The result of `useRefresh`. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling screen that keeps the focused input above the keyboard and the footer. */
export function ScreenLayout({
  refresh,
  scrollRef,
  children,
  ...frameProps
}: Props): ReactElement {
  const { header, footer, isFullBleed } = frameProps;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.lg}
        contentInsetAdjustmentBehavior={header ? 'automatic' : 'never'}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          refresh && (
            <RefreshControl
              refreshing={refresh.isRefreshing}
              onRefresh={refresh.onRefresh}
              colors={[colors.brand]}
              tintColor={colors.primary}
            />
          )
        }
        contentContainerStyle={[
          styles.content,
          !isFullBleed && styles.margins,
          { paddingBottom: (footer ? 0 : bottom) + spacing.xl },
        ]}
      >
        {header?.variant === 'large' && <LargeTitle title={header.title} />}
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  margins: { paddingHorizontal: spacing.lg },
});
