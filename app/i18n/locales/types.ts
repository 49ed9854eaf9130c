/** The keys of an English resource, with any text. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string
    ? string
    : Translation<Resource[Key]>;
};
