/** A card that a stand-in shows in place of a store sheet, a video or a sign-in. */
export interface Prompt {
  title: string;
  body: string;
  /** A picture under assets/. */
  artworkPath?: string;
  options: { label: string; select: () => void }[];
}

let currentPrompt: Prompt | null = null;
const listeners = new Set<() => void>();

function setPrompt(prompt: Prompt | null) {
  currentPrompt = prompt;
  listeners.forEach((listener) => listener());
}

export const getPrompt = () => currentPrompt;

export function subscribeToPrompt(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves to the value of the picked option. Dismissing the card picks the last one. */
export function showPrompt<Value>(
  text: Omit<Prompt, 'options'>,
  options: [label: string, value: Value][],
): Promise<Value> {
  return new Promise((resolve) => {
    const selectValue = (value: Value) => {
      setPrompt(null);
      resolve(value);
    };
    setPrompt({
      ...text,
      options: options.map(([label, value]) => ({ label, select: () => selectValue(value) })),
    });
  });
}
