import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow } from '@app/components/Button';
import { Backdrop, Overlay } from '@app/components/Overlay';
import { Text } from '@app/components/Text';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

interface Props {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
  confirm?: {
    label: string;
    onPress: () => void;
    isDestructive?: boolean;
    isBusy?: boolean;
  };
  dismissLabel: string;
  /** Also called by the backdrop and Android's back button, except while `confirm` is busy. */
  onDismiss: () => void;
}

export function Dialog({
  isVisible,
  title,
  message,
  children,
  confirm,
  dismissLabel,
  onDismiss,
}: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isBusy = confirm?.isBusy ?? false;

  function dismissUnlessBusy(): void {
    if (!isBusy) {
      onDismiss();
    }
  }

  return (
    <Overlay isVisible={isVisible} label={title} onDismiss={dismissUnlessBusy}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Backdrop onPress={dismissUnlessBusy} />
        <View style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.texts}>
              <Text role="heading" variant="headline">
                {title}
              </Text>
              {message ? <Text color="secondaryText">{message}</Text> : null}
            </View>
            {children}
            <ButtonRow>
              <Button
                label={dismissLabel}
                variant={confirm ? 'neutral' : 'primary'}
                isDisabled={isBusy}
                onPress={onDismiss}
                testID="dialog-dismiss"
              />
              {confirm && (
                <Button
                  label={confirm.label}
                  variant={confirm.isDestructive ? 'destructive' : 'primary'}
                  isBusy={isBusy}
                  onPress={confirm.onPress}
                  testID="dialog-confirm"
                />
              )}
            </ButtonRow>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    borderRadius: radii.large,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  texts: { gap: spacing.sm },
}));
