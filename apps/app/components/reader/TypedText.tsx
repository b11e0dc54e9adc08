import { getTypingMsPerCharacter } from '@tidelock/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { Text } from 'react-native';
import { addAlpha } from '../../constants/theme';
import { useAppSelector } from '../../hooks/use-store';
import type { LocalizedText } from '../../store/story/localized-text';
import { AppText, protectWordBreaks, type AppTextProps } from '../ui/AppText';

/** Android reads `transparent`, which is 0, as no colour at all. */
const UNTYPED_STYLE = { color: addAlpha('foam', 0) };

interface TypedTextProps extends LocalizedText, Omit<AppTextProps, 'locale' | 'children'> {
  isComplete: boolean;
  onComplete?: () => void;
}

/**
 * Types `text` once; give it a new `key` for each line. The untyped rest is laid out too, in a
 * transparent colour, so that no word moves to another row.
 */
export function TypedText({ text, locale, isComplete, onComplete, ...props }: TypedTextProps) {
  const msPerCharacter = useAppSelector((state) =>
    getTypingMsPerCharacter(state.settings.textSpeed, locale),
  );
  const durationMs = msPerCharacter * text.length;
  const [elapsedMs, setElapsedMs] = useState(0);
  const reportCompletion = useEffectEvent(() => onComplete?.());

  useEffect(() => {
    if (isComplete) return;
    let startMs: number | undefined;
    let frame = requestAnimationFrame(function typeFrame(nowMs) {
      startMs ??= nowMs;
      setElapsedMs(nowMs - startMs);
      if (nowMs - startMs < durationMs) frame = requestAnimationFrame(typeFrame);
      else reportCompletion();
    });
    return () => cancelAnimationFrame(frame);
  }, [isComplete, durationMs]);

  const characters = [...protectWordBreaks(text, locale)];
  const typedCount =
    isComplete || elapsedMs >= durationMs
      ? characters.length
      : 1 + Math.floor((characters.length * elapsedMs) / durationMs);
  return (
    <AppText locale={locale} {...props}>
      {characters.slice(0, typedCount).join('')}
      {typedCount < characters.length && (
        <Text style={UNTYPED_STYLE}>{characters.slice(typedCount).join('')}</Text>
      )}
    </AppText>
  );
}
