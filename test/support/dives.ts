import { randomUUID } from "node:crypto";

export const aCatch = (fields = {}) => ({
  id: randomUUID(),
  species: "Sargos",
  count: 1,
  weightKg: null,
  lengthCm: null,
  ...fields,
});

export const aDive = (fields = {}) => ({
  id: randomUUID(),
  date: "2025-07-05T01:30:00+03:00",
  locationName: "Kaş Limanağzı",
  lat: null,
  lng: null,
  durationMin: 95,
  maxDepthM: 18.5,
  waterTempC: null,
  visibilityM: null,
  descentCount: null,
  longestDescentS: null,
  notes: null,
  catches: [],
  ...fields,
});
