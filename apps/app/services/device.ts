import type { ClockSample } from '@tidelock/shared';
import type { StoryIndex } from '@tidelock/story/runtime';

export interface Clock {
  getSample(): ClockSample;
}

export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Each `on…` method returns an unsubscribe function. */
export interface Device {
  createUniqueId(): string;
  getLanguageTags(): string[];
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
  onOnlineChange(listener: (isOnline: boolean) => void): () => void;
}

export interface Reminder {
  delayMs: number;
  title: string;
  body: string;
}

export interface Reminders {
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

export interface StorySource {
  index: StoryIndex;
  /** `name` is `script/<chapter>`, `<locale>/<chapter>` or `<locale>/menu`. */
  readFile(name: string): Promise<string>;
}
