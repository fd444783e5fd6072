import { View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";

export type LegalSection = { icon: IconName; title: string; paragraphs: string[] };

type LegalDocumentProps = { title: string; summary: string; sections: LegalSection[] };

export function LegalDocument({ title, summary, sections }: LegalDocumentProps) {
  return (
    <Screen header={<NavigationBar />}>
      <PageHeading title={title}>{summary}</PageHeading>
      {sections.map((section) => (
        // A hardware keyboard scrolls the page by moving the focus.
        <Card key={section.title} tabIndex={0} className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconCircle icon={section.icon} size={36} />
            <Text variant="subheading" role="heading" className="flex-1">
              {section.title}
            </Text>
          </View>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
