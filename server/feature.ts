import type { SealedColumn } from "@server/crypto/cipher";
import type { Db, Sql } from "@server/db/queries";
import type { Route } from "@server/http/route";
import type { Job } from "@server/jobs/runner";
import type { Notice } from "@server/outbox/notice";
import type { PersonalData } from "@server/personalData";
import type { SocketWork } from "@server/realtime/hub";
import type { Services } from "@server/services";
import type { Router } from "express";

/** All that a feature adds to the server. `features.ts` lists them. */
export interface Feature {
  routes: Route[];
  personalData?: PersonalData;
  /** What a browser or player opens by a link, outside the JSON API. */
  pages?: (services: Services) => Router;
  jobs?: Job[];
  socketWork?: SocketWork[];
  notices?: Notice[];
  /** Statements that delete what has been kept long enough. They run every minute. */
  retention?: Sql[];
  /** The columns that a key rotation seals again. */
  sealedColumns?: SealedColumn[];
  /** False turns `GET /health` to 503. */
  isHealthy?(db: Db): Promise<boolean>;
  /** Runs as the owner when a member signs out by choice. Throw a Problem to refuse. */
  beforeSignOut?(db: Db, memberId: string): Promise<void>;
}
