import { Platform } from "react-native";

import { FakeNetwork } from "@/dev/FakeNetwork";

import { createStoreBilling } from "../storeBilling";

export const NOW_MS = Date.parse("2027-01-10T12:00:00Z");

export function createBilling(platform: "ios" | "android", nowMs = NOW_MS) {
  const network = new FakeNetwork();
  const platformProperty = jest.replaceProperty(Platform, "OS", platform);
  const billing = createStoreBilling(network, { getTimeMs: () => nowMs });
  platformProperty.restore();
  return { billing, network };
}

export function createNativeError(code: string) {
  return Object.assign(new Error("The native call failed"), { code });
}
