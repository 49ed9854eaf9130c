import { type Area, useListAreasQuery } from '@app/api';

/** Returns undefined while the areas are not loaded, and for an area that is no longer served. */
export function useArea(areaId: string | null | undefined): Area | undefined {
  return useListAreasQuery().data?.find(({ id }) => id === areaId);
}
