import "../global.css";

import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "./components/launch/ErrorBoundary";
import { LaunchGate } from "./components/launch/LaunchGate";
import { ServicesContext } from "./hooks/useServices";
import { RootNavigator } from "./navigation/RootNavigator";
import type { Services } from "./services/services";

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(() => new QueryClient());

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary crashReporter={services.crashReporter}>
              <LaunchGate>
                <RootNavigator />
              </LaunchGate>
            </ErrorBoundary>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
