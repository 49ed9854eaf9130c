export { StatusBadge } from './components/StatusBadge';
export { useCategoryNames } from './hooks/useCategoryNames';
export { sortBySlot } from './orderList';
export { OrderDetailScreen } from './screens/OrderDetailScreen';
export { OrdersScreen } from './screens/OrdersScreen';
export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
export { ProblemReportScreen } from './screens/ProblemReportScreen';
