/** Browsers refuse sound until the first gesture. */
export function prepareAudio(): Promise<void> {
  return new Promise((resolve) => {
    for (const type of ['click', 'keyup']) {
      document.addEventListener(type, () => navigator.userActivation.hasBeenActive && resolve(), {
        capture: true,
      });
    }
  });
}
