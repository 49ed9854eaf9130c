import { type ReactElement, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Appbar } from 'react-native-paper';

import { IconButton } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { createStylesHook, spacing } from '@app/theme';

export interface HeaderOptions {
  title: string;
  /** `large` puts the title above the content. `modal` has a close button instead of a back arrow. */
  variant: 'large' | 'compact' | 'modal';
  /** An `IconButton` at the end of the bar. */
  action?: ReactElement;
}

function CloseButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
      testID="header-close"
    />
  );
}

function renderCloseButton(): ReactElement {
  return <CloseButton />;
}

function NativeHeader({ title, variant, action }: HeaderOptions): null {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLargeTitleEnabled: variant === 'large',
      headerLeft: variant === 'modal' ? renderCloseButton : undefined,
      headerRight: action && (() => action),
    });
  }, [navigation, title, variant, action]);
  return null;
}

function AppBarHeader({ title, variant, action }: HeaderOptions): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Appbar.Header style={styles.bar}>
      {variant === 'modal' && <CloseButton />}
      {variant !== 'modal' && navigation.canGoBack() && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {variant !== 'large' && (
        <Text
          role="heading"
          variant="sectionTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
      )}
      {action}
    </Appbar.Header>
  );
}

/** The native navigation bar on iOS, and Paper's app bar on Android. */
export function ScreenHeader(options: HeaderOptions): ReactElement {
  return Platform.OS === 'ios' ? (
    <NativeHeader {...options} />
  ) : (
    <AppBarHeader {...options} />
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { justifyContent: 'space-between', backgroundColor: colors.background },
  title: { flex: 1, paddingHorizontal: spacing.xs },
}));
