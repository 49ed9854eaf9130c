export const AreaSelectScreen = (): null => null;
