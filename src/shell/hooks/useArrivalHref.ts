import { useGlobalSearchParams, useNavigation, useUnstableGlobalHref, type Href } from "expo-router";
import { findFocusedRoute } from "expo-router/react-navigation";

/**
 * The address that was asked for. On a phone the router's own href will not do: it is empty while Android starts, and
 * a link to the running app adds the navigator's parameters, which crash it if they are handed back.
 */
export function useArrivalHref(): Href {
  const href = useUnstableGlobalHref();
  const state = useNavigation().getState();
  const link = useGlobalSearchParams<{ initial?: string; path?: string }>();
  if (href && link.initial === undefined) return href as Href;
  const path = link.path ?? (state && findFocusedRoute(state)?.path) ?? "";
  return path.replace(/^\/*/, "/") as Href;
}
