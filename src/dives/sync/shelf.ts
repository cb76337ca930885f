import { syncStateOf, type LoggedDive } from "@/dives/sync/loggedDive";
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

/**
 * One account's dives in the device's store, one key each. Memory changes only after the store has. Once they take
 * `room` characters, further dives from the server are held in memory only, which leaves space for unsent work.
 */
export class DiveShelf {
  readonly dives = new Map<string, LoggedDive>();
  cursor = 0;
  private readonly onlyInMemory = new Map<string, LoggedDive>();
  private readonly storedSizes = new Map<string, number>();
  private storedSize = 0;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly cursorKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly room: number,
    private readonly onChange: (before: LoggedDive[], after: LoggedDive[]) => void,
  ) {
    this.cursorKey = `${keyPrefix}diveCursor`;
  }

  private keyOf = (id: string) => `${this.keyPrefix}dive.${id}`;

  get isFull(): boolean {
    return this.storedSize >= this.room;
  }

  private measure(key: string, json: string | null): void {
    const size = json ? key.length + json.length : 0;
    this.storedSize += size - (this.storedSizes.get(key) ?? 0);
    this.storedSizes.set(key, size);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(work).catch((cause: unknown) => {
      throw new StorageFailure("The dive log's store failed.", { cause });
    });
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async read(keys: string[]) {
    const pairs = await this.storage.multiGet(keys);
    for (const [key, json] of pairs) this.measure(key, json);
    return pairs.map(([, json]) => parseRecord(json));
  }

  private async write(dives: LoggedDive[], goneIds: string[]): Promise<void> {
    const pairs = dives.map((dive): [string, string] => [this.keyOf(dive.fields.id), JSON.stringify(dive)]);
    // On a phone both calls refuse an empty list.
    if (pairs.length > 0) await this.storage.multiSet(pairs);
    if (goneIds.length > 0) await this.storage.multiRemove(goneIds.map(this.keyOf));
    for (const [key, json] of pairs) this.measure(key, json);
    for (const id of goneIds) this.measure(this.keyOf(id), null);
  }

  private hasNoRoom = (dive: LoggedDive) =>
    this.isFull && syncStateOf(dive) === "synced" && !this.storedSizes.get(this.keyOf(dive.fields.id));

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
      for (const map of [this.dives, this.onlyInMemory, this.storedSizes]) map.clear();
      this.cursor = this.storedSize = 0;
      this.onChange([], []);
    });
  }

  /** Each dive is read from the store first, where another browser tab may have changed it. */
  apply(transitions: (readonly [id: string, Transition])[]): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.read(transitions.map(([id]) => this.keyOf(id)));
      const steps = transitions
        .map(([id, next], place) => {
          const before = stored[place] ?? this.onlyInMemory.get(id);
          return { id, before, after: next(before) };
        })
        .filter(({ id, before, after }) => before || after || this.dives.has(id));
      const kept = steps.flatMap(({ after }) => after ?? []);
      const goneIds = steps.filter(({ id, after }) => after?.fields.id !== id).map(({ id }) => id);

      const leftOut = new Set(kept.filter(this.hasNoRoom));
      await this.write(
        kept.filter((dive) => !leftOut.has(dive)),
        goneIds,
      );

      for (const { id } of steps) this.onlyInMemory.delete(id);
      for (const dive of leftOut) this.onlyInMemory.set(dive.fields.id, dive);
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
      // The next start must fetch again what is only in memory.
      if (this.onlyInMemory.size === 0) await this.storage.multiSet([[this.cursorKey, String(cursor)]]);
      this.cursor = cursor;
    });
  }
}
