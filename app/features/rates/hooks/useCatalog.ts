import { useMemo } from 'react';

import {
  type Category,
  type RateItem,
  refreshCatalog,
  useListCategoriesQuery,
  useListRatesQuery,
} from '@app/api';
import { useAppDispatch } from '@app/redux';

export interface Catalog {
  categories: Category[];
  rates: RateItem[];
}

interface CatalogQuery {
  /** Undefined until both lists are cached. */
  catalog: Catalog | undefined;
  /** The failure of the latest read, while no other is running. */
  error: unknown;
  refetch: () => Promise<void>;
}

export function useCatalog(): CatalogQuery {
  const dispatch = useAppDispatch();
  const categoriesQuery = useListCategoriesQuery();
  const ratesQuery = useListRatesQuery(undefined);
  const { data: categories } = categoriesQuery;
  const { data: rates } = ratesQuery;

  return {
    catalog: useMemo(
      () => categories && rates && { categories, rates },
      [categories, rates],
    ),
    error: [ratesQuery, categoriesQuery].find(query => query.isError)?.error,
    refetch: () => dispatch(refreshCatalog()),
  };
}
