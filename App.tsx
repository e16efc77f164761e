import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import AppSurface from "./components/frame/AppSurface";
import { KeyboardProvider } from "./components/frame/keyboard";
import { GestureRoot } from "./components/gestures";
import ConfirmProvider from "./components/overlays/ConfirmProvider";
import { paperTheme } from "./constants/libraryThemes";
import { ServicesContext } from "./hooks/useServices";
import RootNavigator from "./navigation/RootNavigator";
import LockCover from "./screens/Account/Lock/LockCover";
import type { Services } from "./services";
import { openStore, type AppStore } from "./store";

focusManager.setEventListener((setFocused) => {
  const watch = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => watch.remove();
});

/** `children` are drawn beneath the screens, inside every provider. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => void openStore(services).then(setStore), [services]);
  if (!store) return null;

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <QueryClientProvider client={services.queries.client}>
              <KeyboardProvider>
                <PaperProvider theme={paperTheme}>
                  <ConfirmProvider>
                    <AppSurface>
                      <LockCover>
                        <RootNavigator />
                      </LockCover>
                      {children}
                    </AppSurface>
                  </ConfirmProvider>
                </PaperProvider>
              </KeyboardProvider>
            </QueryClientProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
