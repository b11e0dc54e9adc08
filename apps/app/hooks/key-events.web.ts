import type { KeyListener } from './key-events';

/** `listener` returns whether it handled the key. Open dialogs and focused controls come first. */
export function subscribeToKeys(listener: KeyListener): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  document.addEventListener(
    'keydown',
    (event) => {
      const activatesControl = [' ', 'Enter'].includes(event.key) && event.target !== document.body;
      if (
        activatesControl ||
        event.altKey ||
        event.metaKey ||
        document.querySelector('[aria-modal]')
      )
        return;
      if (event.repeat && ['Control', 'Escape'].includes(event.key)) return;
      if (listener(event.key, 'down')) event.preventDefault();
    },
    options,
  );
  document.addEventListener('keyup', (event) => listener(event.key, 'up'), options);
  // A clicked control would keep the focus, and take the next Space for itself.
  document.addEventListener(
    'pointerup',
    () => (document.activeElement as HTMLElement | null)?.blur(),
    options,
  );
  return () => controller.abort();
}
