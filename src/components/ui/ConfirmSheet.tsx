import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

type ConfirmSheetProps = SheetProps & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="link" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
