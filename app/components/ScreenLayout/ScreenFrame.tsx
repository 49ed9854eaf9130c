import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@app/theme';

import { Footer } from './Footer';
import { type HeaderOptions, ScreenHeader } from './ScreenHeader';

export interface ScreenFrameProps {
  /** Omit it only on a route that has `headerShown: false`. */
  header?: HeaderOptions;
  /** The primary action, fixed above the keyboard and the safe area. */
  footer?: ReactNode;
  onFooterHeightChange?: (height: number) => void;
  /** Lets a screen with no header draw behind the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** A header and footer around a list that scrolls itself. Other screens use `ScreenLayout`. */
export function ScreenFrame({
  header,
  footer,
  onFooterHeightChange,
  isFullBleed = false,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingTop = header || isFullBleed ? 0 : top;
  return (
    <View style={[styles.screen, { paddingTop }]}>
      {header && <ScreenHeader {...header} />}
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer onHeightChange={onFooterHeightChange}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
