export interface SourceLine {
  lineNumber: number;
  /** `text`, `option`, `scene`, or a directive's name without its `@`. */
  keyword: string;
  /** The rest of the line, without its id. */
  body: string;
  serial: number | null;
}

/** The keywords whose lines carry a permanent id. */
const IDENTIFIED_KEYWORDS = ['text', 'option', 'choice', 'cg', 'ending', 'title', 'recap'];

export function needsSerial({ keyword, body }: SourceLine): boolean {
  return IDENTIFIED_KEYWORDS.includes(keyword) && !(keyword === 'cg' && body === 'off');
}

export function splitLines(source: string): string[] {
  return source.split(/\r\n|\r|\n/);
}

function splitKeyword(content: string): [keyword: string, body: string] {
  if (content.startsWith('==')) return ['scene', content.slice(2)];
  if (content.startsWith('* ')) return ['option', content.slice(2)];
  const [directive, name] = /^@(\S*)/.exec(content) ?? [];
  return directive ? [name ?? '', content.slice(directive.length)] : ['text', content];
}

export function tokenizeScript(source: string): SourceLine[] {
  return splitLines(source.normalize()).flatMap((rawLine, index) => {
    // `\s` also matches a byte-order mark and a no-break space.
    const line = rawLine.replace(/\s+/g, ' ').trim();
    if (line === '' || line.startsWith('//')) return [];
    const idMatch = / #(\d+)$/.exec(line);
    const [keyword, body] = splitKeyword(line.slice(0, idMatch?.index));
    return [
      { lineNumber: index + 1, keyword, body: body.trim(), serial: idMatch && Number(idMatch[1]) },
    ];
  });
}
