export { SearchField } from './SearchField';
export { TextField } from './TextField';
export { TextInput } from './TextInput';
