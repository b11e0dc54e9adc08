import { ActionButton } from '@tidelock/app/components/ui/ActionButton';
import { AppText } from '@tidelock/app/components/ui/AppText';
import { Icon } from '@tidelock/app/components/ui/Icon';
import { CenteredOverlay } from '@tidelock/app/components/ui/Overlay';
import { SectionHeading } from '@tidelock/app/components/ui/SectionHeading';
import { Touchable } from '@tidelock/app/components/ui/Touchable';
import { addAlpha } from '@tidelock/app/constants/theme';
import { LocaleContext } from '@tidelock/app/hooks/use-locale';
import { useAppDispatch } from '@tidelock/app/hooks/use-store';
import { formatCountdown } from '@tidelock/app/locales/formats';
import { updateUnlocks } from '@tidelock/app/store/profile/unlock-thunks';
import { UNLOCK_DURATION_SEC } from '@tidelock/shared';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { getDevState, updateDevState } from '../dev-state';
import { BACKEND_FAULTS } from '../stand-ins/memory-backend';
import { approvePendingPurchases } from '../stand-ins/test-billing';
import { testReminders } from '../stand-ins/test-reminders';
import { ChapterOpener } from './ChapterOpener';

/** `app` is a reinstall: the test store keeps its purchases. */
export type ResetScope = 'app' | 'everything';

/** Narrower than a gutter, so that it covers no content. */
const HANDLE_STYLE = {
  position: 'absolute',
  right: 0,
  top: '22%',
  width: 14,
  height: 44,
  alignItems: 'center',
  justifyContent: 'center',
  borderTopLeftRadius: 8,
  borderBottomLeftRadius: 8,
  backgroundColor: addAlpha('night', 0.35),
} as const;

function BackendPicker() {
  const [selected, setSelected] = useState(getDevState().backend);
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 6 }}>
      {(['server', ...BACKEND_FAULTS] as const).map((backend) => (
        <ActionButton
          key={backend}
          variant={backend === selected ? 'secondary' : 'outline'}
          label={
            backend === 'server'
              ? 'Real server'
              : `In memory${backend === 'none' ? '' : `: ${backend}`}`
          }
          onPress={() => updateDevState({ backend }).then(() => setSelected(backend))}
        />
      ))}
    </View>
  );
}

export function DevPanel({ onReset }: { onReset: (scope: ResetScope) => void }) {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  async function passTwentyHours() {
    await updateDevState({
      clockOffsetMs: getDevState().clockOffsetMs + UNLOCK_DURATION_SEC * 1000,
    });
    dispatch(updateUnlocks());
    closePanel();
  }

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Dev panel"
        style={HANDLE_STYLE}
        hitSlop={{ left: 16 }}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="ellipsis-vertical" size={12} color="mist" />
      </Touchable>
    );
  }
  return (
    <LocaleContext value="en">
      <CenteredOverlay label="Dev panel" onClose={closePanel}>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: 20, gap: 8 }}
        >
          <AppText role="heading" variant="heading">
            Dev panel
          </AppText>
          <ChapterOpener onOpened={closePanel} />
          <SectionHeading title="Time and store" />
          <ActionButton variant="secondary" label="Pass 20 hours" onPress={passTwentyHours} />
          <ActionButton
            variant="secondary"
            label="Approve pending purchases"
            onPress={() => approvePendingPurchases().then(closePanel)}
          />
          {testReminders.scheduled.map(({ body, delayMs }) => (
            <AppText
              key={body}
              variant="caption"
              color="mist"
            >{`Reminder after ${formatCountdown(delayMs)}: ${body}`}</AppText>
          ))}
          <SectionHeading title="Reset" />
          <ActionButton
            variant="danger"
            label="Reinstall (keep store purchases)"
            onPress={() => onReset('app')}
          />
          <ActionButton
            variant="danger"
            label="Reset everything"
            onPress={() => onReset('everything')}
          />
          <SectionHeading title="Backend" />
          <BackendPicker />
          <ActionButton variant="ghost" label="Close" onPress={closePanel} />
        </ScrollView>
      </CenteredOverlay>
    </LocaleContext>
  );
}
