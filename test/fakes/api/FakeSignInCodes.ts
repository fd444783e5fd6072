import {
  isValidEmail,
  normalizeEmail,
  normalizeSignInCode,
  SIGN_IN_CODE_LIFETIME_MS,
} from "@/domain/account/credentials";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";

import { HttpError } from "./HttpError";

const MAX_WRONG_ATTEMPTS = 5;
const MAX_REQUESTS_PER_WINDOW = 5;
const REQUEST_WINDOW_MS = 15 * MINUTE_MS;
const FIRST_CODE = 482913;

type SentCode = { email: string; code: string; sentAtMs: number; remainingAttempts: number };

export class FakeSignInCodes {
  private readonly sentCodes: SentCode[] = [];

  getLastCode(email: string): string {
    const sentCode = this.listSentCodes(email).at(-1);
    if (!sentCode) throw new Error(`No sign-in code was sent to ${email}`);
    return sentCode.code;
  }

  sendCode(email: string, nowMs: number): void {
    if (!isValidEmail(email)) throw new HttpError(400, "invalid_request");

    const recentCodes = this.listSentCodes(email).filter(
      ({ sentAtMs }) => nowMs - sentAtMs < REQUEST_WINDOW_MS,
    );
    if (recentCodes.length >= MAX_REQUESTS_PER_WINDOW) {
      throw new HttpError(429, "rate_limited", REQUEST_WINDOW_MS / SECOND_MS);
    }
    this.sentCodes.push({
      email: normalizeEmail(email),
      code: String(FIRST_CODE + this.sentCodes.length),
      sentAtMs: nowMs,
      remainingAttempts: MAX_WRONG_ATTEMPTS,
    });
  }

  redeemCode(email: string, code: string, nowMs: number): void {
    const sentCode = this.listSentCodes(email).at(-1);
    if (!sentCode?.remainingAttempts || nowMs - sentCode.sentAtMs >= SIGN_IN_CODE_LIFETIME_MS) {
      throw new HttpError(400, "expired_code");
    }
    if (sentCode.code !== normalizeSignInCode(code)) {
      sentCode.remainingAttempts -= 1;
      throw new HttpError(400, "wrong_code");
    }
    sentCode.remainingAttempts = 0;
  }

  private listSentCodes(email: string): SentCode[] {
    return this.sentCodes.filter((sentCode) => sentCode.email === normalizeEmail(email));
  }
}
