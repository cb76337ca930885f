import "@test/support/phoneMocks";
import Darkroom from "@/media/components/Darkroom";
import AlertView from "@/safety/components/AlertView";
import { askFirst } from "@/ui/dialogs";
import { expect, jest, test } from "@jest/globals";
import { answerRequests } from "@test/support/app";
import { diverWith, elapse, inMinutes, MINUTE, openApp, sessionWith } from "@test/support/phoneSafety";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import { AccessibilityInfo, Linking, Modal, Platform } from "react-native";

async function alertedContact() {
  const contact = await diverWith(null);
  const lastFix = { lat: 36.2, lng: 29.64, accuracyM: 12, at: inMinutes(-4) };
  const alert = sessionWith({
    state: "alerted",
    endAt: inMinutes(-10),
    alertedAt: inMinutes(0),
    diver: { id: "ece", username: "ece" },
    lat: 36.1875,
    lng: 29.6425,
    lastFix,
    track: [lastFix],
    rescue: { fullName: "Ece Yıldız", phone: "+90 (555) 000 00 00", lookFor: "" },
  });
  const status = { session: null, watching: [alert], unansweredTests: [{ id: "kaan", username: "kaan" }] };
  const requests = answerRequests(({ path }) => ({
    ...(path === "/safety" ? status : alert),
    now: inMinutes(0),
  }));
  return { contact, alert, requests };
}

test("an open app raises an alert once, says it to a screen reader, and lets no test cover it", async () => {
  const { contact, alert } = await alertedContact();
  await openApp(contact);
  await elapse(MINUTE);
  expect(router.navigate.mock.calls).toEqual([[`/alerts/${alert.id}?raised=1`]]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("ece is overdue");
  expect(notificationAsync).toHaveBeenCalledWith("error");
});

test("a raised alert closes the camera, and answers every open question with no", async () => {
  const { contact } = await alertedContact();
  const closeCamera = jest.fn();
  const answers = ["Delete the dive?", "Discard it?"].map((title) => askFirst({ title, confirm: "Yes" }));
  await openApp(contact, <Darkroom onClose={closeCamera} />);
  await act(async () => screen.UNSAFE_getAllByType(Modal).forEach(({ props }) => props.onDismiss?.()));
  expect(closeCamera).toHaveBeenCalledTimes(1);
  expect(await Promise.all(answers)).toEqual([false, false]);
  expect(screen.queryByText("Yes")).toBeNull();
});

test("a touch as the alert comes up does not tell the others that 112 was called", async () => {
  const { contact, alert, requests } = await alertedContact();
  await openApp(contact, <AlertView sessionId={alert.id} raised />);
  for (const sent of [0, 1]) {
    fireEvent.press(screen.getByText("I called 112"));
    await elapse(1000);
    expect(requests.filter(({ path }) => path.endsWith("/responses"))).toHaveLength(sent);
  }
});

test("the alert hands over to the phone's dialler and maps, and pins the plan and the phone apart", async () => {
  const { contact, alert } = await alertedContact();
  await openApp(contact, <AlertView sessionId={alert.id} raised={false} />);
  expect(screen.getByText("Planned dive spot at 36.1875, 29.6425")).toBeVisible();
  expect(screen.getByText("Phone's last location at 36.2, 29.64")).toBeVisible();

  Linking.openURL.mockResolvedValue();
  for (const label of ["Call +90 (555) 000 00 00", "Call 112", "Open in maps"])
    fireEvent.press(screen.getAllByText(label)[0]);
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    "tel:+905550000000",
    "tel:112",
    expect.stringMatching(Platform.OS === "ios" ? /^maps:.*36\.1875,29\.6425/ : /^geo:36\.1875,29\.6425/),
  ]);
});

test("an alert that cannot be loaded still says to call 112", async () => {
  const contact = await diverWith(null);
  contact.server.reachable = false;
  await openApp(contact, <AlertView sessionId="any" raised={false} />);
  expect(screen.getByText("Call 112")).toBeVisible();
});
