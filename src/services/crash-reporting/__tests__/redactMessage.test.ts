import * as fc from "fast-check";

import { redactMessage } from "../redactMessage";

it.each([
  ["No user <Ada.O'Neil+synth@example.co.uk>", "No user <[REDACTED]>"],
  [
    "Bad link https://example.com/app/sign-in#email=a%40b.c&code=123456",
    "Bad link https://example.com/app/sign-in[REDACTED]",
  ],
  ["Bad JWT eyJhbGciOiJFUzI1NiJ9.eyJzdWIiOiIxMjM0NTY3ODkwIiwiYXVkIjoiYXBwIn0.c2ln", "Bad JWT [REDACTED]"],
])("redacts %s", (message, expectedMessage) => {
  expect(redactMessage(message)).toBe(expectedMessage);
});

it("keeps an ordinary message", () => {
  const message = "filter.cutoffHz must be in [20, 20000], got 0";

  expect(redactMessage(message)).toBe(message);
});

it("does not leave half an address when it truncates", () => {
  expect(redactMessage(`${"word ".repeat(199)}lovelace@example.com`)).toMatch(/word \[TRUNCATED\]$/);
});

it("removes the domain of any email address", () => {
  fc.assert(
    fc.property(fc.emailAddress(), (address) => {
      expect(redactMessage(`No user ${address} found`)).not.toContain(address.split("@")[1]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
