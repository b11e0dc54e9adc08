import type { SaveSlot } from '@tidelock/shared';
import { getAffinity, getRouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { COLORS, getRouteColor } from '../../constants/theme';
import { useLocale } from '../../hooks/use-locale';
import { useSnippet } from '../../hooks/use-snippet';
import { useAppSelector } from '../../hooks/use-store';
import { joinLabels, useChapterLabels } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { formatTimestamp, padTwoDigits } from '../../locales/formats';
import type { SlotFault } from '../../store/profile/slice';
import {
  selectNewestSlot,
  selectSave,
  selectSavedAt,
  selectSlotFault,
} from '../../store/saves/selectors';
import { Scrim } from '../art/Scrim';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { SaveThumbnail } from './SaveThumbnail';

interface SlotCardProps {
  slot: number;
  width: number;
  canSave: boolean;
  onPress: () => void;
  onDelete: () => void;
  onReviewDisplaced: () => void;
}

function SlotNumber({ slot, color }: { slot: number; color: 'haze' | 'flare' | 'buoy' }) {
  return (
    <AppText variant="figure" size={11} color={color} className="absolute left-3 top-2">
      {padTwoDigits(slot)}
    </AppText>
  );
}

function FilledSlot({ slot, width, save, onPress, onDelete }: SlotCardProps & { save: SaveSlot }) {
  const { t } = useTranslation();
  const timestamp = formatTimestamp(
    useAppSelector((state) => selectSavedAt(state, slot)),
    useLocale(),
  );
  const isNewest = useAppSelector((state) => selectNewestSlot(state) === slot);
  const { title, position, full } = useChapterLabels(save.chapterId);
  const snippet = useSnippet(save);
  const routeId = getRouteId(save.chapterId);
  const color = getRouteColor(routeId);
  const affinity = getAffinity(save.flagsSnapshot, routeId);

  return (
    <>
      <Touchable
        testID={`slot-${slot}`}
        aria-label={joinLabels(
          t('saves.slot', { slot }),
          isNewest && t('saves.newest'),
          full,
          timestamp,
          routeId && `${t('synchro.closeness')} ${affinity}`,
          snippet.text,
        )}
        className={`grow justify-end overflow-hidden rounded-2xl border bg-hull px-2 pb-2 ${isNewest ? 'border-coral' : 'border-rail'}`}
        style={{ paddingTop: width * 0.76 }}
        onPress={onPress}
      >
        <View className="absolute left-0 top-0">
          <SaveThumbnail save={save} size={width} />
          <Scrim
            color="hull"
            stops={[
              [0.5, 0],
              [0.8, 0.85],
              [1, 1],
            ]}
            style={{ bottom: -1 }}
          />
        </View>
        <View
          className="absolute left-1.5 top-1.5 rounded-full px-1.5 py-0.5"
          style={{ backgroundColor: COLORS[color] }}
        >
          <AppText variant="figure" size={11} color="night">
            {padTwoDigits(slot)}
          </AppText>
        </View>
        <AppText variant="name" size={13}>
          {title ?? position}
        </AppText>
        <AppText
          variant="small"
          color="mist"
          locale={snippet.locale}
          numberOfLines={2}
          className="mt-0.5"
        >
          {snippet.text}
        </AppText>
        <AppText variant="small" color="haze">
          {timestamp}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-1">
          {routeId && <Icon name="heart" size={11} color={color} />}
          {routeId && (
            <AppText variant="figure" size={11} color={color} className="grow">
              {affinity}
            </AppText>
          )}
          {isNewest && (
            <AppText variant="label" size={11} color="coralText">
              {t('saves.newest')}
            </AppText>
          )}
        </View>
      </Touchable>
      <Touchable
        aria-label={t('saves.deleteSlot', { slot })}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
        onPress={onDelete}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-night/80">
          <Icon name="trash-outline" size={14} />
        </View>
      </Touchable>
    </>
  );
}

function EmptySlot({ slot, canSave, onPress }: SlotCardProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      testID={`slot-${slot}`}
      aria-label={joinLabels(t('saves.slot', { slot }), t('saves.empty'))}
      disabled={!canSave}
      className="grow items-center justify-center gap-2 rounded-2xl border border-dashed border-silt/70"
      onPress={onPress}
    >
      <SlotNumber slot={slot} color="haze" />
      {canSave && <IconDisc icon="add" color="urchinText" size={56} />}
      <AppText variant="caption" color="haze">
        {t('saves.empty')}
      </AppText>
    </Touchable>
  );
}

function FaultySlot({ slot, fault, onDelete }: SlotCardProps & { fault: SlotFault }) {
  const { t } = useTranslation();
  const isDamaged = fault === 'damaged';
  const color = isDamaged ? 'flare' : 'buoy';
  return (
    <View
      testID={`slot-${slot}`}
      className={`grow gap-2 rounded-2xl border p-1.5 ${isDamaged ? 'border-flare/50 bg-flarePool/60' : 'border-buoy/50 bg-buoyPool/60'}`}
    >
      <SlotNumber slot={slot} color={color} />
      <View className="grow items-center justify-center gap-2 pt-5">
        <Icon
          name={isDamaged ? 'warning-outline' : 'arrow-up-circle-outline'}
          size={34}
          color={color}
        />
        <AppText variant="name" size={13} className="max-w-full text-center">
          {t(`saves.${fault}`)}
        </AppText>
      </View>
      {isDamaged && (
        <ActionButton
          variant="danger"
          label={t('saves.delete')}
          aria-label={t('saves.deleteSlot', { slot })}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

export function SlotCard(props: SlotCardProps) {
  const { t } = useTranslation();
  const { slot, width, onReviewDisplaced } = props;
  const save = useAppSelector((state) => selectSave(state, slot));
  const fault = useAppSelector((state) => selectSlotFault(state, slot));
  const hasDisplacedSave = useAppSelector((state) => slot in state.profile.displacedSaves);
  return (
    <View className="min-h-[168px] gap-1" style={{ width }}>
      {fault && <FaultySlot {...props} fault={fault} />}
      {save && <FilledSlot {...props} save={save} />}
      {!fault && !save && <EmptySlot {...props} />}
      {hasDisplacedSave && (
        <Touchable
          className="min-h-11 justify-center rounded-xl bg-buoyPool px-2"
          onPress={onReviewDisplaced}
        >
          <AppText variant="label" size={11} color="buoy" className="text-center">
            {t('saves.displaced')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
