/** The translated name of a disease or generic vaccine, with its aliases separated by semicolons. */
export interface LocalizedTerm {
  name: string;
  aliases: string;
}

/** Translations by id. Search indexes are cached per object, so keep one object per language. */
export interface CatalogueTerms {
  diseases: Record<string, LocalizedTerm>;
  vaccines: Record<string, LocalizedTerm>;
}

/** Search in English only, which the catalogue itself contains. */
export const NO_TERMS: CatalogueTerms = { diseases: {}, vaccines: {} };

/** The ASCII, Arabic and full-width semicolons. */
const ALIAS_SEPARATOR = /\s*[;؛；]\s*/;

export function listAliases(term: LocalizedTerm): string[] {
  return term.aliases.split(ALIAS_SEPARATOR).filter((alias) => alias !== '' && alias !== term.name);
}
