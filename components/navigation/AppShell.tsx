import { useFonts } from "expo-font";
import { DarkTheme, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FONT_ASSETS } from "../../constants/fontAssets";
import { SessionContext } from "../../context/SessionContext";
import { useRestoredSession } from "../../hooks/useRestoredSession";
import { ToastHost } from "../ui/ToastHost";
import { StorageErrorScreen } from "./StorageErrorScreen";

type AppShellProps = { children: ReactNode };

/** Keeps the splash screen up until the fonts and the stored session are loaded, so that guards see the real state. */
export function AppShell({ children }: AppShellProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { session, status, retry } = useRestoredSession();
  const isReady = (areFontsLoaded || fontError !== null) && status !== "loading";

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={DarkTheme}>
        <StatusBar style="light" />
        <SessionContext value={session}>
          {status === "failed" ? <StorageErrorScreen onRetry={retry} /> : children}
        </SessionContext>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
