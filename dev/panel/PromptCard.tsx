import { Artwork } from '@tidelock/app/components/art/Artwork';
import { ActionButton } from '@tidelock/app/components/ui/ActionButton';
import { AppText } from '@tidelock/app/components/ui/AppText';
import { CenteredOverlay } from '@tidelock/app/components/ui/Overlay';
import { useSyncExternalStore } from 'react';
import { ScrollView } from 'react-native';
import { getPrompt, subscribeToPrompt } from '../stand-ins/prompt';

export function PromptCard() {
  const prompt = useSyncExternalStore(subscribeToPrompt, getPrompt);
  if (!prompt) return null;
  const { title, body, artworkPath, options } = prompt;
  return (
    <CenteredOverlay label={title} onClose={() => options.at(-1)?.select()}>
      <ScrollView contentContainerStyle={{ padding: 20, gap: 10 }}>
        <AppText locale="en" role="heading" variant="heading">
          {title}
        </AppText>
        {artworkPath !== undefined && (
          <Artwork path={artworkPath} style={{ aspectRatio: 16 / 9, borderRadius: 12 }} />
        )}
        <AppText locale="en" color="mist">
          {body}
        </AppText>
        {options.map(({ label, select }, index) => (
          <ActionButton
            key={label}
            variant={index === 0 ? 'primary' : 'outline'}
            label={label}
            onPress={select}
          />
        ))}
      </ScrollView>
    </CenteredOverlay>
  );
}
