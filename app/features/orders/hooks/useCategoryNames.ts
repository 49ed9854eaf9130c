import { api } from '@app/api';
import { useLocalizedName } from '@app/i18n';

/** The names of `categoryIds`, leaving out retired categories, which the catalog no longer lists. */
export function useCategoryNames(categoryIds: string[]): string[] {
  const getName = useLocalizedName();
  // Each row of a list calls this, so it only reads the cache.
  const { categories = [] } = api.endpoints.listCategories.useQueryState(
    undefined,
    {
      selectFromResult: ({ data }) => ({ categories: data }),
    },
  );
  return categoryIds.flatMap(categoryId =>
    categories.filter(({ id }) => id === categoryId).map(getName),
  );
}
