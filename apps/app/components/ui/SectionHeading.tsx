import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface SectionHeadingProps extends Pick<AppTextProps, 'variant' | 'color'> {
  title: string;
  children?: ReactNode;
}

export function SectionHeading({
  title,
  variant = 'overline',
  color = 'haze',
  children,
}: SectionHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <AppText role="heading" aria-level={2} variant={variant} color={color} className="shrink">
        {title}
      </AppText>
      <View className="h-px flex-1 bg-rail" />
      {children}
    </View>
  );
}
