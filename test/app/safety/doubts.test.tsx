import "@test/support/phoneMocks";
import OwnTimerCard from "@/safety/components/OwnTimerCard";
import SafeDive from "@/safety/components/SafeDive";
import SignedOutNotice from "@/safety/components/SignedOutNotice";
import WatchedDive from "@/safety/components/WatchedDive";
import { fetchStatus } from "@/safety/timerActions";
import { keptForAnyone } from "@/safety/timerStore";
import { expect, test } from "@jest/globals";
import { renderInApp } from "@test/support/app";
import { diverWith, elapse, inMinutes, openApp, sessionWith } from "@test/support/phoneSafety";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

async function tap(label) {
  await elapse(1000);
  fireEvent.press(screen.getByText(label));
  await elapse();
}

test.each(["active", "scheduled"])("an Extend whose answer is lost counts once (%s)", async (state) => {
  const diver = await diverWith(sessionWith({ state, startAt: inMinutes(state === "active" ? 0 : 20) }));
  const endAt = inMinutes(75);
  await openApp(diver, <SafeDive />);
  diver.server.losesAnswer = true;
  await tap("Extend 15 min");
  expect(screen.getByText(/Unless it got through, the alert time is still/)).toBeVisible();

  diver.server.reachable = true;
  await tap("Extend 15 min");
  expect(diver.server.session).toMatchObject({ state, endAt });
  expect(screen.queryByText("Extension not confirmed")).toBeNull();
});

test("after a Cancel whose answer is lost, nothing says that the timer runs", async () => {
  const diver = await diverWith(sessionWith());
  await openApp(
    diver,
    <>
      <SafeDive />
      <OwnTimerCard />
    </>,
  );
  diver.server.losesAnswer = true;
  await tap("Cancel");
  await tap("Cancel the timer");
  await act(async () => screen.UNSAFE_queryByType(Modal)?.props.onDismiss());
  await elapse();
  expect(screen.getByText(/The timer may have stopped, so do not rely on it/)).toBeVisible();
  expect(screen.getByText("Your timer may be running")).toBeVisible();
  expect(await keptForAnyone("cancel")).toMatchObject([{ id: diver.server.session.id }]);

  diver.server.reachable = true;
  await elapse(3000);
  expect(screen.getByText("Timer cancelled")).toBeVisible();
  expect(await keptForAnyone("cancel")).toEqual([]);
});

test("a timer whose last contact was erased says that nobody would be alerted", async () => {
  await openApp(await diverWith(sessionWith({ contacts: [] })), <SafeDive />);
  expect(screen.getByText("Nobody would be alerted")).toBeVisible();
});

test("Sign in says that a forced sign-out has not stopped the timer", async () => {
  await fetchStatus((await diverWith(sessionWith())).me.id);
  renderInApp(<SignedOutNotice />);
  await elapse();
  expect(screen.getByText(/Being signed out does not stop it/)).toBeVisible();
});

test("a contact who hears nothing by the alert time is told to call, not to wait", async () => {
  const times = { startAt: inMinutes(-70), endAt: inMinutes(-9.95) };
  const session = sessionWith({ ...times, diver: { username: "kaan" }, lastFix: null });
  await openApp(await diverWith(null), <WatchedDive session={session} />);
  expect(screen.getByText(/You will be alerted/)).toBeVisible();
  await elapse(5000);
  expect(screen.getByText(/Call them to be sure/)).toBeVisible();
});
