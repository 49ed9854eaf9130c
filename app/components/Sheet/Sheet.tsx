import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@app/components/Button';
import { Backdrop, Overlay } from '@app/components/Overlay';
import { Footer } from '@app/components/ScreenLayout';
import { Text } from '@app/components/Text';
import { createStylesHook, radii, spacing } from '@app/theme';

interface Props {
  isVisible: boolean;
  title: string;
  headerAction?: ReactNode;
  /** Stays fixed below the scrolling content. */
  footer?: ReactNode;
  /** Also called by a downward swipe, the backdrop and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A bottom sheet for choices. It is in a native modal, so it also covers modal screens on iOS. */
export function Sheet({
  isVisible,
  title,
  headerAction,
  footer,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredHeight = footer ? footerHeight : insets.bottom;
  return (
    <Overlay isVisible={isVisible} label={title} onDismiss={onDismiss}>
      <GestureHandlerRootView style={styles.container}>
        <Backdrop onPress={onDismiss} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          maxDynamicContentSize={height - insets.top - spacing.xl}
          backgroundComponent={null}
          handleComponent={Handle}
          onClose={onDismiss}
          style={styles.sheet}
        >
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <Text role="heading" variant="headline" style={styles.title}>
                {title}
              </Text>
              {headerAction}
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onDismiss}
              />
            </View>
            {children}
            <View style={{ height: coveredHeight }} />
          </BottomSheetScrollView>
        </BottomSheet>
        {footer ? (
          <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
        ) : null}
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.separator,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  handleBar: {
    width: spacing.xxl,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryText,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
