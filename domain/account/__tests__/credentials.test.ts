import { isValidEmail, isValidSignInCode, normalizeEmail, normalizeSignInCode } from "../credentials";

it.each([" Ada@Example.COM\n", "ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ"])("normalizes the address %j", (input) => {
  expect(normalizeEmail(input)).toBe("ada@example.com");
});

it.each([" Ada@Example.com ", "o'neil+synth@mail.example.co.uk"])("accepts the address %j", (input) => {
  expect(isValidEmail(input)).toBe(true);
});

it.each(["", "ada", "ada@example", "ada lovelace@example.com", "a@example.com,b@example.com"])(
  "refuses the address %j",
  (input) => {
    expect(isValidEmail(input)).toBe(false);
  },
);

it("refuses an address of more than 254 characters", () => {
  expect(isValidEmail(`${"a".repeat(243)}@example.com`)).toBe(false);
});

it.each(["123 456", " 123-456\n", "１２３４５６"])("normalizes the code %j", (input) => {
  expect(normalizeSignInCode(input)).toBe("123456");
});

it.each(["12345", "1234567", "12345a"])("refuses the code %j", (input) => {
  expect(isValidSignInCode(input)).toBe(false);
});
