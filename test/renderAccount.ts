import { fireEvent, screen } from "@testing-library/react-native";

import type { Learner } from "@/dev/seeded-learners/learners";

import {
  advanceTimers,
  createTestServices,
  openTab,
  pressButton,
  renderApp,
  type TestServices,
} from "./renderApp";

export const EMAIL = "ada@example.com";

export function renderSignedIn(learner: Partial<Learner> = {}, services = createTestServices()) {
  return renderApp({ ...learner, account: services.api.createSession(EMAIL) }, services);
}

export async function openAccount() {
  await openTab("Profile");
  await pressButton(/^Account,/);
}

/** Starts on a screen with the sign-in options. */
export async function requestSignInCode(emailInput = EMAIL) {
  await pressButton("Continue with email");
  fireEvent.changeText(screen.getByLabelText("Email address"), emailInput);
  await pressButton("Send me a code");
}

export async function typeSignInCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), text);
  await advanceTimers(10);
}

export async function signInWithEmail({ api }: TestServices) {
  await requestSignInCode();
  await typeSignInCode(api.getLastCode(EMAIL));
}

export function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}
