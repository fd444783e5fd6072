import { useNavigation } from "@react-navigation/native";

import { Icon } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useProfile } from "@/src/hooks/useSession";

const OFFER_TITLE = "Take the placement test";

/** A producer gets a card. Any other Pro learner gets a small link. */
export function PlacementOffer({ actId, isProLocked }: { actId: number; isProLocked: boolean }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const isProducer = useProfile().experienceLevel === "producer";

  function openPlacementTest() {
    if (isProLocked)
      navigation.navigate("Paywall", { destination: { name: "PlacementTest", params: { actId } } });
    else navigation.navigate("PlacementTest", { actId });
  }

  if (isProducer) {
    return (
      <RowGroup>
        <Row
          title={OFFER_TITLE}
          subtitle={`Know this already? ${isProLocked ? "With Pro, ten" : "Ten"} questions skip to the checkpoint.`}
          leading={<IconCircle icon="forward" />}
          onPress={openPlacementTest}
        />
      </RowGroup>
    );
  }
  if (isProLocked) return null;
  return (
    <Touchable
      label={OFFER_TITLE}
      onPress={openPlacementTest}
      className="-my-3 min-h-11 flex-row items-center gap-2 self-start"
    >
      <Icon name="forward" size={12} color={palette.base} />
      <Text variant="smallBold" color={palette.base}>
        {OFFER_TITLE}
      </Text>
    </Touchable>
  );
}
