import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/use-translation';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { NodeBadge } from './NodeBadge';

const KEY_ROWS = [
  ['read', 'access.read'],
  ['unlocked', 'access.openNow'],
  ['waiting', 'access.waiting'],
  ['locked', 'access.locked'],
  ['bookmark', 'map.bookmark'],
  ['farSide', 'map.farSideUnread'],
] as const;

export function MapKey() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        isBare
        icon="information-circle-outline"
        color="mist"
        label={t('map.key')}
        className="self-center"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('map.key')}
          body={t('map.keyRows')}
          confirm={{ label: t('common.close'), variant: 'outline' }}
          decline={null}
          onClose={() => setIsOpen(false)}
        >
          {KEY_ROWS.map(([kind, labelKey]) => (
            <View key={kind} className="flex-row items-center gap-3">
              <NodeBadge kind={kind} size={26} />
              <AppText className="flex-1">{t(labelKey)}</AppText>
            </View>
          ))}
          <AppText variant="aside" size={15} color="moonText" className="mt-1">
            {t('map.keyThread')}
          </AppText>
        </Dialog>
      )}
    </>
  );
}
