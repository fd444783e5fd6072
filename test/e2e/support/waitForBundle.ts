import { request, type FullConfig } from "@playwright/test";

const COLD_BUILD_TIMEOUT_MS = 900_000;

/** Metro builds on the first request. Waiting for it here keeps that time out of the first test. */
export default async function waitForBundle(config: FullConfig) {
  const client = await request.newContext({
    baseURL: config.projects[0]?.use.baseURL,
    timeout: COLD_BUILD_TIMEOUT_MS,
  });
  const html = await (await client.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The preview's page has no script: ${html}`);

  const response = await client.get(bundlePath);
  if (!response.ok())
    throw new Error(`Metro could not build ${bundlePath}: ${(await response.text()).slice(0, 2000)}`);
  await client.dispose();
}
