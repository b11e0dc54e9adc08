import type { ChapterId } from '@tidelock/story/runtime';
import { useState } from 'react';
import { ChapterSheet } from '../components/map/ChapterSheet';
import { RouteTree } from '../components/map/RouteTree';
import { MoonButton } from '../components/secrets/MoonButton';
import { MenuScreen } from '../components/ui/MenuScreen';
import { useTranslation } from '../hooks/use-translation';

export function RouteMapScreen() {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<ChapterId | null>(null);
  return (
    <MenuScreen isBare title={t('map.title')} accessory={<MoonButton />}>
      <RouteTree onSelect={setSelectedId} />
      {selectedId && <ChapterSheet chapterId={selectedId} onClose={() => setSelectedId(null)} />}
    </MenuScreen>
  );
}
