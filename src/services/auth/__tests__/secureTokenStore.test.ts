import { secureTokenStore } from "../secureTokenStore";

jest.mock("expo-secure-store", () => jest.requireActual("@/test/fakes/secureStore"));

it("returns the saved token", async () => {
  await secureTokenStore.setToken("token-1");

  expect(await secureTokenStore.getToken()).toBe("token-1");
});

it("returns null after the token is cleared", async () => {
  await secureTokenStore.setToken("token-1");

  await secureTokenStore.clearToken();

  expect(await secureTokenStore.getToken()).toBeNull();
});
