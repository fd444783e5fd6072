import { isValidEmail, isValidSignInCode } from "@/domain/account/credentials";

import { APP_LINK_PREFIX } from "../config/appConfig";

/** The values follow in the fragment, which a browser or a mail scanner never sends to the server. */
export const SIGN_IN_LINK_PREFIX = `${APP_LINK_PREFIX}/sign-in#`;

/** Returns null unless `url` is the link of a sign-in email. */
export function parseSignInLink(url: string): { email: string; code: string } | null {
  if (!url.startsWith(SIGN_IN_LINK_PREFIX)) return null;

  const fields = new URLSearchParams(url.slice(SIGN_IN_LINK_PREFIX.length));
  const email = fields.get("email") ?? "";
  const code = fields.get("code") ?? "";
  return isValidEmail(email) && isValidSignInCode(code) ? { email, code } : null;
}
