export type KeyListener = (key: string, phase: 'down' | 'up') => boolean;

/** React Native reports no hardware keys outside a text field; key-events.web.ts does. */
export const subscribeToKeys: (listener: KeyListener) => () => void = () => () => undefined;
