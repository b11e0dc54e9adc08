import { getSecretStatus } from '@tidelock/shared';
import {
  CATALOG_KEYS,
  getRouteId,
  type ChapterId,
  type SecretSummary,
} from '@tidelock/story/runtime';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/use-store';
import { useChapterLabels, useHeroineName, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import {
  selectReadLineIds,
  selectSecretStatus,
  selectStoryIndex,
} from '../../store/profile/selectors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SectionHeading } from '../ui/SectionHeading';

function SecretNote({ secret, isHiddenHere }: { secret: SecretSummary; isHiddenHere: boolean }) {
  const { t } = useTranslation();
  const isKnown = useAppSelector((state) => selectSecretStatus(state, secret) === 'known');
  const chapter = useChapterLabels(isHiddenHere ? secret.revealedIn : secret.hiddenIn).full;
  const name = useHeroineName()(getRouteId(secret.revealedIn));
  return (
    <View
      className={`min-w-[45%] flex-1 gap-1 rounded-xl border p-3 ${isKnown && isHiddenHere ? 'border-moonRail bg-moonPool' : 'border-rail bg-hull'}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon
          name={isKnown ? 'moon' : 'help-circle-outline'}
          size={16}
          color={isKnown ? 'moon' : 'mist'}
        />
        <AppText variant="name" color={isKnown ? 'moon' : 'foam'} className="flex-1">
          {useMenuText()(CATALOG_KEYS.secret(secret.id, isKnown ? 'title' : 'question'))}
        </AppText>
      </View>
      <AppText variant="caption" size={12} color="mist">
        {isKnown
          ? t(isHiddenHere ? 'chapter.hiddenHere' : 'chapter.toldHere', { chapter })
          : t('secrets.routeHoldsAnswer', { name })}
      </AppText>
    </View>
  );
}

/** The secrets that a chapter hides or tells, as far as the reader has met them there. */
export function ChapterSecrets({ chapterId }: { chapterId: ChapterId }) {
  const { t } = useTranslation();
  const readLineIds = useAppSelector(selectReadLineIds);
  const secrets = useAppSelector(selectStoryIndex).secrets.filter((secret) => {
    const status = getSecretStatus(secret, readLineIds);
    return secret.hiddenIn === chapterId
      ? status !== 'unseen'
      : secret.revealedIn === chapterId && status === 'known';
  });
  if (secrets.length === 0) return null;
  return (
    <View className="gap-2.5">
      <SectionHeading title={t('chapter.secrets')} />
      <View className="flex-row flex-wrap gap-2">
        {secrets.map((secret) => (
          <SecretNote
            key={secret.id}
            secret={secret}
            isHiddenHere={secret.hiddenIn === chapterId}
          />
        ))}
      </View>
    </View>
  );
}
