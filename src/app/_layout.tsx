import AppProviders from "@/shell/components/AppProviders";
import { Stack } from "expo-router";

export { default as ErrorBoundary } from "@/shell/components/Crashed";

export default function AppLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
