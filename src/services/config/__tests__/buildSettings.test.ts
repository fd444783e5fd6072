import { parseBuildSettings } from "../buildSettings";

it("defaults to a server that cannot exist, and to no crash reports", () => {
  expect(parseBuildSettings({})).toEqual({
    apiUrl: "https://api.earshape.invalid",
    appLinkHost: "api.earshape.invalid",
    appleServicesId: "com.earshape.app.signin",
  });
});

it("takes the app link host from the API URL", () => {
  expect(parseBuildSettings({ apiUrl: "https://api.example.com" }).appLinkHost).toBe("api.example.com");
});

it("removes a trailing slash from the API URL", () => {
  expect(parseBuildSettings({ apiUrl: "https://api.example.com/" }).apiUrl).toBe("https://api.example.com");
});

it.each([
  ["apiUrl", "http://api.example.com"],
  ["apiUrl", "api.example.com"],
  ["appLinkHost", "https://example.com"],
  ["appleServicesId", "earshape"],
  ["bugsnagApiKey", "12345"],
])("names %s when it rejects %s", (name, value) => {
  expect(() => parseBuildSettings({ [name]: value })).toThrow(name);
});
