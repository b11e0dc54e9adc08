import { useNavigation } from '@react-navigation/native';
import type { Reading, ReadingData } from '@tidelock/shared';
import type { ChapterId } from '@tidelock/story/runtime';
import { showAboveTitle } from '../navigation/routes';
import { selectReadingData } from '../store/profile/selectors';
import { openFarSide, openReading, recordOpenReading } from '../store/reader/open-thunks';
import { useAppStore } from './use-store';

/** Opens readings and shows the screen that each one needs. */
export function useOpenReading() {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();

  async function openPlanned(planReading: (data: ReadingData) => Reading) {
    // The plan compares against the bookmarks, so they must be current.
    dispatch(recordOpenReading());
    const reading = planReading(selectReadingData(getState()));
    const result = await dispatch(openReading(reading));
    if (result === 'locked') navigation.navigate('Unlock', { reading });
    else if (result !== 'failed')
      navigation.dispatch(showAboveTitle(result === 'opened' ? 'Reader' : 'ChapterEnd'));
  }

  async function openAtFarSide(chapterId: ChapterId, secretId?: string) {
    if ((await dispatch(openFarSide(chapterId, secretId))) === 'opened')
      navigation.dispatch(showAboveTitle('Reader'));
  }

  return { openPlanned, openAtFarSide };
}
