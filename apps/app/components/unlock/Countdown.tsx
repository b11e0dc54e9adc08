import type { ChapterId } from '@tidelock/story/runtime';
import { useCountdown } from '../../hooks/use-countdown';
import { AppText, type AppTextProps } from '../ui/AppText';

export function Countdown({ chapterId, ...props }: AppTextProps & { chapterId: ChapterId }) {
  return (
    <AppText role="timer" variant="figure" {...props}>
      {useCountdown(chapterId)}
    </AppText>
  );
}
