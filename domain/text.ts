export const TEXT_LIMITS = {name: 80, itemDescription: 200, ratingComment: 500, message: 2000};

/** Composes accents, trims the ends and collapses runs of whitespace. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** A form for matching: lowercase words without accents or punctuation. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/ɛ/g, 'e')
    .replace(/ɔ/g, 'o')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** The name that the other party of a trip sees: `Tunde Adeyemi` → `Tunde A.` */
export function abbreviateName(name: string): string {
  const [firstName = name, ...otherNames] = name.split(' ');
  const [initial] = otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
