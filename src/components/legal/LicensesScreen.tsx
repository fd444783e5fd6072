import { useState } from "react";
import { FlatList, Linking, View, type ListRenderItemInfo } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { formatCount } from "@/src/components/ui/formatting";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { ASSET_CREDITS, PACKAGE_CREDITS, type Credit } from "@/src/data/credits";

function CreditSheet({
  credit: { name, text, licenseUrl },
  onClose,
}: {
  credit: Credit;
  onClose: () => void;
}) {
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="small" className="pb-2">
        {text}
      </Text>
      <Button label="Done" variant="secondary" onPress={onClose} />
      {licenseUrl !== undefined && (
        <Button label="Read the license" variant="link" onPress={() => Linking.openURL(licenseUrl)} />
      )}
    </Sheet>
  );
}

export function LicensesScreen() {
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);

  function renderRow(credit: Credit) {
    return (
      <Row
        key={credit.name}
        title={credit.name}
        subtitle={credit.summary}
        onPress={() => setSelectedCredit(credit)}
      />
    );
  }

  /** The rows of the virtualized list join into one card. */
  function renderPackage({ item, index }: ListRenderItemInfo<Credit>) {
    const isFirst = index === 0;
    const isLast = index === PACKAGE_CREDITS.length - 1;
    return (
      <View
        className={`bg-surface px-4 ${isFirst ? "rounded-t-card" : ""} ${isLast ? "mb-4 rounded-b-card" : ""}`}
      >
        <View className={isFirst ? "" : "border-t border-divider"}>{renderRow(item)}</View>
      </View>
    );
  }

  const listHeader = (
    <View className="gap-4 pb-3">
      <PageHeading title="Licenses and credits">
        Earshape is built on work that others shared. Thank you.
      </PageHeading>
      <RowGroup>{ASSET_CREDITS.map(renderRow)}</RowGroup>
      <SectionHeader title="Open source" detail={formatCount(PACKAGE_CREDITS.length, "package")} />
    </View>
  );

  return (
    <Screen header={<NavigationBar />} contentMode="bare">
      <FlatList
        data={PACKAGE_CREDITS}
        keyExtractor={({ name }) => name}
        renderItem={renderPackage}
        ListHeaderComponent={listHeader}
        contentContainerClassName={CONTENT_COLUMN_CLASSES}
      />
      {selectedCredit && <CreditSheet credit={selectedCredit} onClose={() => setSelectedCredit(null)} />}
    </Screen>
  );
}
