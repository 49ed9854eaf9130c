export const BookPickupScreen = (): null => null;
export const CameraScreen = (): null => null;
export {
  addBookingListeners,
  bookingSlice,
  storedBookingSchema,
  uploadsSlice,
} from './slice';
