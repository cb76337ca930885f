import type { Db, Sql } from "@server/db/queries";
import type { Services } from "@server/services";

/** One list in a member's data export. */
export interface ExportSection<Row extends object = object> {
  /** Selects the member's own records, as the owner. Column names become the export's field names. */
  rows(memberId: string): Sql;
  /** Makes a row readable, such as by opening its sealed text. */
  present?(row: Row, services: Services): object;
}

export interface Erasure {
  memberId: string;
  erasePosts: boolean;
}

/** A feature's part in export and deletion. Every step runs as the owner. */
export interface PersonalData {
  /** Tables that refer to a member, which `sections` exports and an erasure clears. */
  tables: string[];
  /** Tables that refer to a member and are left out of the export, each with its reason. */
  exempt?: Record<string, string>;
  sections: Record<string, ExportSection>;
  /** Runs when deletion is requested. Throw a Problem to refuse the request. */
  onLeave?(db: Db, memberId: string, services: Services): Promise<void>;
  /** True while the erasure should wait. It waits two days at most. */
  delaysErasure?(db: Db, memberId: string): Promise<boolean>;
  /** Runs before the member's row is deleted, for whatever `on delete` rules do not clear. */
  erase?(db: Db, erasure: Erasure, services: Services): Promise<void>;
}
