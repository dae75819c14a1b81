import type { en } from './en';

type ExtraPluralCategory = 'zero' | 'two' | 'few' | 'many';

/** The same keys as `Tree`, with any strings, and with the plural forms that English lacks allowed. */
type Translation<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : Translation<Tree[Key]>;
} & {
  [
    Key in keyof Tree as Key extends `${infer Base}_other` ? `${Base}_${ExtraPluralCategory}` : never
  ]?: string;
};

export type Messages = Translation<typeof en>;
