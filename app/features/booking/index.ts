export { storedBookingSchema } from './draft';
export { addBookingListeners } from './listeners';
export { BookPickupScreen } from './screens/BookPickupScreen';
export { CameraScreen } from './screens/CameraScreen';
export { bookingSlice } from './slice';
export { uploadsSlice } from './uploadsSlice';
