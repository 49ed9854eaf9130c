export const RateListScreen = (): null => null;
export const RateSearchScreen = (): null => null;
