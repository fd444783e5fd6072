import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { COLORS } from "@/src/components/ui/tokens";

import { CenteredMessage } from "./CenteredMessage";
import { Rings } from "./Rings";
import { StepFooter, StepLayout } from "./StepLayout";

type BlockedViewProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children: ReactNode;
};

/** Stands in for a step when the player cannot go on. */
export function BlockedView({ icon, title, message, children }: BlockedViewProps) {
  const palette = usePalette();

  return (
    <StepLayout heading={null} footer={<StepFooter>{children}</StepFooter>}>
      <View className="grow items-center justify-center gap-4">
        <Rings ringWidth={14}>
          <IconCircle icon={icon} size={104} color={COLORS.white} backgroundColor={palette.shade} />
        </Rings>
        <CenteredMessage title={title} message={message} />
      </View>
    </StepLayout>
  );
}
