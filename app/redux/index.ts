export { selectClockOffsetMs } from './clockSlice';
export { selectIsConnected, selectIsOffline } from './connectionSlice';
export { useAppDispatch, useAppSelector } from './hooks';
export { languageSelected } from './preferencesSlice';
export { selectToken, selectUser, signedIn, signedOut } from './sessionSlice';
export { signOut } from './signOut';
export type {
  AppDispatch,
  AppThunk,
  RootState,
  StartAppListening,
} from './types';
