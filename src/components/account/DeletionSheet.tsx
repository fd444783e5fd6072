import { View } from "react-native";

import { describeRequestError } from "@/src/components/sign-in/describeRequestError";
import { Button } from "@/src/components/ui/Button";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { ErrorMessage } from "@/src/components/ui/ErrorMessage";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useOpenManagementPage } from "@/src/hooks/useBilling";
import { useRequest } from "@/src/hooks/useRequest";
import { useSessionActions } from "@/src/hooks/useSession";

const ACCOUNT_TEXT = {
  title: "Delete your account?",
  message:
    "This removes your sign-in, progress, streak and patches from our server and this phone. It can't be undone.",
  confirmLabel: "Delete my account",
};

const GUEST_TEXT = {
  title: "Erase your data?",
  message: "This removes your progress, streak and patches from this phone. There is no other copy.",
  confirmLabel: "Erase everything",
};

/** Deletes an account, or erases a guest's local data. */
export function DeletionSheet({ isGuest, onClose }: { isGuest: boolean; onClose: () => void }) {
  const { deleteAccount, eraseGuestData } = useSessionActions();
  const openManagementPage = useOpenManagementPage();

  const deletion = useRequest(async () => {
    await (isGuest ? eraseGuestData() : deleteAccount());
    onClose();
  });

  return (
    <ConfirmSheet
      {...(isGuest ? GUEST_TEXT : ACCOUNT_TEXT)}
      illustration={
        <IconCircle icon="trash" size={56} color={COLORS.error} backgroundColor={COLORS.background} />
      }
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <View className="rounded-2xl bg-background px-4 pt-3">
        <Text variant="small" className="text-center">
          If you have Pro, your subscription continues until you cancel it in the store.
        </Text>
        <Button label="Manage subscription" variant="link" onPress={openManagementPage} />
      </View>
      {deletion.isError && <ErrorMessage message={describeRequestError(deletion.error)} />}
    </ConfirmSheet>
  );
}
