import slugify from 'slugify';

// slugify would close these up, turning "1.5" into "15", or spell them out, turning "<" into "less".
const BETWEEN_WORDS = /[^\p{L}\p{M}\p{Nd}]/gu;

/** ASCII with no path or extension in it, since the phones' PDF library takes nothing else. */
export function fileNameFor(title, kind) {
  const words = `${title} ${kind}`.replace(BETWEEN_WORDS, ' ');
  // slugify drops an accented letter that is not in its table, such as ǔ.
  const unaccented = words.normalize('NFKD').replace(/\p{M}/gu, '');
  return slugify(unaccented, { strict: true });
}
