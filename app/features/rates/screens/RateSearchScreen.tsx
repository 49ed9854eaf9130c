import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@app/components/EmptyState';
import { CategoryTile } from '@app/components/IconTile';
import { IconIllustration } from '@app/components/Illustration';
import { ListRow } from '@app/components/ListRow';
import { ScreenFrame } from '@app/components/ScreenLayout';
import { GroupedRow, ScreenList } from '@app/components/ScreenList';
import { SkeletonList } from '@app/components/Skeleton';
import { SearchField } from '@app/components/TextInput';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useLocalizedName } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { sizes, spacing } from '@app/theme';

import { OutdatedRatesBanner } from '../components/OutdatedRatesBanner';
import { RateAmount } from '../components/RateAmount';
import { useCatalog } from '../hooks/useCatalog';
import { type RateMatch, searchRates } from '../searchRates';

export function RateSearchScreen({
  navigation,
}: ScreenProps<'RateSearch'>): ReactElement {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const { catalog, error, refetch } = useCatalog();
  const [text, setText] = useState('');
  const listRef = useRef<FlashListRef<RateMatch>>(null);
  const query = text.trim();
  const matches = catalog ? searchRates(catalog, query) : [];
  useAnnouncement(
    query && t('rates.search.resultCount', { count: matches.length }),
  );

  function changeText(newText: string): void {
    setText(newText);
    listRef.current?.scrollToTop();
  }

  function renderPlaceholder(): ReactElement {
    if (!catalog) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={6} leadingSize={sizes.smallTile} />
      );
    }
    // The wrapper keeps the message at the top, clear of the keyboard.
    return (
      <View>
        <EmptyState
          illustration={<IconIllustration icon="magnify" />}
          title={
            query
              ? t('rates.search.noMatch.title', { query })
              : t('rates.empty.title')
          }
          message={t(
            query ? 'rates.search.noMatch.message' : 'rates.empty.message',
          )}
          action={{
            label: t('common.bookPickup'),
            onPress: () => navigation.navigate('BookPickup'),
          }}
        />
      </View>
    );
  }

  return (
    <ScreenFrame
      header={{ title: t('rates.search.title'), variant: 'compact' }}
    >
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('rates.search.label')}
          value={text}
          onChangeText={changeText}
        />
      </View>
      <ScreenList
        ref={listRef}
        data={matches}
        keyExtractor={({ rate }) => rate.id}
        renderItem={({ item: { rate, category }, index }) => (
          <GroupedRow
            hasIconTile
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <ListRow
              title={getName(rate)}
              subtitle={getName(category)}
              leading={<CategoryTile category={category} />}
              value={<RateAmount rate={rate} />}
              onPress={() =>
                navigation.navigate('RateList', {
                  categoryId: category.id,
                  rateItemId: rate.id,
                })
              }
              testID="rate-match"
            />
          </GroupedRow>
        )}
        ListEmptyComponent={renderPlaceholder()}
      >
        <OutdatedRatesBanner />
      </ScreenList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
