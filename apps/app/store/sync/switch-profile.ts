import { adoptGuestData, mergeReadingData, planLoad, type ReadingData } from '@tidelock/shared';
import { GUEST_PROFILE_ID, profileChanged } from '../profile/slice';
import { recordOpenReading } from '../reader/open-thunks';
import { readerClosed, replayStatusChanged } from '../reader/slice';
import { writeChangedRecords } from '../storage/persist';
import { readProfile, removeProfile } from '../storage/profile-records';
import type { AppThunk } from '../types';
import { createWriteContext } from '../write-context';

/** Makes `accountId` the active profile. A guest's reading moves into it; another account's stays apart. */
export const switchProfile =
  (accountId: string, remote: ReadingData): AppThunk<Promise<void>> =>
  (dispatch, getState, context) =>
    context.records.enqueue(async () => {
      const stored = await readProfile(context.records, accountId);
      dispatch(recordOpenReading());
      await writeChangedRecords(context.records, getState());

      const { profile: previous, reader } = getState();
      if (previous.id !== GUEST_PROFILE_ID) {
        dispatch(readerClosed());
        dispatch(profileChanged(stored));
        return writeChangedRecords(context.records, getState());
      }

      const adopted = adoptGuestData(
        mergeReadingData(stored.data, remote),
        previous.data,
        createWriteContext(context),
      );
      dispatch(profileChanged({ ...stored, ...adopted, timers: previous.timers }));
      // The open reading must not pull back a bookmark that the account has taken further.
      if (reader.reading?.isReplay === false && planLoad(adopted.data, reader.reading).isReplay) {
        dispatch(replayStatusChanged(true));
      }
      await writeChangedRecords(context.records, getState());
      await removeProfile(context.records, previous);
    });
