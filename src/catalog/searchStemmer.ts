const MIN_STEM_LENGTH = 3;
const MIN_DERIVED_STEM_LENGTH = 4;

const ARABIC_LETTER = /[\u0621-\u064A]/;
// The lookahead keeps والد (parent) whole: without it, والدين (parents) becomes دين (debt).
const ARABIC_ARTICLES = /^(?!والد(?:ي|ه|ين|ان|تي|ته|ها)?$)(?:[وف]?(?:[بك]?ال|لل))+(?=..)/;
// prettier-ignore
const ARABIC_SUFFIXES = [
  'اتي', 'تها', 'تهم', 'تنا', 'يه', 'ات', 'ون', 'ين', 'ها', 'هم', 'نا', 'وا', 'تي', 'ته', 'تك', 'ه', 'ي', 'ك', 'ت', 'ا',
];
/** Conjunctions and prepositions that attach to the next word. */
const ARABIC_PARTICLES = ['و', 'ب', 'ل', 'ف'];
/** A person prefix, after an optional standard or dialectal tense marker. */
const ARABIC_VERB_PREFIX = /^[سبحهك]?[ايتن](?=...)/;
/** Object pronouns, and the dialectal endings for "his" and for negation. */
const ARABIC_CLITIC_SUFFIXES = ['ونيش', 'وني', 'ولي', 'ني', 'لي', 'و', 'ش'];

// One list serves English, French and Spanish, because a query does not declare its language.
// prettier-ignore
const LATIN_SUFFIXES = [
  'amiento', 'imiento', 'acione', 'ement', 'ation', 'acion', 'iendo', 'ieron', 'ando', 'aron', 'arme', 'arse',
  'ing', 'amo', 'aba', 'ado', 'ada', 'ido', 'ida', 'ed', 'ee', 'er', 'ez', 'ar', 'ir',
];

/** Words whose stem would be that of an unrelated word: rente (pension) and rent, carta (letter) and carte. */
// prettier-ignore
const UNSTEMMED_WORDS = new Set([
  'rente', 'fille', 'formation', 'formacion', 'partir', 'parto', 'france', 'frances', 'carta', 'corte', 'ahora', 'apellido',
  'letter', 'regular', 'hearing', 'enterrement', 'مالك', 'تركه', 'عمليه', 'نفسي', 'نفسيه', 'دوره', 'غيرت', 'مراتي', 'ولدت', 'ولاده', 'بلديه',
]);

/** Removes the first of `suffixes` that leaves at least `minLength` letters. */
function removeSuffix(word: string, suffixes: string[], minLength: number): string {
  const suffix = suffixes.find((ending) => word.length - ending.length >= minLength && word.endsWith(ending));
  return suffix === undefined ? word : word.slice(0, -suffix.length);
}

function stemLatinWord(word: string): string {
  if (UNSTEMMED_WORDS.has(word)) return word;
  const singular = word.replace(/(...)ies$/, '$1y').replace(/(..[^s])s$/, '$1');
  if (UNSTEMMED_WORDS.has(singular)) return singular;
  const stem = removeSuffix(singular, LATIN_SUFFIXES, MIN_DERIVED_STEM_LENGTH);
  return removeSuffix(stem, ['e', 'a', 'o'], MIN_DERIVED_STEM_LENGTH).replace(/(...)([a-z])\2$/, '$1$2');
}

export function isArabicWord(word: string): boolean {
  return ARABIC_LETTER.test(word);
}

export function removeArabicArticle(word: string): string {
  return word.replace(ARABIC_ARTICLES, '');
}

function stemArabicWord(word: string): string {
  const bareWord = removeArabicArticle(word);
  return UNSTEMMED_WORDS.has(bareWord) ? bareWord : removeSuffix(bareWord, ARABIC_SUFFIXES, MIN_STEM_LENGTH);
}

/** Returns the light stem of a normalized `word`: no article, plural, gender, possessive or verb ending. */
export function stemWord(word: string): string {
  return isArabicWord(word) ? stemArabicWord(word) : stemLatinWord(word);
}

/**
 * Returns `word` with a particle added or removed, without a clitic suffix, and with other verb prefixes.
 * The same letters also occur in ordinary words, so `stemWord` keeps them and the caller checks each variant
 * against the vocabulary.
 */
export function listArabicAffixVariants(word: string): string[] {
  const hasParticle = word.length > MIN_STEM_LENGTH && ARABIC_PARTICLES.includes(word.charAt(0));
  const bareWords = (hasParticle ? [word, word.slice(1)] : [word]).flatMap((form) => [
    form,
    removeSuffix(form, ARABIC_CLITIC_SUFFIXES, MIN_STEM_LENGTH),
  ]);
  const verbRoots = bareWords
    .filter((bareWord) => ARABIC_VERB_PREFIX.test(bareWord) && !bareWord.startsWith('ال'))
    .map((verb) => verb.replace(ARABIC_VERB_PREFIX, ''));
  return [
    ...bareWords.filter((bareWord) => bareWord !== word),
    ...ARABIC_PARTICLES.map((particle) => particle + removeArabicArticle(word)),
    ...verbRoots.flatMap((root) => [root, `ا${root}`, `ي${root}`, `ت${root}`]),
  ];
}
