export type ErrorContext = "sync" | "billing" | "reminder" | "storage" | "audio" | "render";

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown, context: ErrorContext): void;
}
