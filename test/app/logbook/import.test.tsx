import { syncDives } from "@/dives/diveLog";
import Logbook from "@/logbook/components/Logbook";
import { expect, test } from "@jest/globals";
import { renderInApp, signInAs } from "@test/support/app";
import { aDive } from "@test/support/dives";
import { catchUploads } from "@test/support/uploads";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

jest.mock("@/dives/diveLog", () => ({ syncDives: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Asia/Manila" }] }));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({
    assets: ["a.fit", "b.fit"].map((name) => ({ name, uri: `file:///${name}`, size: 9 })),
  }),
}));
jest.useFakeTimers();

test("a connection that drops between two files loses neither", async () => {
  const uploads = catchUploads();
  const report = (maxDepthM) => ({
    items: [aDive({ maxDepthM })],
    skipped: 0,
    problems: [],
    problemCount: 0,
    ignoredColumns: [],
  });
  async function next(name, preview) {
    await waitFor(() => expect(uploads).toHaveLength(1));
    const path = `/dives/import?preview=${preview}&timeZone=Asia%2FManila`;
    expect(uploads[0]).toMatchObject({ path, parts: [{ uri: `file:///${name}` }] });
    return uploads.pop();
  }
  await signInAs();
  renderInApp(<Logbook />);

  fireEvent.press(screen.getByLabelText("Choose files"));
  (await next("a.fit", true)).answer(report(10));
  (await next("b.fit", true)).answer(report(20));
  fireEvent.press(await screen.findByLabelText("Import 2 dives"));
  (await next("a.fit", false)).answer(report(10));
  (await next("b.fit", false)).onerror();
  await screen.findByText("1 dive added to your log");

  fireEvent.press(screen.getByLabelText("Try again"));
  (await next("b.fit", false)).answer(report(20));
  await screen.findByText("2 dives added to your log");
  expect(syncDives).toHaveBeenCalledTimes(2);
});
