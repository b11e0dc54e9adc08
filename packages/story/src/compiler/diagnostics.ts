export interface Diagnostic {
  file: string;
  /** One-based; absent when the whole file is meant. */
  lineNumber?: number;
  /** States the fault and its fix. */
  message: string;
}

export type ReportError = (lineNumber: number, message: string) => void;

export function formatDiagnostic({ file, lineNumber, message }: Diagnostic): string {
  return `${file}${lineNumber ? `:${lineNumber}` : ''}: ${message}`;
}

export function describeUnknownName(kind: string, name: string, known: readonly string[]): string {
  return `Unknown ${kind} "${name}". Use one of: ${known.join(', ')}.`;
}
