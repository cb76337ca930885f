import { MeContext } from "@/hooks/useMe";
import CameraHost from "@/media/components/CameraHost";
import PendingDeletion from "@/privacy/components/PendingDeletion";
import BackgroundWork from "@/shell/components/BackgroundWork";
import { useCurrentMe } from "@/shell/hooks/useCurrentMe";
import { closeOverlays } from "@/ui/overlays";
import type { Me } from "@domain/account/member";
import { Stack } from "expo-router";
import { useEffect } from "react";

/** Everything behind the sign-in. */
export default function MemberFrame({ remembered }: { remembered: Me }) {
  const me = useCurrentMe(remembered);
  // A question to one account must not stay open for the next.
  useEffect(() => closeOverlays, []);
  return (
    <MeContext value={me}>
      {me.leaving ? (
        <PendingDeletion />
      ) : (
        <>
          <Stack screenOptions={{ headerShown: false }} />
          <CameraHost />
          <BackgroundWork />
        </>
      )}
    </MeContext>
  );
}
