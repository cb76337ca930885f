function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/app"],
    testMatch: ["**/*.test.{ts,tsx}", `**/*.test.${platform}.{ts,tsx}`],
    setupFilesAfterEnv: ["<rootDir>/test/support/appSetup.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          plugins: ["@babel/plugin-transform-dynamic-import"],
          caller: { name: "metro", bundler: "metro", platform },
        },
      ],
    },
    moduleNameMapper: { "^marked$": "<rootDir>/node_modules/marked/lib/marked.umd.js" },
  };
}

export default { projects: [project("ios"), project("android")], testTimeout: 60_000, maxWorkers: "100%" };
