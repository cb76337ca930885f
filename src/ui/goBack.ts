import { signInState } from "@/api/signIn";
import { router } from "expo-router";

/** A screen that was opened by a link has nothing under it, so it goes Home, or for a guest to Welcome. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(signInState.me ? "/" : "/welcome");
}
