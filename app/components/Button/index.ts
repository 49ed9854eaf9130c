export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { IconButton } from './IconButton';
export { TextButton } from './TextButton';
