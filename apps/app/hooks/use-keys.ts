import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { subscribeToKeys, type KeyListener } from './key-events';

type KeyHandlers = Record<string, () => unknown>;

/** Runs handlers, by `KeyboardEvent.key`, while the screen is on top. */
export function useKeys(onKeyDown: KeyHandlers, onKeyUp: KeyHandlers = {}): void {
  const navigation = useNavigation();
  const handleKey = useEffectEvent<KeyListener>((key, phase) => {
    const handler = navigation.isFocused()
      ? (phase === 'down' ? onKeyDown : onKeyUp)[key]
      : undefined;
    handler?.();
    return handler !== undefined;
  });
  useEffect(() => subscribeToKeys((key, phase) => handleKey(key, phase)), []);
}
