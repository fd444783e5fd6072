import { AxiosError, type AxiosAdapter } from "axios";

import { FakeTokenStore } from "@/dev/FakeTokenStore";
import { EMPTY_TOTALS } from "@/domain/progress/totals";
import { buildLessonRecord } from "@/test/builders/syncData";

import { createApiClient } from "../apiClient";

async function createClient(adapter: AxiosAdapter) {
  const tokenStore = new FakeTokenStore();
  await tokenStore.setToken("secret-token");
  return createApiClient({ baseUrl: "https://api.earshape.test", tokenStore, adapter });
}

function respondWith(status: number, data: unknown): AxiosAdapter {
  return async (config) => {
    const response = { config, status, data, statusText: "", headers: {} };
    if (status >= 400)
      throw new AxiosError("Failed", AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    return response;
  };
}

it("sends the token as a Bearer header, with a 15 s timeout", async () => {
  const adapter = jest.fn(respondWith(204, ""));

  await (await createClient(adapter)).deleteAccount();

  expect(adapter.mock.calls[0]?.[0]).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: "Bearer secret-token" },
  });
});

it.each([
  [AxiosError.ECONNABORTED, "timeout"],
  [AxiosError.ERR_NETWORK, "offline"],
])("converts %s to the code %s", async (axiosCode, code) => {
  const client = await createClient((config) => Promise.reject(new AxiosError("Failed", axiosCode, config)));

  await expect(client.pullChanges(0)).rejects.toMatchObject({ code });
});

it.each([
  { status: 200, code: "invalid_response" },
  { status: 400, code: "invalid_response" },
  { status: 413, code: "payload_too_large" },
  { status: 502, code: "invalid_response" },
])("converts a proxy's HTML page with status $status to the code $code", async ({ status, code }) => {
  const client = await createClient(respondWith(status, "<html></html>"));

  await expect(client.pullChanges(0)).rejects.toMatchObject({ code });
});

it("keeps the token and the address out of an error", async () => {
  const client = await createClient(
    respondWith(500, { error: { code: "internal_error", message: "ada@example.com" } }),
  );

  const error = await client.requestSignInCode("ada@example.com").catch((reason) => reason);

  expect(JSON.stringify({ ...error, message: error.message })).not.toMatch(/secret-token|ada@/);
});

it("skips a pulled record of a type that it does not know", async () => {
  const record = buildLessonRecord();
  const page = {
    records: [{ ...record, type: "playlist" }, record],
    totals: EMPTY_TOTALS,
    revision: 2,
    hasMore: false,
  };
  const client = await createClient(respondWith(200, page));

  expect((await client.pullChanges(0)).records).toEqual([record]);
});
