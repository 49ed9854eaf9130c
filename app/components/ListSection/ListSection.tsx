import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { ErrorText } from '@app/components/ErrorText';
import { Text } from '@app/components/Text';
import { createStylesHook, radii, spacing } from '@app/theme';

import { ListHeader } from './ListHeader';
import { Separator } from './Separator';

interface Props {
  header?: string;
  footer?: string;
  /** Shown instead of `footer`. */
  error?: string;
  /** Starts separators at the text of rows that lead with an icon tile. */
  hasIconTiles?: boolean;
  role?: 'radiogroup';
  'aria-label'?: string;
  children: ReactNode;
}

/** An inset grouped list. It puts a separator between its direct children. */
export function ListSection({
  header,
  footer,
  error,
  hasIconTiles,
  role,
  'aria-label': label = header,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {header ? <ListHeader title={header} /> : null}
      <View role={role} aria-label={role && label} style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator hasIconTile={hasIconTiles} />}
            {row}
          </Fragment>
        ))}
      </View>
      {error ? <ErrorText message={error} style={styles.footer} /> : null}
      {footer && !error ? (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  section: { gap: spacing.sm },
  group: {
    overflow: 'hidden',
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  footer: { paddingHorizontal: spacing.lg },
}));
