import { html } from "hono/html";

import { SIGN_IN_CODE_LIFETIME_MS } from "../../../domain/account/credentials";
import { MINUTE_MS } from "../../../domain/time";
import { routes } from "../api/routes";
import { renderHtmlCard } from "../htmlLayout";
import type { Mail } from "./mailer";

const INSTRUCTIONS = `Type this code in the app. It works once, for ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`;
const FOOTER =
  "If you didn't ask for this code, you can ignore this email. Don't share the code with anyone.";
const BUTTON_STYLE =
  "display: block; padding: 16px; border-radius: 16px; background: #4650cc; color: #ffffff; " +
  "font-weight: 700; text-align: center; text-decoration: none";

export async function createSignInMail(publicUrl: string, email: string, code: string): Promise<Mail> {
  // A fragment is never sent to a server, so the code stays out of access logs.
  const link = `${publicUrl}${routes.getSignInPage.path}#${new URLSearchParams({ email, code })}`;

  const content = html`
    <p>${INSTRUCTIONS}</p>
    <p style="margin: 24px 0; font-size: 36px; font-weight: 700; letter-spacing: 6px">${code}</p>
    <a href="${link}" style="${BUTTON_STYLE}">Open Earshape</a>
    <p style="margin-bottom: 0; color: #5c6070; font-size: 13px">${FOOTER}</p>
  `;
  return {
    to: email,
    subject: `${code} is your Earshape code`,
    text: [INSTRUCTIONS, code, `Or open this link on the same phone:\n${link}`, FOOTER].join("\n\n"),
    html: await renderHtmlCard("Your sign-in code", content),
  };
}
