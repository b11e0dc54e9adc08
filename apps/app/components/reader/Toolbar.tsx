import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/use-layout';
import { useLocale } from '../../hooks/use-locale';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { selectStage } from '../../store/reader/selectors';
import { modeChanged, type ReaderMode } from '../../store/reader/slice';
import { jumpToNextStop } from '../../store/reader/step-thunks';
import { quickSave } from '../../store/saves/thunks';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ONE_ROW_MAX_HEIGHT = 26;

interface Tool {
  key: 'auto' | 'skip' | 'log' | 'save' | 'load' | 'settings' | 'hideUi';
  icon: IconName;
  /** The mode that the tool switches on and off. Every other tool ends the current mode. */
  mode?: ReaderMode;
  onPress?: () => void;
  longPress?: { hint: string; run: () => unknown };
}

export const Toolbar = memo(function Toolbar({
  onShowLayer,
}: {
  onShowLayer: (layer: 'backlog' | 'artOnly') => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector((state) => state.reader.mode);
  const isFarSide = useAppSelector((state) => selectStage(state).farSide !== null);
  const { isNarrow, width } = useLayout();
  // If one label wraps, all give way to icons, until the language or the width changes.
  const layoutKey = `${useLocale()} ${width}`;
  const [overflowedLayoutKey, setOverflowedLayoutKey] = useState('');
  const showsLabels = !isNarrow && overflowedLayoutKey !== layoutKey;

  const tools: Tool[] = [
    { key: 'auto', icon: 'play-outline', mode: 'auto' },
    {
      key: 'skip',
      icon: 'play-forward-outline',
      mode: 'skip',
      longPress: { hint: t('reader.skipHint'), run: () => dispatch(jumpToNextStop()) },
    },
    { key: 'log', icon: 'reader-outline', onPress: () => onShowLayer('backlog') },
    {
      key: 'save',
      icon: 'bookmark-outline',
      onPress: () => navigation.navigate('Saves', { mode: 'save', isInStory: true }),
      longPress: { hint: t('reader.saveHint'), run: () => dispatch(quickSave()) },
    },
    {
      key: 'load',
      icon: 'folder-open-outline',
      onPress: () => navigation.navigate('Saves', { mode: 'load', isInStory: true }),
    },
    { key: 'settings', icon: 'options-outline', onPress: () => navigation.navigate('Settings') },
    { key: 'hideUi', icon: 'eye-off-outline', onPress: () => onShowLayer('artOnly') },
  ];

  function runTool(nextMode: ReaderMode, action?: () => unknown) {
    dispatch(modeChanged(nextMode));
    action?.();
  }

  return (
    <View
      role="toolbar"
      className={`mt-2 h-[52px] w-full max-w-[476px] flex-row self-center ${isNarrow ? '' : 'px-2'}`}
    >
      {tools.map(({ key, icon, mode, onPress, longPress }) => {
        const isActive = mode === currentMode;
        const restingColor = isFarSide ? 'moon' : 'mist';
        const color = isActive ? 'coralText' : restingColor;
        const runLongPress = longPress && (() => runTool('manual', longPress.run));
        return (
          <Touchable
            key={key}
            aria-label={t(`reader.${key}`)}
            aria-pressed={mode && isActive}
            accessibilityState={{ selected: isActive }}
            accessibilityActions={longPress && [{ name: 'longpress', label: longPress.hint }]}
            onAccessibilityAction={runLongPress}
            className={`flex-1 items-center justify-center gap-1 rounded-xl ${isActive ? 'bg-coralPool' : ''}`}
            onPress={() => runTool(mode && !isActive ? mode : 'manual', onPress)}
            onLongPress={runLongPress}
          >
            <Icon name={icon} color={color} />
            {showsLabels && (
              <AppText
                variant="small"
                color={color}
                className="w-full select-none text-center"
                onLayout={({ nativeEvent }) =>
                  nativeEvent.layout.height > ONE_ROW_MAX_HEIGHT &&
                  setOverflowedLayoutKey(layoutKey)
                }
              >
                {t(`reader.${key}`)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
});
