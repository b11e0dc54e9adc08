/** Converts straight quotes and `...` in English text to their typographic forms. */
export function curlQuotes(text: string): string {
  return text
    .replace(/(^|[\s(])"/g, '$1“')
    .replaceAll('"', '”')
    .replace(/(^|[\s(“])'(?!(?:em|til|cause|scuse|course)\b)/gi, '$1‘')
    .replaceAll("'", '’')
    .replaceAll('...', '…');
}
