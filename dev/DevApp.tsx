import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '@tidelock/app/App';
import { useEffect, useState } from 'react';
import { createDevServices } from './create-dev-services';
import { loadDevState, updateDevState } from './dev-state';
import { DevPanel, type ResetScope } from './panel/DevPanel';
import { PromptCard } from './panel/PromptCard';

/** Lets the closed app finish its pending autosave before its records are removed. */
const RESET_DELAY_MS = 600;

async function clearStorage(scope: ResetScope) {
  await new Promise((resolve) => setTimeout(resolve, RESET_DELAY_MS));
  await updateDevState({ session: null, needsRestore: true });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(scope === 'app' ? 'tidelock/' : 'tidelock')),
  );
}

export function DevApp() {
  const [services] = useState(createDevServices);
  const [isRunning, setIsRunning] = useState(false);
  useEffect(() => void loadDevState().then(() => setIsRunning(true)), []);

  async function resetApp(scope: ResetScope) {
    setIsRunning(false);
    await clearStorage(scope);
    await loadDevState();
    setIsRunning(true);
  }

  return (
    isRunning && (
      <App services={services}>
        <DevPanel onReset={resetApp} />
        <PromptCard />
      </App>
    )
  );
}
