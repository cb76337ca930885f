import { linkState, setOnline } from "@/api/connection";
import { exchange } from "@/api/transport";
import { siteApi } from "@domain/site/api";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { subscribe } from "valtio";

const PROBE_MS = 4000;

/** Any request sets `linkState`, whatever its outcome. */
function probe(): void {
  exchange(siteApi.site, {}).catch(() => undefined);
}

/** Keeps `linkState` true to life, and tells the query cache of it and of the app coming to the front. */
export function watchConnection(): () => void {
  const unsubscribe = subscribe(linkState, () => onlineManager.setOnline(linkState.online), true);
  const network = addNetworkStateListener(({ isConnected }) => (isConnected ? probe() : setOnline(false)));
  const foreground = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  const timer = setInterval(() => linkState.online || probe(), PROBE_MS);
  probe();
  return () => {
    unsubscribe();
    network.remove();
    foreground.remove();
    clearInterval(timer);
  };
}
