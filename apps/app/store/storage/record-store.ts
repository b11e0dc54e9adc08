import { decodeRecord, encodeRecord, type DecodedRecord } from '@tidelock/shared';
import { shallowEqual } from 'react-redux';
import type { z } from 'zod';
import type { Storage } from '../../services';

const BACKUP_SUFFIX = '.backup';
const DAMAGED_SUFFIX = '.damaged';

export type ReadResult<Value> = DecodedRecord<Value> | { status: 'missing' | 'unreadable' };

/** Versioned records over key-value storage. */
export class RecordStore {
  /** Some record could be neither read nor replaced by its backup. */
  hasUnrecoveredRecord = false;
  private readonly storedValues = new Map<string, unknown>();
  /** Keys from a newer format, or whose read failed. They are never overwritten. */
  private readonly protectedKeys = new Set<string>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: Storage) {}

  /** Runs tasks one at a time, so that an older value never overwrites a newer one. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  /** Lists the keys of records, including those of which only the backup is left. */
  async listKeys(): Promise<string[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => !key.endsWith(DAMAGED_SUFFIX));
    return [...new Set(keys.map((key) => key.replace(BACKUP_SUFFIX, '')))];
  }

  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>> {
    const text = await this.storage.getItem(key).catch(() => undefined);
    if (text === undefined) return { status: 'unreadable' };
    if (text === null) return { status: 'missing' };
    const result = decodeRecord(text, schema);
    if (result.status === 'newer') this.protectedKeys.add(key);
    return result;
  }

  /** Reads a record, or else its last good copy. A damaged record is set aside first. */
  async readOrRecover<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const primary = await this.read(key, schema);
    if (primary.status === 'ok') return primary.value;
    if (primary.status === 'damaged') await this.setAside(key);

    const backup = await this.read(key + BACKUP_SUFFIX, schema);
    if (backup.status === 'ok') return backup.value;
    if (primary.status === 'unreadable') this.protectedKeys.add(key);
    if (primary.status !== 'missing') this.hasUnrecoveredRecord = true;
    return undefined;
  }

  /** Declares `value` as stored, so that a default is not written until the reader changes it. */
  markStored(key: string, value: unknown): void {
    this.storedValues.set(key, value);
  }

  /** Writes `value` unless it is already stored. Call it from an enqueued task. */
  async write(key: string, value: unknown, hasBackup = false): Promise<void> {
    if (this.protectedKeys.has(key) || shallowEqual(this.storedValues.get(key), value)) return;
    const text = encodeRecord(value);
    await this.storage.setItem(key, text);
    if (hasBackup) await this.storage.setItem(key + BACKUP_SUFFIX, text);
    this.storedValues.set(key, value);
  }

  async remove(key: string): Promise<void> {
    if (this.protectedKeys.has(key)) return;
    await this.storage.removeItem(key + BACKUP_SUFFIX);
    await this.storage.removeItem(key);
    this.storedValues.delete(key);
  }

  private async setAside(key: string): Promise<void> {
    try {
      await this.storage.setItem(key + DAMAGED_SUFFIX, (await this.storage.getItem(key)) ?? '');
      await this.storage.removeItem(key);
    } catch {
      // Storage has no room for a copy. The record stays until the reader changes its value.
    }
  }
}
