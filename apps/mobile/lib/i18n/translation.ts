/** The shape of `Source` with any text, so that a missing or extra key in a translation fails to compile. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
