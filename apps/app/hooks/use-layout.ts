import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MENU_MAX_WIDTH } from '../constants/theme';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const menuWidth = Math.min(width - insets.left - insets.right, MENU_MAX_WIDTH);
  return {
    width,
    height,
    insets,
    menuWidth,
    /** `menuWidth` without its gutters. */
    contentWidth: menuWidth - 2 * GUTTER,
    /** Large system text needs the same layouts as a narrow screen. */
    isNarrow: width / Math.max(1, fontScale) < 360,
    isShort: height < 700,
    isWide: width >= 600,
    isLandscape: width > height,
  };
}
