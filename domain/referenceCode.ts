/** A short code that a person can read out: the first eight characters of `id`, as `R7K2-94QD`. */
export function formatReferenceCode(id: string): string {
  const characters = id.replace(/[^A-Za-z0-9]/g, '').toUpperCase();
  return `${characters.slice(0, 4)}-${characters.slice(4, 8)}`;
}
