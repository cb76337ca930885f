import { queryClient } from "@/api/queryClient";
import { watchConnection } from "@/api/watchConnection";
import { useAppearance } from "@/shell/hooks/useAppearance";
import { useStartUp } from "@/shell/hooks/useStartUp";
import DialogHost from "@/ui/DialogHost";
import TabTitle from "@/ui/TabTitle";
import { PALETTES, SchemeContext } from "@/ui/theme";
import ToastHost from "@/ui/ToastHost";
import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

export default function AppProviders({ children }: { children: ReactNode }) {
  const ready = useStartUp();
  const scheme = useAppearance();
  useEffect(() => watchConnection(), []);
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <SchemeContext value={scheme}>
        <TabTitle />
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
        <DialogHost />
        <ToastHost />
      </SchemeContext>
    </QueryClientProvider>
  );
}
