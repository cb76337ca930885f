import { useSignedIn } from "@/api/signIn";
import { usePreferences } from "@/device/preferences";
import MemberFrame from "@/shell/components/MemberFrame";
import { useArrivalHref } from "@/shell/hooks/useArrivalHref";
import { setWantedScreen } from "@/shell/wantedScreen";
import { Redirect } from "expo-router";
import { useEffect, useState } from "react";

export default function MemberGate() {
  const me = useSignedIn();
  const { warningsAccepted } = usePreferences();
  const href = useArrivalHref();
  // Only the link with which a guest arrived is kept, not the screen on which a member signed out.
  const [wanted] = useState(me ? "/" : href);
  useEffect(() => setWantedScreen(wanted), [wanted]);

  if (!me) return <Redirect href={warningsAccepted ? "/sign-in" : "/welcome"} />;
  return <MemberFrame key={me.id} remembered={me} />;
}
