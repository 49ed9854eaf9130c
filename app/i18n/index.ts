export {
  useDateFormats,
  useErrorMessage,
  useLanguage,
  useLocalizedName,
} from './hooks';
