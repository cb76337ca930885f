import { siteApi } from "@domain/site/api";
import { sql } from "@server/db/queries";
import type { Feature } from "@server/feature";
import { Problem } from "@server/http/problem";
import type { Route } from "@server/http/route";

const site: Route = {
  endpoint: siteApi.site,
  access: "guest",
  run: async (_request, _response, { settings, pushSender }) => ({
    publicUrl: settings.publicUrl,
    operator: settings.operator,
    sendsPushes: pushSender !== null,
  }),
};

/** Outside a transaction, so that it can answer 503 when none can be opened. */
const health: Route = {
  endpoint: siteApi.health,
  access: "guest",
  async run(_request, _response, { pools, features }) {
    const results = await Promise.all([
      pools.owner.run(sql`select`).then(Boolean),
      ...features.map((feature) => feature.isHealthy?.(pools.owner) ?? true),
    ]).catch(() => [false]);
    if (results.includes(false)) throw new Problem("unavailable");
    return { status: "ok" };
  },
};

export const siteFeature: Feature = { routes: [site, health] };
