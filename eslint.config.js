import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

// Imports point one way: a folder may import only from its own layer and from those listed before it.
const SERVER_LAYERS = [
  ["crypto", "db", "http", "jobs", "mail", "outbox", "push", "realtime"],
  ...[
    "site",
    "media",
    "points",
    "invitations",
    "account",
    "friends",
    "messages",
    "safety",
    "dives",
    "logbook",
    "forum",
  ],
  ...["profile", "support", "moderation", "privacy", "admin"],
];
const APP_LAYERS = [
  ...["device", "api", "hooks", "ui", "map", "media"],
  ...[
    "account",
    "points",
    "invitations",
    "moderation",
    "support",
    "friends",
    "messages",
    "dives",
    "logbook",
    "safety",
  ],
  ...["forum", "privacy", "admin", "profile", "settings", "shell", "app"],
];

function forbidImports(files, patterns) {
  const always = [
    { group: ["../*"], message: "Use an @ path." },
    { regex: "^zod$", message: "Import z from @domain/schema." },
    { regex: "^date-fns(/locale)?$", message: "Import the one function, so that the bundle stays small." },
  ];
  const outward = patterns.length > 0 ? [{ group: patterns, message: "Imports point one way." }] : [];
  return { files, rules: { "no-restricted-imports": ["error", { patterns: [...always, ...outward] }] } };
}

function layered(root, alias, layers, never) {
  const later = (position) =>
    layers
      .slice(position + 1)
      .flat()
      .map((folder) => `${alias}/${folder}/*`);
  return [
    forbidImports([`${root}/**`], never),
    ...layers.map((layer, position) =>
      forbidImports(
        [layer].flat().map((folder) => `${root}/${folder}/**`),
        [...never, ...later(position)],
      ),
    ),
  ];
}

export default defineConfig([
  globalIgnores([".expo", ".data", "dist", "test-results", "expo-env.d.ts"]),
  expo,
  {
    // The type checker and the test runners find these, many times faster.
    rules: Object.fromEntries(
      [
        "namespace",
        "named",
        "default",
        "export",
        "no-unresolved",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["domain/**", "server/**", "src/**"], rules: { "no-console": "error" } },
  forbidImports(["**/*.{js,ts,tsx}"], []),
  forbidImports(["domain/**"], ["@/*", "@server/*", "@dev/*", "@test/*"]),
  layered("server", "@server", SERVER_LAYERS, ["@/*", "@dev/*", "@test/*"]),
  layered("src", "@", APP_LAYERS, ["@server/*", "@dev/*", "@test/*"]),
  { files: ["domain/schema.ts"], rules: { "no-restricted-imports": "off" } },
]);
