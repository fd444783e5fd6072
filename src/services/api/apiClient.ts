import { create as createAxios, type AxiosRequestConfig } from "axios";
import { z } from "zod";

import { entitlementSchema } from "@/src/storage/schemas";

import { ApiError, convertRequestError } from "./apiError";
import type { components, paths } from "./apiTypes.generated";
import { pullResponseSchema, pushResponseSchema, sessionSchema } from "./responseSchemas";
import type { TokenStore } from "../auth/tokenStore";

export const REQUEST_TIMEOUT_MS = 15_000;

type Schemas = components["schemas"];

export type ApiSession = Schemas["Session"];

/** Every method rejects with an `ApiError` when its request fails. */
export interface ApiClient {
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<ApiSession>;
  signInWithApple(credential: Schemas["AppleCredential"]): Promise<ApiSession>;
  linkGuest(guestId: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  pushChanges(batch: Schemas["PushRequest"]): Promise<Schemas["PushResponse"]>;
  pullChanges(since: number): Promise<Schemas["PullResponse"]>;
  getEntitlement(): Promise<Schemas["Entitlement"]>;
  submitReceipt(receipt: Schemas["Receipt"]): Promise<Schemas["Entitlement"]>;
}

type ApiClientOptions = {
  baseUrl: string;
  tokenStore: TokenStore;
  /** Replaces axios's transport. */
  adapter?: AxiosRequestConfig["adapter"];
};

type ApiRequest = AxiosRequestConfig & { url: keyof paths };

const noContentSchema = z.unknown().transform(() => undefined);

export function createApiClient({ baseUrl, tokenStore, adapter }: ApiClientOptions): ApiClient {
  const httpClient = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

  async function sendRequest<Body>(request: ApiRequest, bodySchema: z.ZodType<Body>): Promise<Body> {
    const token = await tokenStore.getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await httpClient.request({ ...request, headers }).catch((error: unknown) => {
      throw convertRequestError(error);
    });

    const body = bodySchema.safeParse(response.data);
    if (body.success) return body.data;
    throw new ApiError(
      "invalid_response",
      `${request.url} returned an invalid body: ${z.prettifyError(body.error)}`,
    );
  }

  return {
    requestSignInCode: (email) =>
      sendRequest({ method: "POST", url: "/auth/magic-link", data: { email } }, noContentSchema),
    verifySignInCode: (email, code) =>
      sendRequest({ method: "POST", url: "/auth/magic-link/verify", data: { email, code } }, sessionSchema),
    signInWithApple: (credential) =>
      sendRequest({ method: "POST", url: "/auth/apple", data: credential }, sessionSchema),
    linkGuest: (guestId) =>
      sendRequest({ method: "POST", url: "/auth/link", data: { guestId } }, noContentSchema),
    signOut: () => sendRequest({ method: "POST", url: "/auth/sign-out" }, noContentSchema),
    deleteAccount: () => sendRequest({ method: "DELETE", url: "/account" }, noContentSchema),
    pushChanges: (batch) => sendRequest({ method: "POST", url: "/sync", data: batch }, pushResponseSchema),
    pullChanges: (since) =>
      sendRequest({ method: "GET", url: "/sync", params: { since } }, pullResponseSchema),
    getEntitlement: () => sendRequest({ method: "GET", url: "/entitlement" }, entitlementSchema),
    submitReceipt: (receipt) =>
      sendRequest({ method: "POST", url: "/entitlement", data: receipt }, entitlementSchema),
  };
}
