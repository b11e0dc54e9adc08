import { useState } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { displacedSaveDropped } from '../../store/profile/slice';
import { createCurrentSave } from '../../store/reader/selectors';
import { selectSave, selectSavedAt } from '../../store/saves/selectors';
import { deleteSave, restoreDisplacedSave, saveToSlot } from '../../store/saves/thunks';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { SaveRow } from './SaveRow';

interface SlotDialogProps {
  slot: number;
  onLoad: () => void;
  onClose: () => void;
}

export function StoredSaveRow({ slot, overline }: { slot: number; overline: string }) {
  const save = useAppSelector((state) => selectSave(state, slot));
  const savedAt = useAppSelector((state) => selectSavedAt(state, slot));
  return save && <SaveRow overline={overline} save={save} savedAt={savedAt} />;
}

function OverwriteDialog({ slot, onClose }: SlotDialogProps) {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const [newSave] = useState(() => createCurrentSave(getState()));
  return (
    <Dialog
      title={t('saves.overwriteTitle', { slot })}
      body={t('saves.overwriteBody')}
      confirm={{ label: t('saves.overwrite'), onPress: () => dispatch(saveToSlot(slot)) }}
      decline={{ label: t('saves.keepOld') }}
      onClose={onClose}
    >
      <StoredSaveRow slot={slot} overline={t('saves.old')} />
      <View className="items-center">
        <Icon name="arrow-down" color="coralText" />
      </View>
      {newSave && <SaveRow isHighlighted overline={t('saves.new')} save={newSave} />}
    </Dialog>
  );
}

function DeleteDialog({ slot, onClose }: SlotDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('saves.deleteTitle', { slot })}
      body={t('saves.deleteBody')}
      confirm={{
        label: t('saves.delete'),
        variant: 'danger',
        onPress: () => dispatch(deleteSave(slot)),
      }}
      onClose={onClose}
    >
      <StoredSaveRow slot={slot} overline={t('saves.slot', { slot })} />
    </Dialog>
  );
}

function LoadDialog({ slot, onLoad, onClose }: SlotDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('saves.loadTitle')}
      body={t('saves.loadBody')}
      confirm={{ label: t('saves.loadAnyway'), onPress: onLoad }}
      onClose={onClose}
    >
      <StoredSaveRow slot={slot} overline={t('saves.slot', { slot })} />
    </Dialog>
  );
}

function DisplacedDialog({ slot, onClose }: SlotDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const displacedSave = useAppSelector((state) => state.profile.displacedSaves[slot]);
  return (
    <Dialog
      title={t('saves.displacedTitle', { slot })}
      body={t('saves.displacedBody')}
      confirm={{ label: t('saves.keepMine'), onPress: () => dispatch(restoreDisplacedSave(slot)) }}
      decline={{ label: t('saves.keepOther'), onPress: () => dispatch(displacedSaveDropped(slot)) }}
      onClose={onClose}
    >
      <StoredSaveRow slot={slot} overline={t('saves.otherDevice')} />
      {displacedSave && (
        <SaveRow isHighlighted overline={t('saves.thisDevice')} save={displacedSave} />
      )}
    </Dialog>
  );
}

export const SLOT_DIALOGS = {
  overwrite: OverwriteDialog,
  delete: DeleteDialog,
  load: LoadDialog,
  displaced: DisplacedDialog,
};
