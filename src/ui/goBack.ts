import { router } from "expo-router";

/** A screen that was opened by a link has nothing under it, so it goes Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
