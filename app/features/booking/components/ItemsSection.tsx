import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useListCategoriesQuery } from '@app/api';
import { Banner, RequestErrorBanner } from '@app/components/Banner';
import { Chip } from '@app/components/Chip';
import { ListSection } from '@app/components/ListSection';
import { SectionTitle } from '@app/components/SectionTitle';
import { SkeletonList } from '@app/components/Skeleton';
import { useRateRange } from '@app/features/rates';
import { useLocalizedName } from '@app/i18n';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { spacing } from '@app/theme';

import { categoriesRemoved, categoryAdded } from '../slice';
import { ItemRow } from './ItemRow';
import type { SectionProps } from './sectionProps';

function CategoryPicker({ isValidated }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useLocalizedName();
  const getRateRange = useRateRange();
  const {
    data: categories,
    error,
    isError,
    refetch,
  } = useListCategoriesQuery();
  const selectedIds = useAppSelector(
    state => state.booking.items.map(item => item.categoryId),
    shallowEqual,
  );

  if (!categories) {
    return isError ? (
      <RequestErrorBanner error={error} onRetry={refetch} />
    ) : (
      <SkeletonList rowCount={2} />
    );
  }

  const selectedCategories = selectedIds.flatMap(
    id => categories.find(category => category.id === id) ?? [],
  );
  const retiredIds = selectedIds.filter(
    id => !categories.some(category => category.id === id),
  );
  const hasWeightField = selectedCategories.some(
    category => category.medianKgRateInr !== null,
  );
  const isMissing = isValidated && selectedIds.length === 0;

  return (
    <View style={styles.picker}>
      {retiredIds.length > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('booking.items.retired', { count: retiredIds.length })}
          action={{
            label: t('booking.items.removeRetired'),
            onPress: () => dispatch(categoriesRemoved(retiredIds)),
          }}
        />
      )}
      {categories.length === 0 ? (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('booking.items.empty')}
        />
      ) : (
        <ListSection
          hasIconTiles
          error={isMissing ? t('booking.items.required') : undefined}
          footer={hasWeightField ? t('booking.items.weightHint') : undefined}
        >
          <View style={styles.chips}>
            {categories.map(({ id, ...category }) => (
              <Chip
                key={id}
                role="checkbox"
                label={getName(category)}
                isSelected={selectedIds.includes(id)}
                onPress={() =>
                  dispatch(
                    selectedIds.includes(id)
                      ? categoriesRemoved([id])
                      : categoryAdded(id),
                  )
                }
              />
            ))}
          </View>
          {selectedCategories.map(category => (
            <ItemRow
              key={category.id}
              category={category}
              rateRange={getRateRange(category.id)}
              isValidated={isValidated}
            />
          ))}
        </ListSection>
      )}
    </View>
  );
}

export function ItemsSection(props: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('booking.items.title')} />
      <CategoryPicker {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
