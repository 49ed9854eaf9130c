import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTextLarge } from '@app/hooks/useIsTextLarge';
import { createStylesHook, spacing } from '@app/theme';

/** With large text, the footer scrolls rather than take more of the window than this. */
const MAX_HEIGHT_FRACTION = 0.35;

interface Props {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

export function Footer({ onHeightChange, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      onLayout={({ nativeEvent }) =>
        onHeightChange?.(nativeEvent.layout.height)
      }
      style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
    >
      {isTextLarge ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scrollContent: { gap: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
