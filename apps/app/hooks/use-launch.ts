import type { Locale } from '@tidelock/story/runtime';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { loadFonts } from '../locales/load-fonts';
import { launchApp, startBackgroundWork } from '../store/lifecycle';
import { loadStoryText } from '../store/story/thunks';
import { useAppDispatch, useAppSelector } from './use-store';

/** Starts the app. Returns the locale that is ready to draw, or null until the first one is. */
export function useLaunch(): Locale | null {
  const dispatch = useAppDispatch();
  const { showBoundary } = useErrorBoundary();
  const isLaunched = useAppSelector((state) => state.device.isLaunched);
  const locale = useAppSelector((state) => state.settings.locale);
  const [readyLocale, setReadyLocale] = useState<Locale | null>(null);

  useEffect(() => {
    if (isLaunched) return dispatch(startBackgroundWork());
    dispatch(launchApp()).catch(showBoundary);
  }, [isLaunched, dispatch, showBoundary]);

  useEffect(() => {
    if (!isLaunched) return;
    let isCurrent = true;
    // A font or text file that fails to load must not keep the reader from Settings.
    void Promise.allSettled([loadFonts(locale), dispatch(loadStoryText())]).then(() => {
      if (isCurrent) setReadyLocale(locale);
    });
    return () => {
      isCurrent = false;
    };
  }, [isLaunched, locale, dispatch]);

  return readyLocale;
}
