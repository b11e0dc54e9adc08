import type { CompiledStory, Diagnostic } from '../compiler';
import { compressSerials, includesSerial, type SerialRange } from '../runtime';
import { createDiagnostic } from './chapter-queries';

/** The ids that readers may have stored, by chapter. */
export type ReleasedIds = Record<
  string,
  { lastSerial: number; serials: SerialRange[]; reveals: Record<string, number> }
>;

export function listReleasedIds({ chapters }: CompiledStory): ReleasedIds {
  return Object.fromEntries(
    chapters.map(({ id, lastSerial, serials, lines }) => [
      id,
      {
        lastSerial,
        serials: compressSerials(serials.toSorted((a, b) => a - b)),
        reveals: Object.fromEntries(
          lines.flatMap(({ reveals, serial }) => (reveals && serial ? [[reveals, serial]] : [])),
        ),
      },
    ]),
  );
}

export function checkReleasedIds(
  { chapters }: CompiledStory,
  releasedIds: ReleasedIds,
): Diagnostic[] {
  return chapters.flatMap((chapter) => {
    const released = releasedIds[chapter.id];
    if (!released) return [];
    const messages = [
      ...Object.entries(released.reveals)
        .filter(
          ([secretId, serial]) =>
            !chapter.lines.some((line) => line.reveals === secretId && line.serial === serial),
        )
        .map(
          ([secretId, serial]) =>
            `The released line #${serial} must stay under @reveal ${secretId}, or readers lose that secret.`,
        ),
      ...chapter.serials
        .filter(
          (serial) => serial <= released.lastSerial && !includesSerial(released.serials, serial),
        )
        .map((serial) => `The id #${serial} was retired. Remove it and run story:ids.`),
    ];
    if (chapter.lastSerial < released.lastSerial)
      messages.push(`@ids must be at least ${released.lastSerial}, its released value.`);
    return messages.map((message) => createDiagnostic(chapter, null, message));
  });
}
