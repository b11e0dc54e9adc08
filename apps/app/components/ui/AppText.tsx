import type { Locale } from '@tidelock/story/runtime';
import { Dimensions, Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { COLORS, type ColorToken } from '../../constants/theme';
import { getFontFamilies, TEXT_VARIANTS, type FontFace } from '../../constants/typography';
import { useLocale } from '../../hooks/use-locale';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  face?: FontFace;
  size?: number;
  color?: ColorToken;
  /** The language of the text, when it is not the interface's. */
  locale?: Locale;
}

const DESIGN_WIDTH = 390;
const MAX_FONT_SCALE = 1.6;
const OVERLINE_STYLE: TextStyle = { letterSpacing: 1.5, textTransform: 'uppercase' };

/** Android has no setting to break Korean between words, so word joiners forbid the other breaks. */
export function protectWordBreaks(text: string, locale: Locale): string {
  return Platform.OS === 'android' && locale === 'ko'
    ? text.replace(/([가-힣])(?=[가-힣])/g, '$1\u2060')
    : text;
}

/** Keeps a long word of a large heading within a narrow screen. */
function limitFontSize(size: number): number {
  return size <= TEXT_VARIANTS.heading.size
    ? size
    : Math.min(size, Math.round((size * Dimensions.get('window').width) / DESIGN_WIDTH));
}

function getLineBreakProps(locale: Locale): TextProps {
  return Platform.OS === 'web'
    ? ({
        lang: locale,
        style: { lineBreak: 'strict', wordBreak: locale === 'ko' ? 'keep-all' : 'normal' },
      } as TextProps)
    : {
        lineBreakStrategyIOS: locale === 'ko' ? 'hangul-word' : 'standard',
        accessibilityLanguage: locale,
      };
}

export function AppText({
  variant = 'body',
  face,
  size,
  color = 'foam',
  locale,
  style,
  children,
  ...props
}: AppTextProps) {
  const interfaceLocale = useLocale();
  const textLocale = locale ?? interfaceLocale;
  const preset = TEXT_VARIANTS[variant];
  const fontSize = limitFontSize(size ?? preset.size);
  const lineBreakProps = getLineBreakProps(textLocale);
  const fontStyle = {
    fontFamily: getFontFamilies(textLocale)[face ?? preset.face],
    fontSize,
    lineHeight: Math.round(fontSize * preset.leading),
    color: COLORS[color],
    maxWidth: '100%' as const,
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...lineBreakProps}
      {...props}
      style={[fontStyle, lineBreakProps.style, variant === 'overline' && OVERLINE_STYLE, style]}
    >
      {typeof children === 'string' ? protectWordBreaks(children, textLocale) : children}
    </Text>
  );
}
