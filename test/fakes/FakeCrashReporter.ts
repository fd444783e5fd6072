import type { CrashReporter, ErrorContext } from "@/src/services/crash-reporting/crashReporter";

export class FakeCrashReporter implements CrashReporter {
  userId: string | null = null;
  readonly reports: { error: unknown; context: ErrorContext }[] = [];

  setUserId(userId: string | null) {
    this.userId = userId;
  }

  reportError(error: unknown, context: ErrorContext) {
    this.reports.push({ error, context });
  }
}
