import { FloatingNotice } from "@/src/components/ui/FloatingNotice";
import { useWriteFailure } from "@/src/hooks/useWriteFailure";

export function WriteFailureNotice() {
  const { message, dismissWriteFailure } = useWriteFailure();
  return message === null ? null : <FloatingNotice message={message} onDismiss={dismissWriteFailure} />;
}
