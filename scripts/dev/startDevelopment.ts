import { existsSync } from "node:fs";

import { concurrently } from "concurrently";

import { readDevSettings } from "@/server/dev/settings";

if (!existsSync("server/node_modules")) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}

const metroPort = process.env.METRO_PORT ?? "8081";
console.log(`App preview: http://localhost:${metroPort}`);

const { result } = concurrently(
  [
    { command: "npm run --silent dev --prefix server" },
    {
      // --offline only stops Expo's CLI from calling Expo's hosted services. A phone still reaches Metro.
      command: `expo start ./dev --offline --port ${metroPort}`,
      env: { EXPO_PUBLIC_DEV_SERVER_PORT: String(readDevSettings().PORT) },
    },
  ],
  // Raw mode leaves the terminal to Expo, for its QR code and keyboard commands.
  { raw: true, killOthersOn: ["success", "failure"] },
);
result.catch(() => process.exit(1));
