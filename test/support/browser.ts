import { test as base, expect } from "@playwright/test";
import { PHONE } from "@test/support/inspect";
import { startTestServer } from "@test/support/server";
import { WEB_DIR } from "@test/support/webBuild";

export { inspect } from "@test/support/inspect";
export { expect };

/** Chromium itself reports each refused or cut-off request, which tests cause on purpose. */
const NETWORK_REPORT =
  /^Failed to load resource|^WebSocket connection to|^\[Intervention\] Slow network|^Slow network is detected/;

function storageOf({ id, accessToken, refreshToken, user }) {
  const stored = {
    "nefes.tokens": { memberId: id, accessToken, refreshToken },
    "nefes.signIn": { me: user },
    "nefes.preferences": { warningsAccepted: true },
  };
  return Object.entries(stored).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}

export const test = base.extend({
  /** The real server with the web build, on an empty database of this test's own. */
  server: async ({ browser: _browser }, provide) => {
    const server = await startTestServer({ settings: { webDir: WEB_DIR } });
    await provide(server);
    await server.stop();
  },

  /** `open(member, path)` gives a new phone-sized window, signed in as the member, or as a guest with null. */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    const complaints = [];

    await provide(async (member, path = "/", options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE,
        locale: "en-GB",
        timezoneId: "Europe/Istanbul",
        storageState: {
          cookies: [],
          origins: [{ origin: server.url, localStorage: member ? storageOf(member) : [] }],
        },
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (report) => complaints.push(report.error().stack));
      context.on("console", (message) => {
        const serious = ["error", "warning"].includes(message.type());
        if (serious && !NETWORK_REPORT.test(message.text())) complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, "errors and warnings in the console").toEqual([]);
  },
});

/** The button, link or tab with exactly this name. */
export const control = (page, name) =>
  ["button", "link", "tab"]
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((all, one) => all.or(one));

/** Text that is on the screen now. Screens further down the stack stay in the document, hidden. */
export const shown = (page, text, options = {}) => page.getByText(text, options).filter({ visible: true });

/** The input with exactly this label on the screen now. */
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
