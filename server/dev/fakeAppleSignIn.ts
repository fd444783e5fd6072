import { z } from "zod";

import { isValidEmail, normalizeEmail } from "../../domain/account/credentials";
import type { AppleSignIn } from "../src/auth/appleSignIn";
import { identifierSchema, parseUnsignedToken } from "./unsignedToken";

const identitySchema = z.object({ sub: identifierSchema, email: z.string().refine(isValidEmail).nullish() });

/** Accepts the unsigned credential of the app's `FakeAppleAuth`. */
export const fakeAppleSignIn: AppleSignIn = {
  async verifyCredential({ identityToken }) {
    const { sub, email } = parseUnsignedToken(identityToken, identitySchema, "invalid_apple_credential");
    return {
      subject: sub,
      verifiedEmail: email ? normalizeEmail(email) : null,
      refreshToken: `refresh-${sub}`,
    };
  },
  async revokeRefreshToken() {},
};
