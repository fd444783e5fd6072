import { z } from "zod";

/** `.invalid` never resolves, so a build without a server works as a guest and sends nothing anywhere. */
const DEFAULT_API_URL = "https://api.earshape.invalid";

/** Links under this path of `appLinkHost` open the app. */
export const APP_LINK_PATH = "/app";

const buildSettingsSchema = z
  .object({
    apiUrl: z
      .url({ protocol: /^https$/, error: "must be an https:// URL" })
      .overwrite((url) => url.replace(/\/+$/, ""))
      .default(DEFAULT_API_URL),
    appLinkHost: z.hostname("must be a host name, with no scheme or path").optional(),
    appleServicesId: z
      .string()
      .regex(/^[\w-]+(\.[\w-]+)+$/, "must be a reverse-domain identifier")
      .default("com.earshape.app.signin"),
    bugsnagApiKey: z
      .string()
      .regex(/^[0-9a-f]{32}$/i, "must be 32 hexadecimal digits")
      .optional(),
  })
  .transform((settings) => ({
    ...settings,
    appLinkHost: settings.appLinkHost ?? new URL(settings.apiUrl).hostname,
  }));

/** Values that are fixed when the app is built. app.config.js embeds them, and expo-constants returns them. */
export type BuildSettings = z.output<typeof buildSettingsSchema>;

export function parseBuildSettings(input: unknown): BuildSettings {
  const result = buildSettingsSchema.safeParse(input);
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
