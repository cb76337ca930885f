import ActiveSession from "@/safety/components/ActiveSession";
import SessionSetup from "@/safety/components/SessionSetup";
import UnsentSurface from "@/safety/components/UnsentSurface";
import { buzz } from "@/device/haptics";
import { useTimer } from "@/safety/hooks/useTimer";
import { reportSurfaced } from "@/safety/timerActions";
import { timerStoreOf, type Due } from "@/safety/timerStore";
import Skeleton from "@/ui/Skeleton";
import { useState } from "react";

/** On a good connection the answer comes sooner than this, and "not sent" never flashes up. */
const QUIET_WAIT_MS = 1500;

export default function SafeDive() {
  const { memberId, loaded, open, unsent } = useTimer();
  const [surfacing, setSurfacing] = useState(false);

  async function surface(session: Due): Promise<void> {
    setSurfacing(true);
    const quietWait = new Promise((over) => setTimeout(over, QUIET_WAIT_MS));
    await Promise.race([reportSurfaced(memberId, session), quietWait]);
    setSurfacing(false);
    // A diver who feels success puts the phone away, so only the server's answer earns it.
    buzz(timerStoreOf(memberId).surface ? "caution" : "done");
  }

  if (!loaded) return <Skeleton />;
  if (unsent && !surfacing) return <UnsentSurface report={unsent} />;
  if (open) return <ActiveSession session={open} surfacing={surfacing} onSurface={() => surface(open)} />;
  return <SessionSetup onStop={surface} />;
}
