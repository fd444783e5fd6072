import type { CrashReporter } from "@/src/services/crash-reporting/crashReporter";

export const consoleCrashReporter: CrashReporter = {
  setUserId() {},
  reportError: (error, context) => console.error(`Reported ${context} error:`, error),
};
