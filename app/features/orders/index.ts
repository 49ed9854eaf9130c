export const OrderDetailScreen = (): null => null;
export const OrdersScreen = (): null => null;
export const PhotoViewerScreen = (): null => null;
export const ProblemReportScreen = (): null => null;
