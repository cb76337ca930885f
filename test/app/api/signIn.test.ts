import { expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { ME } from "@test/support/app";

/** The app's modules anew, on the same storage. */
async function startApp() {
  jest.resetModules();
  jest.doMock("@react-native-async-storage/async-storage", () => AsyncStorage);
  const app = { ...jest.requireActual("@/api/signIn"), ...jest.requireActual("@/api/queryClient") };
  await app.signInLoaded;
  return app;
}

test("the member comes back after each restart, with later changes and never with the blood type", async () => {
  const user = { ...ME, rank: { name: "Novice" }, mutedPushes: ["replies"] };
  await (await startApp()).enterAccount({ user: { ...user, bloodType: "AB-" } });

  const second = await startApp();
  expect(second.signInState.me).toEqual(user);
  await second.rememberMe({ ...user, points: 5 });

  const third = await startApp();
  expect(third.signInState.me).toEqual({ ...user, points: 5 });
  await third.leaveAccount();
  expect((await startApp()).signInState.me).toBeNull();
});

test("cached answers last as long as their member is the one signed in", async () => {
  const { rememberMe, queryClient } = await startApp();
  rememberMe(ME);
  queryClient.setQueryData(["/conversations"], "deniz's");
  rememberMe({ ...ME, points: 5 });
  expect(queryClient.getQueryData(["/conversations"])).toBe("deniz's");
  rememberMe({ ...ME, id: "ece" });
  expect(queryClient.getQueryData(["/conversations"])).toBeUndefined();
});
