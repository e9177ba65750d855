type Translation<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translation<Texts[Key]>;
};

/** An area's texts. The type check fails when the Italian lacks a key or has one too many. */
export function defineTexts<Texts>(texts: { en: Texts; it: NoInfer<Translation<Texts>> }): {
  en: Texts;
  it: Translation<Texts>;
} {
  return texts;
}
