import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, NativeModules } from "react-native";

import { seedLearner } from "@/dev/seeded-learners/seedLearner";
import { DAY_MS } from "@/domain/time";
import { SCOPE_SAMPLE_COUNT, SPECTRUM_BAND_COUNT } from "@/src/services/audio/synthEngine";
import { sqliteDatabase } from "@/src/storage/sqliteDatabase";
import { installNativeModule } from "@/test/fakes/nativeModule";
import { advanceTimers, createTestServices, openTab } from "@/test/renderApp";

// Every adapter in index.ts is the real one. Only the native modules and libraries below them are replaced.
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-audio", () => ({ setAudioModeAsync: async () => {} }));
jest.mock("expo-secure-store", () => jest.requireActual("@/test/fakes/secureStore"));
jest.mock("expo-sqlite", () => {
  const database = new (jest.requireActual("@/test/fakes/FakeDatabase").FakeDatabase)();
  return {
    async openDatabaseAsync(fileName: string) {
      const { runStatement, getRows } = await database.openFile(fileName);
      return {
        execAsync: runStatement,
        runAsync: runStatement,
        getAllAsync: getRows,
        closeAsync: async () => {},
      };
    },
    deleteDatabaseAsync: (fileName: string) => database.deleteFile(fileName),
  };
});

const nativeSynth = {
  startOutput: jest.fn(async () => {}),
  stopOutput() {},
  setOutputGainDb() {},
  setPatch() {},
  resetEffects() {},
  startNote: jest.fn(),
  stopNote() {},
  stopAllNotes() {},
  stopSequence() {},
  getScopeSamples: () => new Array(SCOPE_SAMPLE_COUNT).fill(0),
  getSpectrum: () => new Array(SPECTRUM_BAND_COUNT).fill(-120),
};

/** Both stores hold the same unfinished subscription, once `isSubscribed` is set. */
const store = { isSubscribed: false, finishPurchase: jest.fn() };

function installNativeModules() {
  NativeModules.NativeSynth = nativeSynth;
  installNativeModule("ExpoNetwork", { getNetworkStateAsync: async () => ({ isConnected: true }) });
  installNativeModule("ExpoNotificationChannelManager", {});
  installNativeModule("ExpoNotificationChannelGroupManager", {});
  installNativeModule("ExpoNotificationsEmitter", {
    getLastNotificationResponse: () => null,
    addListener() {},
    removeListeners() {},
  });
  installNativeModule("ExpoNotificationPermissionsModule", {
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  });
  installNativeModule("AudioSession", {
    activate: async () => {},
    deactivate: async () => {},
    getOutputRoute: async () => "external",
  });

  const purchase = { productId: "earshape.pro.monthly", purchaseTimeMs: Date.now() };
  const transaction = { ...purchase, originalId: "purchase-1", expirationTimeMs: Date.now() + DAY_MS };
  installNativeModule("StoreKitBilling", {
    getLatestTransactions: async () => (store.isSubscribed ? [transaction] : []),
    finishTransactions: store.finishPurchase,
  });
  const playPurchase = { ...purchase, purchaseToken: "purchase-1", state: "purchased" };
  installNativeModule("PlayBilling", {
    getPurchases: async () => (store.isSubscribed ? [playPurchase] : []),
    acknowledgePurchase: store.finishPurchase,
  });
}

/** Runs index.ts, and returns the component that it registers. */
function loadEntry() {
  installNativeModules();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("@/index");
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === "main")!;
  return getRootComponent();
}

const RootComponent = loadEntry();

afterEach(() => jest.useRealTimers());

async function launchAsGuest({ isSubscribed = false } = {}) {
  store.isSubscribed = isSubscribed;
  await seedLearner({ ...createTestServices(), database: sqliteDatabase }, "newGuest");
  jest.useFakeTimers();
  render(<RootComponent />);
  await screen.findByRole("tab", { name: /^Path/ });
  await advanceTimers();
}

it("opens on Path for a returning guest", async () => {
  await launchAsGuest();

  expect(screen.getByRole("heading", { name: /Foundations/ })).toBeOnTheScreen();
});

it("plays a Free Play key on the native synth", async () => {
  await launchAsGuest();
  await openTab("Free Play");

  fireEvent(screen.getByRole("button", { name: /^C ?4$/ }), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  });

  await waitFor(() => expect(nativeSynth.startOutput).toHaveBeenCalledTimes(1));
  expect(nativeSynth.startNote).toHaveBeenCalledWith(60, expect.any(Number));
});

it("finishes a guest's interrupted purchase at launch", async () => {
  await launchAsGuest({ isSubscribed: true });

  await waitFor(() => expect(store.finishPurchase).toHaveBeenCalledWith("purchase-1"));
});
