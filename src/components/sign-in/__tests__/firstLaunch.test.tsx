import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { SIGN_IN_LINK_PREFIX } from "@/src/services/auth/signInLink";
import { HttpError } from "@/test/fakes/api/HttpError";
import { EMAIL, findHeading, renderSignedIn, requestSignInCode, typeSignInCode } from "@/test/renderAccount";
import {
  advanceTimers,
  openTab,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  shiftClock,
} from "@/test/renderApp";

const ONBOARDING_TITLE = "Where do you start?";

async function renderCodeScreen(email = EMAIL) {
  const services = await renderApp();
  await requestSignInCode(email);
  return { services, code: services.api.getLastCode(email) };
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

describe("Welcome", () => {
  it.each([
    ["succeed", ONBOARDING_TITLE],
    ["cancel", "Sign-in canceled"],
    ["fail", "Apple sign-in didn't work"],
  ] as const)('after the Apple outcome %s, shows "%s"', async (outcome, expectedText) => {
    const { appleAuth } = await renderApp();
    appleAuth.outcome = outcome;

    await pressButton("Sign in with Apple");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("names the account to sign in to after a 401", async () => {
    const services = await renderSignedIn();
    services.api.revokeSessions();

    await relaunchApp(services);

    expect(await screen.findByText(/progress is safe.*ada@example\.com/)).toBeOnTheScreen();
  });
});

describe("the email screen", () => {
  it("refuses an invalid address without a request", async () => {
    const { api } = await renderApp();

    await requestSignInCode("ada@example");

    expect(screen.getByText("Enter an address like you@example.com.")).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it("says how long a rate limit lasts", async () => {
    const { api } = await renderApp();
    api.failRoute("POST /auth/magic-link", new HttpError(429, "rate_limited", 840));

    await requestSignInCode();

    expect(await screen.findByText(/Try again in 14 min\.$/)).toBeOnTheScreen();
  });

  it("shows an address with capitals and spaces in its clean form", async () => {
    await renderApp();

    await requestSignInCode("  Ada@Example.com ");

    expect(await screen.findByText("ada@example.com")).toBeOnTheScreen();
  });

  it("accepts the pending code after a relaunch", async () => {
    const { services, code } = await renderCodeScreen();
    await relaunchApp(services);
    await pressButton("Continue with email");
    await pressButton("I already have a code");

    await typeSignInCode(code);

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

describe("the code screen", () => {
  const createWrongCode = (code) => (code === "000000" ? "111111" : "000000");

  it("explains a wrong code", async () => {
    const { code } = await renderCodeScreen();

    await typeSignInCode(createWrongCode(code));

    expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
  });

  it("signs in with a code that has a space, pasted after a wrong one", async () => {
    const { code } = await renderCodeScreen();
    await typeSignInCode(createWrongCode(code));

    await typeSignInCode(`${createWrongCode(code)}${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it("explains an expired code", async () => {
    const { services, code } = await renderCodeScreen();
    await shiftClock(services, 10 * MINUTE_MS);

    await typeSignInCode(code);

    expect(await screen.findByText(/^That code has expired/)).toBeOnTheScreen();
  });

  it("keeps a code that was typed offline for a retry", async () => {
    const { services, code } = await renderCodeScreen();
    services.network.setOnline(false);
    await typeSignInCode(code);
    await screen.findByText(/^We can't reach Earshape/);
    services.network.setOnline(true);

    await pressButton("Try again");

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it("counts down to the next code", async () => {
    const { services } = await renderCodeScreen();

    await shiftClock(services, 6 * SECOND_MS);

    expect(screen.getByText("Send a new code in 0:24")).toBeOnTheScreen();
  });

  it("restarts the countdown when it sends a new code", async () => {
    const { services } = await renderCodeScreen();
    await shiftClock(services, 30 * SECOND_MS);

    await pressButton("Send a new code");

    expect(await screen.findByText("Send a new code in 0:30")).toBeOnTheScreen();
    expect(services.api.requests).toEqual(["POST /auth/magic-link", "POST /auth/magic-link"]);
  });
});

describe("the emailed link", () => {
  const createLink = (email, code) => `${SIGN_IN_LINK_PREFIX}email=${encodeURIComponent(email)}&code=${code}`;

  async function openLink(url) {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
    await advanceTimers();
  }

  it("signs in while that sign-in is pending", async () => {
    const { code } = await renderCodeScreen("ada+synth@example.com");

    await openLink(createLink("ada+synth@example.com", code));

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it("signs in when it launches the app", async () => {
    const { services, code } = await renderCodeScreen();
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(createLink(EMAIL, code));

    await relaunchApp(services);

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it("is refused without a request when it is for another address", async () => {
    const { services } = await renderCodeScreen();

    await openLink(createLink("stranger@example.com", "123456"));

    expect(screen.getByText(/requested on another device/)).toBeOnTheScreen();
    expect(services.api.requests).toEqual(["POST /auth/magic-link"]);
  });
});

describe("onboarding", () => {
  async function renderReminderStep(levelName = /^I'm new/) {
    const services = await renderApp();
    await pressButton("Try it without an account");
    await pressByRole("radio", levelName);
    await pressButton("Continue");
    return services;
  }

  async function playTestTone(levelName?: RegExp) {
    const services = await renderReminderStep(levelName);
    await pressButton("Not now");
    await pressButton("Play the test tone");
    return services;
  }

  it("schedules the reminder at the chosen time", async () => {
    const { push } = await renderReminderStep();
    await pressButton("15 minutes later");

    await pressButton(/^Remind me at/);

    expect(push.scheduledTimes).toEqual(["19:15"]);
  });

  it("offers Settings when the permission is denied", async () => {
    const { push } = await renderReminderStep();
    push.promptAnswer = "denied";

    await pressButton(/^Remind me at/);

    expect(screen.getByRole("button", { name: "Enable in Settings" })).toBeOnTheScreen();
  });

  it("keeps the test tone playing behind the help sheet", async () => {
    const { synthEngine } = await playTestTone();

    await pressButton("I can't hear it");

    expect(screen.getByText("Turn up the volume")).toBeOnTheScreen();
    expect(synthEngine.sequence).not.toBeNull();
  });

  it("saves the experience level at the end", async () => {
    await playTestTone(/^I already produce/);

    await pressButton("I can hear it");

    await openTab("Profile");
    expect(screen.getByRole("switch", { name: "I already produce" })).toBeChecked();
  });
});
