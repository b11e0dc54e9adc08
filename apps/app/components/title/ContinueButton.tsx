import type { Reading } from '@tidelock/shared';
import { getRouteId, HEROINE_BY_ROUTE } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { createHalo } from '../../constants/theme';
import { joinLabels, useChapterLabels } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { Avatar } from '../art/Avatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ContinueButtonProps {
  reading: Reading;
  isFromOtherDevice?: boolean;
  onPress: () => void;
}

export function ContinueButton({
  reading: { run, isReplay },
  isFromOtherDevice,
  onPress,
}: ContinueButtonProps) {
  const { t } = useTranslation();
  const routeId = getRouteId(run.chapterId);
  const label = t(isFromOtherDevice ? 'title.otherDevice' : 'title.continue');
  const position = joinLabels(useChapterLabels(run.chapterId).full, isReplay && t('common.replay'));
  const color = isFromOtherDevice ? 'urchinText' : 'night';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={position}
      className={`min-h-[60px] flex-row items-center gap-3 rounded-xl border py-2 pl-2.5 pr-4 ${isFromOtherDevice ? 'border-urchin/50 bg-urchinPool' : 'border-coral bg-coral'}`}
      style={!isFromOtherDevice && { boxShadow: createHalo('coral') }}
      onPress={onPress}
    >
      <Avatar character={routeId ? HEROINE_BY_ROUTE[routeId] : 'pinch'} size={42} />
      <View className="flex-1">
        <AppText variant="subheading" size={isFromOtherDevice ? 15 : 20} color={color}>
          {label}
        </AppText>
        <AppText variant="caption" size={12} color={color}>
          {position}
        </AppText>
      </View>
      <Icon name={isFromOtherDevice ? 'cloud-download-outline' : 'arrow-forward'} color={color} />
    </Touchable>
  );
}
