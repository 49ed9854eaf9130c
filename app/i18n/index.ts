export type { DateFormats } from './dateFormats';
export {
  useDateFormats,
  useErrorMessage,
  useLanguage,
  useLocalizedName,
} from './hooks';
