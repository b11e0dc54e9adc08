import type { ChapterState } from '@tidelock/shared';
import { useTranslation } from '../../hooks/use-translation';
import { Pill } from '../ui/Pill';

const ACCESS_MARKS = {
  locked: { icon: 'lock-closed', color: 'urchinText' },
  waiting: { icon: 'hourglass', color: 'urchinText' },
  unlocked: { icon: 'play', color: 'coralText' },
  read: { icon: 'checkmark', color: 'kelp' },
} as const;

export function AccessPill({ access }: { access: ChapterState }) {
  const { t } = useTranslation();
  return <Pill {...ACCESS_MARKS[access]} label={t(`access.${access}`)} />;
}
