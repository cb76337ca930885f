import type { BodyShape } from "@domain/dives/speciesList";

/** Outlines in a 48 × 48 box. Each eye is a zero-length line with a round cap. */
export const SILHOUETTES: Record<BodyShape, { body: string; eyes: string; gill?: string }> = {
  bream: {
    body: "M4 26C7 17 12 13 18 12l3-4c7 2 12 6 14 13l10-7q-1 6-5 10q4 4 5 10l-10-7q-1 6-5 9l-2-2q-4 2-8 2l1 4-6-5C10 33 6 30 4 26z",
    eyes: "M11 22h.01",
    gill: "M16 19q3 6 0 11",
  },
  slender: {
    body: "M2 25q6-6 15-7l3-6 6 6h2l3-4 3 6 4 2 8-5q0 4-3 7q3 3 3 7l-8-4-4 1-2 5-3-4-9 1 1 4-6-4q-8 0-13-5z",
    eyes: "M9 23.5h.01",
    gill: "M13 21q2 3 0 6.5",
  },
  grouper: {
    body: "M3 24q5-8 13-9l3-4q12-1 15 4l1 5h2l7-4q4 8 0 17l-7-4h-2l-1 6-6-2q-4 2-8 2l1 4-6-5q-8-1-12-6l5-2z",
    eyes: "M11 21h.01",
    gill: "M16 20q4 6 0 11",
  },
  jack: {
    body: "M2 24q6-7 16-8l4-5 3 5 6-4-1 6q5 2 9 5q2-7 7-11q-1 7-3 12q2 5 3 12q-5-4-7-11q-4 3-9 5l1 6-6-4q-14 2-23-8z",
    eyes: "M9 23h.01",
    gill: "M13 20q2.5 4 0 8M18 25l7 1",
  },
  spiny: {
    body: "M4 28q3-7 9-9l-1-11 5 10 2-13 3 13 5-12v13l7-8-2 11 4 3 8-4q3 7 0 13l-8-4-4 2 2 7-7-5-2 9-4-8-4 7-2-8q-7-1-11-6z",
    eyes: "M11 25h.01",
    gill: "M17 22q2 5 0 9M23 22q2 5 0 9M29 24q1 3 0 6",
  },
  flat: {
    body: "M4 24C10 12 17 8 23 8s11 7 14 13l7-4q3 7 0 14l-7-4c-3 6-8 13-14 13S10 36 4 24z",
    eyes: "M11 22h.01M15 18h.01",
    gill: "M18 25q8-3 15-1",
  },
  eel: {
    body: "M3 19q3-7 11-7c12 0 9 17 17 17c6 0 6-10 15-11c-5 4-5 18-15 18c-14 0-11-14-18-14q-4 2-9 1l5-4z",
    eyes: "M11 16h.01",
  },
  octopus: {
    body: "M24 6c8 0 12 6 11 13q-1 4-3 7q5 5 12 1c-1 6-7 7-12 5q2 5 7 8c-6 2-10-1-12-6q0 6-3 9q-3-3-3-9c-2 5-6 8-12 6q5-3 7-8c-5 2-11 1-12-5q7 4 12-1q-2-3-3-7c-1-7 3-13 11-13z",
    eyes: "M20 22h.01M28 22h.01",
  },
};
