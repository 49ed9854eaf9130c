/** Each section selects its own part of the draft, so that an edit re-renders no other section. */
export interface SectionProps {
  /** Submit has found an error, so missing values are now reported too. */
  isValidated: boolean;
}
