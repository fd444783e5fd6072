import type { HttpClient } from "./httpClient";

export async function pushEvents(client: HttpClient, ...events: unknown[]) {
  return (await client.post("/sync", { events, records: [] })).body.results;
}

export async function pushRecords(client: HttpClient, ...records: unknown[]) {
  return (await client.post("/sync", { events: [], records })).body.results;
}

export async function pullChanges(client: HttpClient, since = 0) {
  return (await client.get(`/sync?since=${since}`)).body;
}

export async function pullXp(client: HttpClient): Promise<number> {
  return (await pullChanges(client)).totals.xp;
}

export function listPresetNames(records: { value: { name: string } }[]): string[] {
  return records.map((record) => record.value.name);
}

export async function pullPresetNames(client: HttpClient, since = 0): Promise<string[]> {
  return listPresetNames((await pullChanges(client, since)).records);
}
