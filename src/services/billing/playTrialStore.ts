import * as SecureStore from "expo-secure-store";
import { z } from "zod";

const TRIAL_KEY = "playTrial";

const trialSchema = z.object({ purchaseToken: z.string(), trialDays: z.number() });

/** A Play purchase does not name its offer, so the trial that it began with is saved on the device. */
export async function saveTrialDays(purchaseToken: string, trialDays: number): Promise<void> {
  await SecureStore.setItemAsync(TRIAL_KEY, JSON.stringify({ purchaseToken, trialDays }));
}

/** Returns 0 for a purchase that was made on another device. */
export async function loadTrialDays(purchaseToken: string): Promise<number> {
  const json = await SecureStore.getItemAsync(TRIAL_KEY);
  const trial = trialSchema.safeParse(JSON.parse(json ?? "null")).data;
  return trial?.purchaseToken === purchaseToken ? trial.trialDays : 0;
}
