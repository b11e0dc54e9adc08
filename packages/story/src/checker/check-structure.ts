import type { CompiledStory, Diagnostic } from '../compiler';
import { checkFlags } from './check-flags';
import { checkFlow } from './check-flow';
import { checkSecrets } from './check-secrets';

/** Checks what must hold for any story, whatever its length. */
export function checkStructure(story: CompiledStory): Diagnostic[] {
  return [
    ...story.chapters.flatMap(({ diagnostics }) => diagnostics),
    ...checkFlags(story),
    ...checkSecrets(story),
    ...checkFlow(story),
  ];
}
