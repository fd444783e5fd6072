import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

import { normalizeEmail } from "@/domain/account/credentials";
import { createUuid } from "@/domain/sync/uuid";
import { formatTimestamp } from "@/domain/time";
import { createApiClient, type ApiClient, type ApiSession } from "@/src/services/api/apiClient";
import type { TokenStore } from "@/src/services/auth/tokenStore";
import type { StoreReceipt } from "@/src/services/billing/billingService";
import { systemClock, type Clock } from "@/src/services/clock";
import type { Network } from "@/src/services/network/network";
import { entitlementSchema } from "@/src/storage/schemas";

import { FakeAccount } from "./api/FakeAccount";
import { FakeSignInCodes } from "./api/FakeSignInCodes";
import { HttpError } from "./api/HttpError";

/** Parses the unsigned JSON that `FakeAppleAuth` and `FakeBilling` use as tokens. */
function parseToken(token: string, error: HttpError) {
  try {
    return JSON.parse(token);
  } catch {
    throw error;
  }
}

/** The server's routes, in memory, behind the real axios client. The contract suite holds it to the real server. */
export class FakeApi {
  /** Each request that arrived, as "POST /sync". */
  readonly requests: string[] = [];
  pullPageSize = 500;

  private readonly clock: Clock;
  private readonly codes = new FakeSignInCodes();
  private readonly accounts = new Set<FakeAccount>();
  private readonly accountsByToken = new Map<string, FakeAccount>();
  private readonly failuresByRoute = new Map<string, HttpError>();

  constructor(clock: Clock = systemClock) {
    this.clock = clock;
  }

  /** Returns one device's client. Its requests fail while `network` is offline. */
  createClient({ tokenStore, network }: { tokenStore: TokenStore; network?: Network }): ApiClient {
    const adapter: AxiosAdapter = async (config) => {
      if (network && !(await network.isOnline()))
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      return this.adapter(config);
    };
    return createApiClient({ baseUrl: "https://api.earshape.test", tokenStore, adapter });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: "" };
    try {
      const body = this.handleRequest(config);
      return { ...response, status: body ? 200 : 204, data: body ? JSON.stringify(body) : "" };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const errorResponse = { ...response, status: error.status, data: JSON.stringify(error.body) };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, errorResponse);
    }
  };

  getLastCode(email: string): string {
    return this.codes.getLastCode(email);
  }

  findAccount(email: string): FakeAccount | undefined {
    return [...this.accounts].find(({ user }) => user.email === normalizeEmail(email));
  }

  /** Signs in without a code, and creates the account if it does not exist. */
  createSession(email: string): ApiSession {
    return this.startSession(this.findAccount(email) ?? this.createAccount(email));
  }

  /** Makes every device's next request fail with a 401. */
  revokeSessions(): void {
    this.accountsByToken.clear();
  }

  /** Answers `route`, such as "POST /sync", with `error` until `clearFailures`. */
  failRoute(route: string, error = new HttpError(503, "unavailable")): void {
    this.failuresByRoute.set(route, error);
  }

  clearFailures(): void {
    this.failuresByRoute.clear();
  }

  private handleRequest(config: InternalAxiosRequestConfig): object | void {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const token = String(config.headers.Authorization).replace("Bearer ", "");
    const body = config.data ? JSON.parse(config.data) : {};
    const nowMs = this.clock.getTimeMs();

    this.requests.push(route);
    const failure = this.failuresByRoute.get(route);
    if (failure) throw failure;

    switch (route) {
      case "POST /auth/magic-link":
        return this.codes.sendCode(body.email, nowMs);
      case "POST /auth/magic-link/verify":
        this.codes.redeemCode(body.email, body.code, nowMs);
        return this.createSession(body.email);
      case "POST /auth/apple":
        return this.signInWithApple(body.identityToken);
      case "POST /auth/link":
        return this.linkGuest(this.authenticate(token), body.guestId);
      case "POST /auth/sign-out":
        this.authenticate(token);
        this.accountsByToken.delete(token);
        return;
      case "DELETE /account":
        this.accounts.delete(this.authenticate(token));
        return;
      case "POST /sync":
        return { results: this.authenticate(token).pushChanges(body, nowMs) };
      case "GET /sync":
        return this.authenticate(token).pullChanges(config.params.since, this.pullPageSize);
      case "GET /entitlement":
        return this.authenticate(token).entitlement;
      case "POST /entitlement":
        return this.redeemReceipt(this.authenticate(token), body);
      default:
        throw new HttpError(404, "not_found");
    }
  }

  private authenticate(token: string): FakeAccount {
    const account = this.accountsByToken.get(token);
    if (!account || !this.accounts.has(account)) throw new HttpError(401, "unauthorized");
    return account;
  }

  private createAccount(email?: string): FakeAccount {
    const nowMs = this.clock.getTimeMs();
    const account = new FakeAccount({
      id: createUuid(nowMs),
      email: email ? normalizeEmail(email) : null,
      createdAt: formatTimestamp(nowMs),
    });
    this.accounts.add(account);
    return account;
  }

  private startSession(account: FakeAccount): ApiSession {
    const token = `token-${createUuid(this.clock.getTimeMs())}`;
    this.accountsByToken.set(token, account);
    return { token, user: account.user };
  }

  private signInWithApple(identityToken: string): ApiSession {
    const { sub, email } = parseToken(identityToken, new HttpError(400, "invalid_apple_credential"));
    const account =
      [...this.accounts].find(({ appleSubject }) => appleSubject === sub) ??
      (email ? this.findAccount(email) : undefined) ??
      this.createAccount(email);
    account.appleSubject = sub;
    return this.startSession(account);
  }

  private linkGuest(account: FakeAccount, guestId: string): void {
    const owner = [...this.accounts].find(({ guestIds }) => guestIds.has(guestId));
    if (owner && owner !== account) throw new HttpError(409, "guest_already_linked");
    account.guestIds.add(guestId);
  }

  /** A subscription belongs to the account that last sent its receipt. */
  private redeemReceipt(account: FakeAccount, receipt: StoreReceipt) {
    const token = receipt.store === "apple" ? receipt.signedTransaction : receipt.purchaseToken;
    const { subscriptionId, ...fields } = parseToken(token, new HttpError(422, "invalid_receipt"));
    const entitlement = entitlementSchema.parse({
      ...fields,
      updatedAt: formatTimestamp(this.clock.getTimeMs()),
    });

    for (const other of this.accounts) {
      if (other.subscription?.id === subscriptionId) other.subscription = null;
    }
    account.subscription = { id: subscriptionId, entitlement };
    return entitlement;
  }
}
