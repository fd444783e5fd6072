import Bugsnag, { type Event } from "@bugsnag/expo";
import { configure as configureNetInfo } from "@react-native-community/netinfo";

import type { CrashReporter } from "./crashReporter";
import { redactMessage } from "./redactMessage";
import type { Network } from "../network/network";

/** Starts Bugsnag, which also reports unhandled errors. Without `apiKey`, every report is dropped. */
export function createBugsnagReporter(apiKey: string | undefined, network: Network): CrashReporter {
  if (!apiKey) return { setUserId() {}, reportError() {} };

  let currentUserId: string | null = null;

  // Bugsnag depends on NetInfo, which by default polls a Google host on iOS.
  configureNetInfo({ reachabilityShouldRun: () => false });

  const client = Bugsnag.createClient({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Every key: Bugsnag copies a thrown value that is not an Error into the metadata.
    redactedKeys: [/^/],
    logger: null,
    onError: [(event) => removePersonalData(event, currentUserId), () => network.isOnline()],
  });

  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    reportError(error, context) {
      client.notify(error instanceof Error ? error : new Error(String(error)), (event) => {
        event.context = context;
      });
    },
  };
}

function removePersonalData(event: Event, userId: string | null): void {
  event.device = {};
  event.clearMetadata("device");
  // Without this value, Bugsnag stores the address that the report came from.
  event.request = { clientIp: "[REDACTED]" };
  // This also replaces Bugsnag's default user id, which is the device id.
  event.setUser(userId ?? undefined);
  for (const error of event.errors) error.errorMessage = redactMessage(error.errorMessage);
}
