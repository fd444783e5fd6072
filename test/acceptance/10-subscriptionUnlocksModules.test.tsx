import { screen } from "@testing-library/react-native";

import { EMAIL, findHeading, renderSignedIn } from "../renderAccount";
import { pressButton } from "../renderApp";

async function startYearlyTrial() {
  const services = await renderSignedIn();
  await pressButton(/^Module 2,/);
  await pressButton("Start free trial");
  await pressButton("Continue to Wavetables");
  return services;
}

it("makes the account's entitlement trialing", async () => {
  const { api } = await startYearlyTrial();

  expect(api.findAccount(EMAIL)?.entitlement).toMatchObject({ plan: "yearly", status: "trialing" });
});

it("opens the module that was tapped", async () => {
  await startYearlyTrial();

  expect(await findHeading("Wavetables")).toBeOnTheScreen();
});

it("removes the Pro lock from the tiles on Path", async () => {
  await startYearlyTrial();

  await pressButton("Back");

  expect(screen.getByRole("button", { name: /^Module 5,/ })).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /needs Pro$/ })).toHaveLength(0);
});

it("makes hearts unlimited", async () => {
  await startYearlyTrial();

  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Unlimited hearts" })).toBeOnTheScreen();
});
