import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@app/components/Button';
import { Card } from '@app/components/Card';
import { ErrorState } from '@app/components/EmptyState';
import { CategoryTile } from '@app/components/IconTile';
import { SectionTitle } from '@app/components/SectionTitle';
import { Skeleton, SkeletonBlock } from '@app/components/Skeleton';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import {
  OutdatedRatesBanner,
  useCatalog,
  useRateRange,
} from '@app/features/rates';
import { useLocalizedName } from '@app/i18n';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { TileGrid } from './TileGrid';

const SKELETON_TILE_COUNT = 6;

export function RatesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View>
      <SectionTitle
        title={t('home.rates.title')}
        trailing={
          <TextButton
            icon="magnify"
            label={t('home.rates.search')}
            onPress={() => navigation.navigate('RateSearch')}
          />
        }
      />
      <View style={styles.content}>
        <OutdatedRatesBanner />
        <CategoryGrid />
      </View>
    </View>
  );
}

function CategoryGrid(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useLocalizedName();
  const getRateRange = useRateRange();
  const styles = useStyles();
  const { catalog, error, refetch } = useCatalog();

  if (!catalog) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <CategoryGridSkeleton />
    );
  }
  if (catalog.categories.length === 0) {
    return (
      <Card>
        <Text color="secondaryText">{t('home.rates.empty')}</Text>
      </Card>
    );
  }
  return (
    <TileGrid>
      {catalog.categories.map(category => (
        <Touchable
          key={category.id}
          onPress={() =>
            navigation.navigate('RateList', { categoryId: category.id })
          }
          style={styles.tile}
        >
          <CategoryTile category={category} size="largeTile" />
          <View>
            <Text variant="calloutStrong">{getName(category)}</Text>
            <Text variant="caption" color="secondaryText">
              {getRateRange(category.id) ?? t('home.rates.onQuote')}
            </Text>
          </View>
        </Touchable>
      ))}
    </TileGrid>
  );
}

function CategoryGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <TileGrid>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.tile}>
            <SkeletonBlock width={sizes.largeTile} height={sizes.largeTile} />
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="50%" />
          </View>
        ))}
      </TileGrid>
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xxs,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
}));
