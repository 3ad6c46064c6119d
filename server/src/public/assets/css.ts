/** Collapses whitespace. Prettier and editors treat a template with this tag as CSS. */
export function css(strings: TemplateStringsArray): string {
  return strings.join('').replace(/\s+/g, ' ');
}
