import { CATALOG_KEYS, type ChapterId } from '@tidelock/story/runtime';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { cuePlayer } from '../../audio/cue-player';
import { getMedia } from '../../constants/media';
import { getSpeakerColor } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterLabels, useChapterText, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { selectBacklog, selectStop, type BacklogEntry } from '../../store/reader/selectors';
import { rewindTo } from '../../store/reader/step-thunks';
import { Avatar } from '../art/Avatar';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

const TEXT_SIZES = { S: 14, M: 15, L: 18 };

function EntryMarker({ entry: { line } }: { entry: BacklogEntry }) {
  if (line.speakerKey && getMedia(`portraits/${line.speakerKey}`))
    return <Avatar character={line.speakerKey} size={32} />;
  if (line.type === 'choice') return <View className="mt-3.5 h-2 w-2 rounded-full bg-coralText" />;
  return (
    <View
      className={`mt-2 rounded-full ${line.speakerKey ? 'h-2 w-2 bg-mist' : 'h-1 w-1 bg-silt'}`}
    />
  );
}

function EntryText({
  entry: { line, stage, textKey },
  isCurrent,
}: {
  entry: BacklogEntry;
  isCurrent: boolean;
}) {
  const { t } = useTranslation();
  const getMenuText = useMenuText();
  const { text, locale } = useChapterText()(textKey);
  const size = useAppSelector((state) => TEXT_SIZES[state.settings.textSize]);
  const { speakerKey } = line;

  if (line.type === 'choice') {
    return (
      <View className="flex-row flex-wrap items-baseline gap-x-2.5 self-start rounded-2xl bg-coralPool px-3.5 py-1.5">
        <AppText variant="overline" color="coralText">
          {t('backlog.youChose')}
        </AppText>
        <AppText locale={locale} size={size} className="shrink">
          {text}
        </AppText>
      </View>
    );
  }
  const nearSideColor = speakerKey ? 'foam' : 'mist';
  return (
    <>
      <View className="flex-row items-baseline gap-2">
        {speakerKey && (
          <AppText variant="name" color={getSpeakerColor(speakerKey)}>
            {getMenuText(CATALOG_KEYS.speaker(line.isSpeakerHidden ? 'unknown' : speakerKey))}
          </AppText>
        )}
        {isCurrent && (
          <AppText variant="overline" color="haze">
            {t('backlog.now')}
          </AppText>
        )}
      </View>
      <AppText
        testID="backlog-line"
        locale={locale}
        size={size}
        face={speakerKey ? 'body' : 'italic'}
        color={stage.farSide ? 'moonText' : nearSideColor}
      >
        {text}
      </AppText>
    </>
  );
}

interface BacklogRowProps {
  entry: BacklogEntry;
  isSelected: boolean;
  onSelect: () => void;
  onRewind: () => void;
}

function BacklogRow({ entry, isSelected, onSelect, onRewind }: BacklogRowProps) {
  const { t } = useTranslation();
  const isCurrent = useAppSelector((state) => selectStop(state)?.index === entry.index);
  const { cue } = entry.line;
  return (
    <View
      className={`mx-2 rounded-xl border px-2 ${isSelected ? 'border-rail bg-deckLit' : 'border-transparent'}`}
    >
      <View className="absolute inset-y-0 left-[23px] w-px bg-seam" />
      <View className="flex-row items-center">
        <Touchable
          aria-expanded={isSelected}
          className="min-h-11 flex-1 flex-row gap-3 py-2.5"
          onPress={onSelect}
        >
          <View className="w-8 items-center">
            <EntryMarker entry={entry} />
          </View>
          <View className="flex-1">
            <EntryText entry={entry} isCurrent={isCurrent} />
          </View>
        </Touchable>
        {cue && (
          <IconButton
            isBare
            icon="volume-medium"
            color="urchinText"
            label={t('backlog.replaySound')}
            onPress={() => cuePlayer.play(`sounds/${cue}`)}
          />
        )}
      </View>
      {isSelected && !isCurrent && (
        <ActionButton
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('backlog.rewindHere')}
          className="mb-3 ml-11 self-start"
          onPress={onRewind}
        />
      )}
    </View>
  );
}

export function Backlog({ chapterId, onClose }: { chapterId: ChapterId; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectBacklog);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return (
    <Sheet label={t('reader.log')} onClose={onClose}>
      <View className="flex-row items-center gap-3 border-b border-rail px-5 pb-3 pt-2">
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {t('reader.log')}
          </AppText>
          <AppText variant="caption" color="haze">
            {useChapterLabels(chapterId).full}
          </AppText>
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <FlatList
        inverted
        data={[...entries].reverse()}
        extraData={selectedIndex}
        keyExtractor={({ trailIndex }) => String(trailIndex)}
        contentContainerClassName="grow justify-end py-3"
        renderItem={({ item }) => (
          <BacklogRow
            entry={item}
            isSelected={item.trailIndex === selectedIndex}
            onSelect={() =>
              setSelectedIndex(item.trailIndex === selectedIndex ? null : item.trailIndex)
            }
            onRewind={() => {
              dispatch(rewindTo(item.trailIndex));
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
