export { DeletionPendingScreen } from './screens/DeletionPendingScreen';
export { DeletionReceivedScreen } from './screens/DeletionReceivedScreen';
export { ProfileScreen } from './screens/ProfileScreen';
