import { useNavigation } from '@react-navigation/native';
import {
  CATALOG_KEYS,
  getChapterNumber,
  getRouteId,
  getSynchroDepth,
  NIGHT_SECRET_ID,
  type ChapterId,
} from '@tidelock/story/runtime';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { getRouteColor } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { useLocale } from '../../hooks/use-locale';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useChapterLabels, useMenuText } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { formatStoryDate } from '../../locales/formats';
import { selectStage, selectSynchroAffinity } from '../../store/reader/selectors';
import { modeChanged } from '../../store/reader/slice';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

function ChapterPill({ chapterId }: { chapterId: ChapterId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { isNarrow } = useLayout();
  const date = useAppSelector((state) => selectStage(state).date);
  const { title, full } = useChapterLabels(chapterId);
  const number = getChapterNumber(chapterId);
  return (
    <Touchable
      aria-label={`${full}. ${t('reader.openMap')}`}
      className="min-h-11 shrink justify-center"
      onPress={() => navigation.navigate('RouteMap')}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 rounded-2xl border border-silt/40 bg-night/90 px-3 py-1.5">
        <Icon name="git-network-outline" size={15} />
        {number > 0 && (
          <AppText variant="figure" color={getRouteColor(getRouteId(chapterId))}>
            {number}
          </AppText>
        )}
        <AppText variant="name" size={14} className="shrink">
          {title}
        </AppText>
        {date && !isNarrow && (
          <AppText variant="caption" size={12} color="mist">
            {formatStoryDate(date, locale)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function FarSideHeading({ secretId }: { secretId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMenuText = useMenuText();
  return (
    <>
      <IconButton
        icon="git-network-outline"
        color="moon"
        label={t('reader.openMap')}
        onPress={() => navigation.navigate('RouteMap')}
      />
      <View className="pointer-events-none shrink items-center rounded-2xl bg-sky/90 px-4 py-1">
        <AppText variant="overline" color="moon">
          {t('secrets.title')}
        </AppText>
        <AppText variant="caption" color="mist">
          {secretId === NIGHT_SECRET_ID
            ? t('secrets.nightTitle')
            : getMenuText(CATALOG_KEYS.secret(secretId, 'title'))}
        </AppText>
      </View>
    </>
  );
}

function RecapOffer({ chapterId }: { chapterId: ChapterId }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const { full } = useChapterLabels(chapterId);
  const recap = useMenuText()(
    useAppSelector((state) => state.story.index.chapters[chapterId].recapKey),
  );
  return (
    <>
      <Touchable
        className="min-h-11 justify-center"
        onPress={() => {
          dispatch(modeChanged('manual'));
          setIsOpen(true);
        }}
      >
        <Pill icon="book-outline" color="urchinText" label={t('reader.previously')} />
      </Touchable>
      {isOpen && (
        <Dialog
          title={full}
          body={recap}
          confirm={{ label: t('reader.keepReading') }}
          decline={null}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export const ReaderHeader = memo(function ReaderHeader({ chapterId }: { chapterId: ChapterId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const secretId = useAppSelector((state) => selectStage(state).farSide?.secretId);
  const synchroAffinity = useAppSelector(selectSynchroAffinity);
  const isReplay = useAppSelector((state) => state.reader.reading?.isReplay);
  const recapChapterId = useAppSelector((state) => state.reader.recap?.chapterId);
  return (
    <View pointerEvents="box-none" className="z-10 px-3">
      <View pointerEvents="box-none" className="flex-row items-center justify-between gap-2">
        {secretId ? <FarSideHeading secretId={secretId} /> : <ChapterPill chapterId={chapterId} />}
        <IconButton
          icon="home-outline"
          color={secretId ? 'moon' : 'foam'}
          label={t('common.toTitle')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {!secretId && (
        <View pointerEvents="box-none" className="flex-row flex-wrap items-center gap-x-2">
          {synchroAffinity !== null && (
            <Pill
              icon="water"
              color={getRouteColor(getRouteId(chapterId))}
              label={t('synchro.badge', { depth: getSynchroDepth(synchroAffinity) })}
            />
          )}
          {isReplay && <Pill icon="refresh" color="urchinText" label={t('common.replay')} />}
          {recapChapterId && <RecapOffer chapterId={recapChapterId} />}
        </View>
      )}
    </View>
  );
});
