/** Browsers refuse sound until the first gesture. */
export function prepareAudio(): Promise<void> {
  // expo-audio drops the promise of `play()`, which rejects when a file is paused while it loads.
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason?.name === 'AbortError') event.preventDefault();
  });
  return new Promise((resolve) => {
    for (const type of ['click', 'keyup']) {
      document.addEventListener(type, () => navigator.userActivation.hasBeenActive && resolve(), {
        capture: true,
      });
    }
  });
}
