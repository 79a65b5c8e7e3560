/** Markup that is safe to send. Any other value is escaped when it is interpolated. */
export class SafeMarkup {
  constructor(readonly markup: string) {}
}

type Interpolation = SafeMarkup | SafeMarkup[] | string | number | false | null;

function serializeValue(value: Interpolation): string {
  if (value === null || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return value instanceof SafeMarkup
    ? value.markup
    : String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value and drops the template's indentation. */
export function html(parts: TemplateStringsArray, ...values: Interpolation[]): SafeMarkup {
  const raw = parts.map(part => part.replace(/\s+/g, ' '));
  return new SafeMarkup(String.raw({raw}, ...values.map(serializeValue)));
}
