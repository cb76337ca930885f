import { endpoint, type List } from "@domain/endpoint";
import type { Rank } from "@domain/points/ranks";

export const pointsApi = {
  ranks: endpoint("GET", "/ranks").answers<List<Rank>>(),
};
