import { createRoute, z } from "@hono/zod-openapi";

import {
  isValidEmail,
  isValidSignInCode,
  normalizeEmail,
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from "../../../domain/account/credentials";
import { defineErrorResponse, defineJsonBody, defineJsonResponse, SESSION_SECURITY } from "./routeParts";

const shortTextSchema = z.string().min(1).max(1024);
const identityTokenSchema = z.string().min(1).max(8192);

const emailSchema = shortTextSchema
  .refine(isValidEmail, "Must be an email address")
  .overwrite(normalizeEmail);
const codeSchema = shortTextSchema
  .refine(isValidSignInCode, `Must have ${SIGN_IN_CODE_LENGTH} digits`)
  .overwrite(normalizeSignInCode);

const userSchema = z
  .object({ id: z.uuid(), email: z.string().nullable(), createdAt: z.iso.datetime() })
  .openapi("User");
const sessionSchema = z.object({ token: z.string(), user: userSchema }).openapi("Session");

const appleCredentialSchema = z
  .object({
    identityToken: identityTokenSchema,
    authorizationCode: shortTextSchema,
    rawNonce: shortTextSchema.describe("Its SHA-256, in lowercase hex, is the nonce that Apple received."),
  })
  .openapi("AppleCredential");

const appleCallbackSchema = z
  .object({
    state: shortTextSchema,
    id_token: identityTokenSchema,
    code: shortTextSchema,
    error: shortTextSchema,
  })
  .partial();

export type Session = z.infer<typeof sessionSchema>;
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

const sessionResponse = defineJsonResponse("A new session. A first sign-in creates the user.", sessionSchema);

export const authRoutes = {
  requestSignInCode: createRoute({
    method: "post",
    path: "/auth/magic-link",
    summary: "Email a sign-in code and link, replacing any earlier code",
    request: { body: defineJsonBody(z.object({ email: emailSchema })) },
    responses: {
      204: { description: "The mail was sent, whether or not the address has an account." },
      default: defineErrorResponse(),
    },
  }),
  verifySignInCode: createRoute({
    method: "post",
    path: "/auth/magic-link/verify",
    summary: "Sign in with an emailed code",
    request: { body: defineJsonBody(z.object({ email: emailSchema, code: codeSchema })) },
    responses: { 200: sessionResponse, default: defineErrorResponse("wrong_code", "expired_code") },
  }),
  signInWithApple: createRoute({
    method: "post",
    path: "/auth/apple",
    summary: "Sign in with Apple",
    request: { body: defineJsonBody(appleCredentialSchema) },
    responses: {
      200: sessionResponse,
      default: defineErrorResponse("invalid_apple_credential", "apple_not_configured"),
    },
  }),
  forwardAppleCallback: createRoute({
    method: "post",
    path: "/auth/apple/callback",
    summary: "Forward Apple's form post to the app",
    request: {
      body: {
        required: true,
        content: { "application/x-www-form-urlencoded": { schema: appleCallbackSchema } },
      },
    },
    responses: {
      303: { description: "A redirect to /app/apple, with the posted fields in the fragment." },
      default: defineErrorResponse(),
    },
  }),
  signOut: createRoute({
    method: "post",
    path: "/auth/sign-out",
    summary: "End this session",
    security: SESSION_SECURITY,
    responses: {
      204: { description: "The token is no longer valid. Other devices stay signed in." },
      default: defineErrorResponse("unauthorized"),
    },
  }),
};
