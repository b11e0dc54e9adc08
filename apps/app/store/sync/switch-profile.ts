import { adoptGuestData, mergeReadingData, type ReadingData } from '@tidelock/shared';
import { GUEST_PROFILE_ID, profileChanged } from '../profile/slice';
import { recordOpenReading } from '../reader/open-thunks';
import { readerClosed } from '../reader/slice';
import { writeChangedRecords } from '../storage/persist';
import { readProfile, removeProfile } from '../storage/profile-records';
import type { AppThunk } from '../types';
import { createWriteContext } from '../write-context';
import { protectBookmark } from './protect-bookmark';

/** Makes `accountId` the active profile. A guest's reading moves into it; another account's stays apart. */
export const switchProfile =
  (accountId: string, remote: ReadingData): AppThunk<Promise<void>> =>
  (dispatch, getState, context) =>
    context.records.enqueue(async () => {
      const stored = await readProfile(context.records, accountId);
      dispatch(recordOpenReading());
      await writeChangedRecords(context.records, getState());

      const previous = getState().profile;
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
      dispatch(protectBookmark(previous.data));
      await writeChangedRecords(context.records, getState());
      await removeProfile(context.records, previous);
    });
