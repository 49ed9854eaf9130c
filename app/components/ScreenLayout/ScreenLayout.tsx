import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Refresh } from '@app/hooks/useRefresh';
import { spacing } from '@app/theme';

import { LargeTitle } from './LargeTitle';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface Props extends Omit<ScreenFrameProps, 'onFooterHeightChange'> {
  refresh?: Refresh;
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
  const refreshControl = useRefreshControl(refresh);
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.lg}
        contentInsetAdjustmentBehavior={header ? 'automatic' : 'never'}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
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
