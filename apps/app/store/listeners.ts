import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { foregroundChanged, onlineChanged } from './device-slice';
import { displacedSaveDropped, slotWritten, unlocksChanged } from './profile/slice';
import { readingMoved, replayAdopted } from './reader/slice';
import { settingsChanged } from './settings/slice';
import { shopActivityChanged } from './shop/slice';
import { persistState } from './storage/persist';
import { requestSync } from './sync/sync-thunks';
import type { AppDispatch, RootState } from './types';

const AUTOSAVE_DELAY_MS = 400;

/** Decides when the store is written to storage and to the server. */
export function createListeners() {
  const listeners = createListenerMiddleware();
  const listen = listeners.startListening.withTypes<RootState, AppDispatch>();
  let autosaveTimeout: ReturnType<typeof setTimeout> | undefined;

  listen({
    actionCreator: readingMoved,
    effect({ payload: { cause, reading } }, { dispatch }) {
      if (cause === 'choice' || cause === 'open' || reading.run.isFinished) {
        void dispatch(persistState());
        if (reading.run.isFinished) void dispatch(requestSync());
        return;
      }
      autosaveTimeout ??= setTimeout(() => {
        autosaveTimeout = undefined;
        void dispatch(persistState());
      }, AUTOSAVE_DELAY_MS);
    },
  });

  listen({
    matcher: isAnyOf(
      foregroundChanged,
      settingsChanged,
      unlocksChanged,
      replayAdopted,
      displacedSaveDropped,
    ),
    effect: (_action, { dispatch }) => void dispatch(persistState()),
  });

  listen({
    predicate: (action) =>
      isAnyOf(foregroundChanged, slotWritten, replayAdopted)(action) ||
      (onlineChanged.match(action) && action.payload) ||
      (shopActivityChanged.match(action) && action.payload === null),
    effect: (_action, { dispatch }) => dispatch(requestSync()),
  });

  return listeners;
}
