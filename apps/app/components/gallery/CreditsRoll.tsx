import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTranslation } from '../../hooks/use-translation';
import { ActionButton } from '../ui/ActionButton';
import { CreditRows } from './CreditRows';

const ROLL_DELAY_MS = 2500;
const POINTS_PER_SECOND = 22;

/** Rolls by itself until it is touched. With reduced motion it is scrolled by hand. */
export function CreditsRoll() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [isRolling, setIsRolling] = useState(!useReducedMotion());

  useEffect(() => {
    if (!isRolling) return;
    let startMs: number | undefined;
    let frame = requestAnimationFrame(function rollFrame(nowMs) {
      startMs ??= nowMs + ROLL_DELAY_MS;
      const y = (Math.max(0, nowMs - startMs) * POINTS_PER_SECOND) / 1000;
      scrollRef.current?.scrollTo({ y, animated: false });
      if (y < contentHeight) frame = requestAnimationFrame(rollFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [isRolling, contentHeight]);

  const stopRolling = () => setIsRolling(false);
  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onTouchStart={stopRolling}
      onPointerDown={stopRolling}
      onFocus={stopRolling}
    >
      <CreditRows />
      <ActionButton
        variant="ghost"
        label={t('credits.licences')}
        onPress={() => navigation.navigate('Licences')}
      />
    </ScrollView>
  );
}
