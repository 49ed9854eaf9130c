import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Category } from '@app/api';
import { ErrorText } from '@app/components/ErrorText';
import { CategoryTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { Text } from '@app/components/Text';
import { TextInput } from '@app/components/TextInput';
import { useIsTextLarge } from '@app/hooks/useIsTextLarge';
import { useLocalizedName } from '@app/i18n';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { weightChanged } from '../slice';
import { parseWeight } from '../weight';

const INPUT_WIDTH = 72;

interface Props {
  category: Category;
  rateRange: string | undefined;
  isValidated: boolean;
}

export function ItemRow({
  category,
  rateRange,
  isValidated,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isInline = !useIsTextLarge();
  const [isFocused, setIsFocused] = useState(false);
  const name = useLocalizedName()(category);
  const categoryId = category.id;
  const weightText = useAppSelector(
    state =>
      state.booking.items.find(item => item.categoryId === categoryId)
        ?.weightText ?? '',
  );
  const tile = <CategoryTile category={category} />;

  if (category.medianKgRateInr === null) {
    return (
      <ListRow
        leading={tile}
        title={name}
        subtitle={t('booking.items.pricedPerPiece')}
      />
    );
  }

  // A weight that is still being typed, such as `0.`, is not an error yet.
  const { error } = parseWeight(isFocused && !isValidated ? '' : weightText);
  const errorMessage = error && t(`booking.items.weightErrors.${error}`);
  const field = (
    <View
      style={[
        styles.field,
        isFocused && styles.focusedField,
        error && styles.invalidField,
        !isInline && styles.belowRow,
      ]}
    >
      <TextInput
        aria-label={t('booking.items.weightLabel', { name })}
        accessibilityHint={errorMessage}
        inputMode="decimal"
        returnKeyType="done"
        placeholder="–"
        selectTextOnFocus
        value={weightText}
        onChangeText={text =>
          dispatch(weightChanged({ categoryId, weightText: text }))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <Text aria-hidden variant="callout" color="secondaryText">
        {t('booking.items.kg')}
      </Text>
    </View>
  );

  return (
    <View>
      <ListRow
        leading={tile}
        title={name}
        subtitle={rateRange}
        trailing={isInline && field}
      />
      {!isInline && field}
      {errorMessage ? (
        <ErrorText message={errorMessage} style={styles.belowRow} />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  focusedField: { borderColor: colors.primary },
  invalidField: { borderColor: colors.error },
  input: {
    flexGrow: 1,
    width: INPUT_WIDTH,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    textAlign: 'right',
  },
  belowRow: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
