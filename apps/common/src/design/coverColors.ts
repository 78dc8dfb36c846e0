export const COVER_COLORS = [
  '#27496B',
  '#8C4354',
  '#A34F2A',
  '#4C5A32',
  '#1F5C5A',
  '#5B4672',
  '#7D5A1E',
  '#45484F',
] as const;

/** The Apple Watch and Garmin readers use the same sum, so a book has one color everywhere. */
export function sumCodeUnits(bookId: string): number {
  let sum = 0;
  for (let index = 0; index < bookId.length; index++) sum += bookId.charCodeAt(index);
  return sum;
}

export function getCoverColor(bookId: string): string {
  return COVER_COLORS[sumCodeUnits(bookId) % COVER_COLORS.length] ?? COVER_COLORS[0];
}
