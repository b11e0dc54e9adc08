import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { selectCanRewind } from '../../store/reader/selectors';
import { rewindLine } from '../../store/reader/step-thunks';
import { IconButton } from '../ui/IconButton';

export const RewindButton = memo(function RewindButton({
  color,
  className,
}: {
  color?: 'moon';
  className: string;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canRewind = useAppSelector(selectCanRewind);
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={t('reader.rewind')}
      color={color}
      disabled={!canRewind}
      className={className}
      onPress={() => dispatch(rewindLine())}
    />
  );
});
