import { DEFAULT_SETTINGS, idSchema, matchLocale, settingsSchema } from '@tidelock/shared';
import { noticeShown } from '../notice-slice';
import { GUEST_PROFILE_ID, profileChanged } from '../profile/slice';
import { recordOpenReading } from '../reader/open-thunks';
import { settingsLoaded } from '../settings/slice';
import { shopChanged, storedEntitlementSchema } from '../shop/slice';
import type { AppThunk, RootState } from '../types';
import { listProfileRecords, readProfile, type StoredRecord } from './profile-records';
import type { RecordStore } from './record-store';

const ENTITLEMENTS_KEY = 'tidelock/entitlements';
const SETTINGS_KEY = 'tidelock/settings';
const ACTIVE_PROFILE_KEY = 'tidelock/activeProfile';

function listDeviceRecords({ shop, settings, profile }: RootState): StoredRecord[] {
  return [
    [ENTITLEMENTS_KEY, shop.entitlements, true],
    [SETTINGS_KEY, settings, true],
    [ACTIVE_PROFILE_KEY, profile.id, true],
  ];
}

/** The profile comes first: the pointer to it must not be stored before it is whole. */
export async function writeChangedRecords(records: RecordStore, state: RootState): Promise<void> {
  for (const record of [...listProfileRecords(state.profile), ...listDeviceRecords(state)])
    await records.write(...record);
}

/** Autosaves and stores what has changed. Reports a failure, and resolves to whether it succeeded. */
export const persistState =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { records }) => {
    dispatch(recordOpenReading());
    try {
      await records.enqueue(() => writeChangedRecords(records, getState()));
      return true;
    } catch {
      // Every line retries, so the notice repeats only at a chapter's end.
      const { notice, reader } = getState();
      if (notice?.key !== 'storageFailed' || reader.reading?.run.isFinished)
        dispatch(noticeShown({ key: 'storageFailed', tone: 'error' }));
      return false;
    }
  };

export const loadStoredState =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records, device }) => {
    const [entitlements = [], settings, profileId = GUEST_PROFILE_ID] = await Promise.all([
      records.readOrRecover(ENTITLEMENTS_KEY, storedEntitlementSchema.array()),
      records.readOrRecover(SETTINGS_KEY, settingsSchema),
      records.readOrRecover(ACTIVE_PROFILE_KEY, idSchema),
    ]);
    dispatch(profileChanged(await readProfile(records, profileId)));
    dispatch(shopChanged({ entitlements }));
    dispatch(
      settingsLoaded(
        settings ?? { ...DEFAULT_SETTINGS, locale: matchLocale(device.getLanguageTags()) },
      ),
    );
    for (const [key, value] of listDeviceRecords(getState())) records.markStored(key, value);
    if (records.hasUnrecoveredRecord)
      dispatch(noticeShown({ key: 'recordUnreadable', tone: 'error' }));
  };
