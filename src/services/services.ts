import type { Database } from "@/src/storage/database";

import type { ApiClient } from "./api/apiClient";
import type { AudioPlayer } from "./audio/audioPlayer";
import type { AudioSession } from "./audio/audioSession";
import type { SynthEngine } from "./audio/synthEngine";
import type { AppleAuth } from "./auth/appleAuth";
import type { TokenStore } from "./auth/tokenStore";
import type { BillingService } from "./billing/billingService";
import type { Clock } from "./clock";
import type { CrashReporter } from "./crash-reporting/crashReporter";
import type { Network } from "./network/network";
import type { PushService } from "./push/pushService";
import type { ScreenReader } from "./screenReader";

/** Everything that the app needs from outside JavaScript. An entry point creates it and passes it to `App`. */
export type Services = {
  synthEngine: SynthEngine;
  audioPlayer: AudioPlayer;
  audioSession: AudioSession;
  apiClient: ApiClient;
  tokenStore: TokenStore;
  database: Database;
  appleAuth: AppleAuth;
  billing: BillingService;
  push: PushService;
  crashReporter: CrashReporter;
  network: Network;
  screenReader: ScreenReader;
  clock: Clock;
};
