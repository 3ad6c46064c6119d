// A false alarm costs one tap, so "no allergies" and "patch test fine" match too.
const ALLERGY_PATTERN =
  /al+[eé]rg|anaphyla|epi-? ?pen|sensitiv|intoleran|\breact(ion|s|ed)|\b(ppd|ptd|latex|hives|rash)\b|dermatitis|(patch|skin)[- ]?test/i;

export function mentionsAllergy(text: string): boolean {
  return ALLERGY_PATTERN.test(text);
}
