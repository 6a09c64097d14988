/** HTML that is safe to insert as it is. Only `html` creates it. */
export interface Markup {
  readonly source: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

function serializeContent(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content === 'object') {
    return 'source' in content ? content.source : content.map(serializeContent).join('');
  }
  return String(content).replace(
    SPECIAL_CHARACTER_PATTERN,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes every value except `Markup`, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeContent(values[index])).join(''),
  };
}
