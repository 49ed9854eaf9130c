import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  OPEN_ORDERS_FILTER,
  useListAddressesQuery,
  useListOrdersQuery,
} from '@app/api';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { createStylesHook, radii, spacing, tileColors } from '@app/theme';

const MIN_TILE_WIDTH = 136;

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const { data: openOrders } = useListOrdersQuery(OPEN_ORDERS_FILTER);
  const { data: addresses } = useListAddressesQuery();
  const tileStyle = [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }];

  return (
    <View style={styles.tiles}>
      <ListRow
        title={t('orders.list.title')}
        subtitle={
          openOrders &&
          t('home.openOrderCount', { count: openOrders.results.length })
        }
        leading={
          <IconTile icon="clipboard-text-outline" color={tileColors.green} />
        }
        onPress={() => navigation.navigate('Orders')}
        style={tileStyle}
      />
      <ListRow
        title={t('home.addresses')}
        subtitle={
          addresses && t('home.addressCount', { count: addresses.length })
        }
        leading={<IconTile icon="home-map-marker" color={tileColors.amber} />}
        onPress={() => navigation.navigate('Addresses')}
        style={tileStyle}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
}));
