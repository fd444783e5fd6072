import { screen } from "@testing-library/react-native";

import { DAY_MS, formatTimestamp } from "@/domain/time";
import { EMAIL, findHeading, openAccount, renderSignedIn, signInWithEmail } from "@/test/renderAccount";
import {
  advanceTimers,
  pressButton,
  pressByRole,
  renderApp,
  shiftClock,
  type TestServices,
} from "@/test/renderApp";

async function renderPaywall(prepareServices?: (services: TestServices) => void) {
  const services = await renderApp("newGuest");
  prepareServices?.(services);
  await pressButton(/^Module 2,/);
  return services;
}

it("states the store's prices, the trial and the renewal", async () => {
  await renderPaywall();

  expect(
    await screen.findByRole("radio", { name: "Yearly, $59.99 a year, 7 days free · Save 49%" }),
  ).toBeChecked();
  expect(screen.getByText("Free for 7 days, then $59.99 a year. Renews until you cancel.")).toBeOnTheScreen();
});

it("promises no trial to a store account that has used it", async () => {
  await renderPaywall(({ billing }) => billing.setTrialEligible(false));

  expect(await screen.findByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
  expect(screen.queryByText(/free/i)).toBeNull();
});

it("loads the plans when the connection returns", async () => {
  const { network } = await renderPaywall((services) => services.network.setOnline(false));
  await screen.findByText("We can't reach the store");

  network.setOnline(true);

  expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
});

describe("after a purchase from a checkpoint's tile", () => {
  async function purchaseFromCheckpoint(learner) {
    await renderApp(learner);
    await pressButton(/^Checkpoint, Soft Keys/);
    await pressButton("Start free trial");
    await findHeading("Welcome to Pro");
  }

  it("returns to the tile when its modules are unfinished", async () => {
    await purchaseFromCheckpoint("newGuest");

    await pressButton("Continue");

    expect(screen.getByRole("button", { name: "Checkpoint, Soft Keys, locked" })).toBeOnTheScreen();
  });

  it("opens the checkpoint when its modules are complete", async () => {
    await purchaseFromCheckpoint({ lessonCount: 20, isCheckpointOpen: true });

    await pressButton("Continue to the checkpoint");

    expect(await findHeading("Build the Soft Keys")).toBeOnTheScreen();
  });
});

it("buys the selected plan", async () => {
  await renderPaywall();
  await pressByRole("radio", "Monthly, $9.99 a month");

  await pressButton("Subscribe");

  expect(await screen.findByText("Monthly plan renews February 9, 2027.")).toBeOnTheScreen();
});

it("blocks a second tap while the store's sheet is open", async () => {
  await renderPaywall(({ billing }) =>
    jest.spyOn(billing, "purchase").mockReturnValue(new Promise(() => {})),
  );

  await pressButton("Start free trial");

  expect(await screen.findByRole("button", { name: "Waiting for the store" })).toBeDisabled();
});

it.each([
  ["pending", "Waiting for approval"],
  ["cancel", "Purchase canceled"],
  ["fail", "That didn't go through"],
  ["offline", "We can't reach the store"],
] as const)('after the purchase outcome %s, shows "%s"', async (outcome, expectedText) => {
  const { billing } = await renderPaywall();
  billing.outcome = outcome;

  await pressButton("Start free trial");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("starts Pro when a pending purchase is approved", async () => {
  const { billing } = await renderPaywall();
  billing.outcome = "pending";
  await pressButton("Start free trial");

  billing.approvePendingPurchase();

  expect(await findHeading("Welcome to Pro")).toBeOnTheScreen();
});

it("restores a purchase from another device", async () => {
  await renderPaywall(({ billing }) => billing.purchaseOnAnotherDevice("yearly"));

  await pressButton("Restore");

  expect(await findHeading("Pro is restored")).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await renderPaywall();

  await pressButton("Restore");

  expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
});

it("sends a guest's receipt to the server on linking", async () => {
  const services = await renderApp({ isPro: true });
  await openAccount();

  await signInWithEmail(services);

  expect(services.api.findAccount(EMAIL)?.entitlement.status).toBe("active");
});

it("sends a receipt that arrived offline when the connection returns", async () => {
  const { api, billing, network } = await renderSignedIn();
  network.setOnline(false);
  billing.changeSubscription({ status: "active" });
  await advanceTimers();

  network.setOnline(true);
  await advanceTimers();

  expect(api.findAccount(EMAIL)?.entitlement.status).toBe("active");
});

/** Play renews a subscription without an update event. */
async function renewSilently({ billing, clock }: TestServices, dayCount: number) {
  const purchase = await billing.getEntitlement();
  const currentPeriodEnd = formatTimestamp(clock.getTimeMs() + dayCount * DAY_MS);
  const entitlement = { ...purchase.entitlement, currentPeriodEnd };
  jest.spyOn(billing, "getEntitlement").mockResolvedValue({ ...purchase, entitlement });
}

it("keeps Pro when a guest's subscription renews while the app is open", async () => {
  const services = await renderApp({ isPro: true });
  await renewSilently(services, 730);

  await shiftClock(services, 366 * DAY_MS);

  expect(await screen.findByRole("button", { name: "Unlimited hearts" })).toBeOnTheScreen();
});
