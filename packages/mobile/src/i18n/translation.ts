/** The keys of a Vietnamese namespace with any text, so that a missing or extra English key fails to compile. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
