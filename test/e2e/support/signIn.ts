import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { pressButton } from "./app";
import { INBOX_URL } from "./baseConfig";

type Mail = { to: { address: string }[]; subject: string };

/** The server limits codes per address and keeps its accounts between runs, so each test takes a new address. */
export function createEmailAddress(): string {
  return `ada.${randomUUID().slice(0, 8)}@example.com`;
}

async function listSignInCodes(email: string): Promise<string[]> {
  const mails: Mail[] = await (await fetch(`${INBOX_URL}/email`)).json();
  return mails.filter(({ to }) => to[0]?.address === email).map(({ subject }) => subject.slice(0, 6));
}

/** Starts on a screen with the sign-in options, ends on the code screen, and returns the code from the inbox. */
export async function requestSignInCode(page: Page, email: string): Promise<string> {
  const earlierCodeCount = (await listSignInCodes(email)).length;
  await pressButton(page, "Continue with email");
  await page.getByLabel("Email address").fill(email);
  await pressButton(page, "Send me a code");

  await expect.poll(() => listSignInCodes(email)).toHaveLength(earlierCodeCount + 1);
  return (await listSignInCodes(email)).at(-1)!;
}

export async function signInWithEmail(page: Page, email: string) {
  const code = await requestSignInCode(page, email);
  await page.getByLabel("Sign-in code").fill(code);
}

export async function skipOnboarding(page: Page) {
  await pressButton(page, "Continue");
  await pressButton(page, "Not now");
  await pressButton(page, "Skip the sound check");
}

export async function setOnline(page: Page, isOnline: boolean) {
  await page.evaluate((value) => earshapeDev.services.network.setOnline(value), isOnline);
}
