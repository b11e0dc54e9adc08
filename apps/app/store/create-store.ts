import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { createListeners } from './listeners';
import { rootReducer } from './root-reducer';
import { RecordStore } from './storage/record-store';
import { storySlice } from './story/slice';

export function createAppStore(services: Services) {
  const context = { ...services, records: new RecordStore(services.storage) };
  return configureStore({
    reducer: rootReducer,
    preloadedState: { story: { ...storySlice.getInitialState(), index: services.story.index } },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // The loaded script is large and holds a Map; these checks would walk it on every line.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners().middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
