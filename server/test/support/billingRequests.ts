import { getOutcome, type HttpClient } from "./httpClient";

export const REFUSED_RECEIPT = { outcome: "422 invalid_receipt", storedStatus: "none" };

export async function readEntitlement(client: HttpClient) {
  return (await client.get("/entitlement")).body;
}

/** Returns the response's outcome, and the status that the account has afterwards. */
export async function submitReceipt(client: HttpClient, receipt: object) {
  const outcome = getOutcome(await client.post("/entitlement", receipt));
  return { outcome, storedStatus: (await readEntitlement(client)).status };
}

export async function readSubscriptionState(client: HttpClient) {
  const { status, currentPeriodEnd, willRenew } = await readEntitlement(client);
  return [status, currentPeriodEnd, willRenew];
}
