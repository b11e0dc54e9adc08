import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../hooks/use-translation';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { CenteredOverlay } from './Overlay';

interface DialogAction extends Pick<ActionButtonProps, 'label' | 'variant'> {
  onPress?: () => unknown;
}

interface DialogProps {
  title: string;
  body: string;
  confirm: DialogAction;
  /** Defaults to Cancel; null leaves it out. */
  decline?: DialogAction | null;
  /** Called before either action. */
  onClose: () => void;
  children?: ReactNode;
}

/** A question and its answers. Inside a sheet, use it directly: iOS cannot close nested modals together. */
export function DialogContent({ title, body, confirm, decline, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const actions =
    decline === null
      ? [confirm]
      : [{ label: t('common.cancel'), variant: 'outline' as const, ...decline }, confirm];
  return (
    <View className="shrink">
      <ScrollView contentContainerClassName="gap-2 p-5">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="mist" className="mb-1">
          {body}
        </AppText>
        {children}
      </ScrollView>
      <View className="flex-row flex-wrap gap-2.5 border-t border-rail px-5 py-4">
        {actions.map(({ onPress, ...action }) => (
          <ActionButton
            key={action.label}
            {...action}
            className="min-w-[45%] max-w-full grow"
            onPress={() => {
              onClose();
              onPress?.();
            }}
          />
        ))}
      </View>
    </View>
  );
}

export function Dialog(props: DialogProps) {
  return (
    <CenteredOverlay label={props.title} onClose={props.onClose}>
      <DialogContent {...props} />
    </CenteredOverlay>
  );
}
