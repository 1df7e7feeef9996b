interface EnglishPlural {
  one: string;
  other: string;
}

interface UkrainianPlural {
  one: string;
  few: string;
  many: string;
}

/** The shape that the Ukrainian translation of the English catalog `Source` must have. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Source[Key] extends EnglishPlural
      ? UkrainianPlural
      : Translation<Source[Key]>;
};

/** The dotted paths of all entries in `Source`. */
export type CatalogKey<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${CatalogKey<Source[Key]>}`;
}[keyof Source & string];
