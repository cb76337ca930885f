import type { LoggedDive } from "@/dives/sync/loggedDive";
import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;
export type Transition = (stored: LoggedDive | undefined) => LoggedDive | undefined;

/** The device's store could not be read or written, most often because it is full. */
export class StorageFailure extends Error {}

/** A record that cannot be read stays in the store, and does not hide the others. */
function parseRecord(json: string | null): LoggedDive | undefined {
  try {
    const dive: LoggedDive | null = JSON.parse(json ?? "null");
    return dive?.fields.id ? dive : undefined;
  } catch {
    return undefined;
  }
}

/** One account's dives in the device's store, one key each. Memory changes only after the store has. */
export class DiveShelf {
  readonly dives = new Map<string, LoggedDive>();
  cursor = 0;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly cursorKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly onChange: (before: LoggedDive[], after: LoggedDive[]) => void,
  ) {
    this.cursorKey = `${keyPrefix}diveCursor`;
  }

  private keyOf = (id: string) => `${this.keyPrefix}dive.${id}`;

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(work).catch((cause: unknown) => {
      throw new StorageFailure("The dive log's store failed.", { cause });
    });
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async read(keys: string[]) {
    return (await this.storage.multiGet(keys)).map(([, json]) => parseRecord(json));
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const [cursor] = await this.storage.multiGet([this.cursorKey]);
      const keys = await this.storage.getAllKeys();
      const records = await this.read(keys.filter((key) => key.startsWith(this.keyOf(""))));
      for (const dive of records) if (dive) this.dives.set(dive.fields.id, dive);
      // Starting over brings a damaged record back from the server.
      this.cursor = records.includes(undefined) ? 0 : Number(cursor?.[1]) || 0;
      this.onChange([], []);
    });
  }

  unload(): Promise<void> {
    return this.inTurn(async () => {
      this.dives.clear();
      this.cursor = 0;
      this.onChange([], []);
    });
  }

  /** Each dive is read from the store first, where another browser tab may have changed it. */
  apply(transitions: (readonly [id: string, Transition])[]): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.read(transitions.map(([id]) => this.keyOf(id)));
      const steps = transitions
        .map(([id, next], place) => ({ id, before: stored[place], after: next(stored[place]) }))
        .filter(({ id, before, after }) => before || after || this.dives.has(id));
      const kept = steps.flatMap(({ after }) => after ?? []);
      const goneIds = steps.filter(({ id, after }) => after?.fields.id !== id).map(({ id }) => id);

      // On a phone both calls refuse an empty list.
      if (kept.length > 0) {
        await this.storage.multiSet(kept.map((dive) => [this.keyOf(dive.fields.id), JSON.stringify(dive)]));
      }
      if (goneIds.length > 0) await this.storage.multiRemove(goneIds.map(this.keyOf));

      for (const dive of kept) this.dives.set(dive.fields.id, dive);
      for (const id of goneIds) this.dives.delete(id);
      this.onChange(
        steps.flatMap(({ before }) => before ?? []),
        kept,
      );
    });
  }

  /** Changes one dive, if it is still there. */
  update(id: string, next: (stored: LoggedDive) => LoggedDive | undefined): Promise<void> {
    return this.apply([[id, (stored) => stored && next(stored)]]);
  }

  moveCursor(cursor: number): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.multiSet([[this.cursorKey, String(cursor)]]);
      this.cursor = cursor;
    });
  }
}
