import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Order, useListCategoriesQuery } from '@app/api';
import { CategoryTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { Touchable } from '@app/components/Touchable';
import { useLocalizedName } from '@app/i18n';
import { radii, spacing } from '@app/theme';
import { formatQuantity } from '@app/utils/numberFormats';

import { Thumbnail } from './Thumbnail';

const PHOTO_SIZE = 74;

export function ScrapSection({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useLocalizedName();
  const { data: categories } = useListCategoriesQuery();

  return (
    <ListSection header={t('orders.detail.scrap')} hasIconTiles>
      {order.items.map(item => (
        <ListRow
          key={item.categoryId}
          title={getName(item)}
          value={
            item.estWeightKg === null
              ? undefined
              : t('orders.detail.estimatedWeight', {
                  weight: formatQuantity(item.estWeightKg),
                })
          }
          leading={
            <CategoryTile
              category={
                categories?.find(({ id }) => id === item.categoryId) ?? item
              }
            />
          }
        />
      ))}
      {order.photos.length > 0 && (
        <View style={styles.photos}>
          {order.photos.map((photo, photoIndex) => (
            <Touchable
              key={photo.id}
              aria-label={t('orders.photos.position', {
                number: photoIndex + 1,
                total: order.photos.length,
              })}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  orderId: order.id,
                  photoIndex,
                })
              }
              style={styles.photo}
            >
              <Thumbnail url={photo.thumbnailUrl} size={PHOTO_SIZE} />
            </Touchable>
          ))}
        </View>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  photo: { borderRadius: radii.small },
});
