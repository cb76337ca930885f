import type { Href } from "expo-router";

let wanted: Href = "/";

/** A guest who follows a link is taken there after signing in. */
export function setWantedScreen(href: Href): void {
  wanted = href;
}

export function wantedScreen(): Href {
  return wanted;
}
