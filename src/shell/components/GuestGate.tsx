import { useSignedIn } from "@/api/signIn";
import { usePreferences } from "@/device/preferences";
import { wantedScreen } from "@/shell/wantedScreen";
import { Redirect, Stack, usePathname } from "expo-router";

export default function GuestGate() {
  const me = useSignedIn();
  const { warningsAccepted } = usePreferences();
  const pathname = usePathname();
  if (me) return <Redirect href={wantedScreen()} withAnchor />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {!warningsAccepted && pathname !== "/welcome" && <Redirect href="/welcome" />}
    </>
  );
}
