export const DeletionPendingScreen = (): null => null;
export const DeletionReceivedScreen = (): null => null;
export const ProfileScreen = (): null => null;
