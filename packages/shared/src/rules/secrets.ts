import {
  getSecretFlag,
  NIGHT_SECRET_ID,
  type ChapterSummary,
  type FarSideEntry,
  type Flags,
  type SecretSummary,
} from '@tidelock/story/runtime';
import { isLineRead, type ReadLineIds } from '../records/progress';

export type SecretStatus = 'unseen' | 'question' | 'known';

export function getSecretStatus(secret: SecretSummary, readLineIds: ReadLineIds): SecretStatus {
  if (isLineRead(readLineIds, secret.revealedIn, secret.revealSerial)) return 'known';
  return isLineRead(readLineIds, secret.hiddenIn, secret.nearSerial) ? 'question' : 'unseen';
}

/** Computes the read-only `secret_*` flags. They are never stored. */
export function computeSecretFlags(
  secrets: readonly SecretSummary[],
  readLineIds: ReadLineIds,
): Flags {
  const knownIds = secrets
    .filter((secret) => getSecretStatus(secret, readLineIds) === 'known')
    .map(({ id }) => id);
  if (knownIds.length === secrets.length) knownIds.push(NIGHT_SECRET_ID);
  return Object.fromEntries(knownIds.map((id) => [getSecretFlag(id), 1]));
}

/** Lists the passages and echoes of `chapter` that are open and unread. */
export function listUnreadFarSide(
  chapter: ChapterSummary,
  secretFlags: Flags,
  readLineIds: ReadLineIds,
): FarSideEntry[] {
  return chapter.farSideEntries.filter(
    ({ secretId, kind, serial }) =>
      kind !== 'option' &&
      secretFlags[getSecretFlag(secretId)] &&
      !isLineRead(readLineIds, chapter.id, serial),
  );
}
