import type { Storage } from '@tidelock/app/services';

/** Key-value storage that can be made to fail. */
export class MemoryStorage implements Storage {
  readonly items: Map<string, string>;
  readonly writes: [key: string, value: string][] = [];
  readonly unreadableKeys = new Set<string>();
  isFull = false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.items = new Map(entries);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async getItem(key: string) {
    if (this.unreadableKeys.has(key)) throw new Error(`Cannot read key ${key}.`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('Storage quota exceeded.');
    this.items.set(key, value);
    this.writes.push([key, value]);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}
