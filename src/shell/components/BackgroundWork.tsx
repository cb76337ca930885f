import { useServerLanguage } from "@/account/hooks/useServerLanguage";
import { useFriendsWatch } from "@/friends/hooks/useFriendsWatch";
import { usePreloadDeferred } from "@/hooks/deferred";
import { useLiveConnection } from "@/hooks/useLiveConnection";
import { useSafetyWatch } from "@/safety/hooks/useSafetyWatch";
import { useDiveSync } from "@/dives/hooks/useDiveSync";
import { useMessageWatch } from "@/messages/hooks/useMessageWatch";
// A route is first run when it opens, which is too late to preload what these two defer.
import "@/map/components/TileMap";
import "@/shell/loadedLater";

/** What runs for as long as a member is signed in, whichever screen is open. One hook per job. */
export default function BackgroundWork() {
  useServerLanguage();
  usePreloadDeferred();
  useLiveConnection();
  useSafetyWatch();
  useDiveSync();
  useMessageWatch();
  useFriendsWatch();
  return null;
}
