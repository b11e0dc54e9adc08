import type { SaveSlot } from '@tidelock/shared';
import { getRouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useLocale } from '../../hooks/use-locale';
import { useSnippet } from '../../hooks/use-snippet';
import { useChapterLabels } from '../../hooks/use-story-text';
import { formatTimestamp } from '../../locales/formats';
import { Scrim } from '../art/Scrim';
import { AppText } from '../ui/AppText';
import { SaveThumbnail } from './SaveThumbnail';

interface SaveRowProps {
  overline: string;
  save: SaveSlot;
  savedAt?: string;
  isHighlighted?: boolean;
}

/** A save as a wide card: the autosave, and both sides of a comparison. */
export function SaveRow({ overline, save, savedAt, isHighlighted }: SaveRowProps) {
  const locale = useLocale();
  const { title, position } = useChapterLabels(save.chapterId);
  const snippet = useSnippet(save);
  return (
    <View
      className={`justify-center overflow-hidden rounded-2xl border bg-hull py-2.5 pl-3.5 pr-24 ${isHighlighted ? 'border-coral' : 'border-rail'}`}
    >
      <View className="absolute -right-2">
        <SaveThumbnail save={save} size={140} />
        <Scrim
          isHorizontal
          color="hull"
          stops={[
            [0, 1],
            [0.25, 0.7],
            [0.5, 0],
          ]}
          style={{ left: -1 }}
        />
      </View>
      <AppText variant="overline" color={isHighlighted ? 'coralText' : 'haze'}>
        {overline}
      </AppText>
      <AppText variant="subheading" size={17}>
        {title ?? position}
      </AppText>
      <AppText variant="caption" color="mist" locale={snippet.locale} numberOfLines={1}>
        {snippet.text}
      </AppText>
      <View className="mt-0.5 flex-row flex-wrap gap-x-2">
        <AppText variant="small" color={getRouteColor(getRouteId(save.chapterId))}>
          {position}
        </AppText>
        {savedAt !== undefined && (
          <AppText variant="small" color="mist">
            {formatTimestamp(savedAt, locale)}
          </AppText>
        )}
      </View>
    </View>
  );
}
