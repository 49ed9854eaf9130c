import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@app/components/Button';
import { EmptyState, ErrorState } from '@app/components/EmptyState';
import { CategoryTile } from '@app/components/IconTile';
import { IconIllustration } from '@app/components/Illustration';
import { LargeTitle, ScreenFrame } from '@app/components/ScreenLayout';
import { GroupedRow, ScreenList } from '@app/components/ScreenList';
import { SkeletonList } from '@app/components/Skeleton';
import { Text } from '@app/components/Text';
import { useRefresh } from '@app/hooks/useRefresh';
import { useLocalizedName } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';

import { OutdatedRatesBanner } from '../components/OutdatedRatesBanner';
import { RateRow } from '../components/RateRow';
import { useCatalog } from '../hooks/useCatalog';

/** The rows that a small phone shows without scrolling. */
const VISIBLE_ROW_COUNT = 4;

export function RateListScreen({
  navigation,
  route,
}: ScreenProps<'RateList'>): ReactElement {
  const { categoryId, rateItemId } = route.params;
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const { catalog, error, refetch } = useCatalog();
  const refresh = useRefresh(refetch);
  const [expandedId, setExpandedId] = useState(rateItemId);

  const category = catalog?.categories.find(({ id }) => id === categoryId);
  const rates =
    catalog?.rates.filter(rate => rate.categoryId === category?.id) ?? [];
  const initialIndex = rates.findIndex(({ id }) => id === rateItemId);
  const title = category ? getName(category) : t('rates.title');
  const openSearch = () =>
    navigation.navigate('RateSearch', undefined, { pop: true });

  function renderPlaceholder(): ReactElement {
    if (!catalog) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={5} />
      );
    }
    const cause = category ? 'empty' : 'retired';
    return (
      <EmptyState
        illustration={<IconIllustration icon="tag-outline" />}
        title={t(`rates.${cause}.title`)}
        message={t(`rates.${cause}.message`)}
        action={
          category
            ? undefined
            : { label: t('rates.retired.action'), onPress: openSearch }
        }
      />
    );
  }

  return (
    <ScreenFrame
      header={{
        title,
        variant: 'large',
        action: (
          <IconButton
            icon="magnify"
            label={t('rates.search.title')}
            onPress={openSearch}
          />
        ),
      }}
      footer={
        category && (
          <Button
            label={t('common.bookPickup')}
            onPress={() => navigation.navigate('BookPickup', { categoryId })}
          />
        )
      }
    >
      <ScreenList
        hasFooter={category !== undefined}
        refresh={refresh}
        data={rates}
        keyExtractor={rate => rate.id}
        initialScrollIndex={
          initialIndex >= VISIBLE_ROW_COUNT ? initialIndex : undefined
        }
        renderItem={({ item: rate, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === rates.length - 1}>
            <RateRow
              rate={rate}
              isExpanded={rate.id === expandedId}
              onPress={() =>
                setExpandedId(rate.id === expandedId ? undefined : rate.id)
              }
            />
          </GroupedRow>
        )}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          rates.length > 0 ? (
            <Text
              variant="caption"
              color="secondaryText"
              style={styles.footnote}
            >
              {t('rates.footnote')}
            </Text>
          ) : null
        }
      >
        <LargeTitle
          title={title}
          leading={
            category && <CategoryTile category={category} size="largeTile" />
          }
        />
        <OutdatedRatesBanner />
      </ScreenList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
