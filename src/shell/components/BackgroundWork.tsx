import { useServerLanguage } from "@/account/hooks/useServerLanguage";
import { usePreloadDeferred } from "@/hooks/deferred";

/** What runs for as long as a member is signed in, whichever screen is open. One hook per job. */
export default function BackgroundWork() {
  useServerLanguage();
  usePreloadDeferred();
  return null;
}
