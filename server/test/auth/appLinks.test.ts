import { expect, it } from "vitest";

import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";

const server = await setUpServer({ appLinks: { appleTeamId: "TEAM123", androidFingerprints: ["AB:CD"] } });

it("associates the links under /app/ with the iOS app", async () => {
  const { body } = await server.get("/.well-known/apple-app-site-association");

  expect(body).toEqual({
    applinks: { details: [{ appIDs: ["TEAM123.com.earshape.app"], components: [{ "/": "/app/*" }] }] },
    webcredentials: { apps: ["TEAM123.com.earshape.app"] },
  });
});

it("associates the host with the Android app", async () => {
  const { body } = await server.get("/.well-known/assetlinks.json");

  expect(body).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.earshape.app",
        sha256_cert_fingerprints: ["AB:CD"],
      },
    },
  ]);
});

it.each(["apple-app-site-association", "assetlinks.json"])(
  "has no %s unless it is configured",
  async (name) => {
    const instance = await server.startInstance({ appLinks: { appleTeamId: null, androidFingerprints: [] } });

    expect(getOutcome(await instance.get(`/.well-known/${name}`))).toBe("404 not_found");
  },
);

it("tells a learner who opens the emailed link in a browser to type the code", async () => {
  expect((await server.get("/app/sign-in")).body).toContain("type the 6-digit code");
});

it("tells a learner whose Apple sign-in ends in a browser to go back to the app", async () => {
  expect((await server.get("/app/apple")).body).toContain("Go back to Earshape");
});
