import { useState } from "react";

import { SignInOptions } from "@/src/components/sign-in/SignInOptions";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { COLORS } from "@/src/components/ui/tokens";
import { useSession } from "@/src/hooks/useSession";

import { DeletionSheet } from "./DeletionSheet";
import { SignOutSheet } from "./SignOutSheet";
import { SyncCard } from "./SyncCard";

function GuestContent({ onErase }: { onErase: () => void }) {
  return (
    <>
      <PageHeading title="Account">As a guest, your progress lives only on this phone.</PageHeading>
      <EmptyState
        drawing={DRAWINGS.chorus}
        title="Keep what you've built"
        message="Sign in to back up your lessons, streak and patches, and pick them up on any device."
      />
      <SignInOptions />
      <RowGroup>
        <Row
          title="Erase my data"
          subtitle="Start again from nothing"
          titleColor={COLORS.error}
          onPress={onErase}
        />
      </RowGroup>
    </>
  );
}

function SignedInContent({ onSignOut, onDelete }: { onSignOut: () => void; onDelete: () => void }) {
  const email = useSession().user?.email;

  return (
    <>
      <PageHeading title="Account">{email ? `Signed in as ${email}` : "Signed in with Apple"}</PageHeading>
      <SyncCard />
      <RowGroup>
        <Row title="Sign out" subtitle="Your progress stays in your account" onPress={onSignOut} />
        <Row
          title="Delete account"
          subtitle="Remove your progress and sign-in for good"
          titleColor={COLORS.error}
          onPress={onDelete}
        />
      </RowGroup>
    </>
  );
}

export function AccountScreen() {
  const isGuest = useSession().status === "guest";
  const [openSheet, setOpenSheet] = useState<"signOut" | "deletion" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const confirmDeletion = () => setOpenSheet("deletion");

  return (
    <Screen header={<NavigationBar />}>
      {isGuest ? (
        <GuestContent onErase={confirmDeletion} />
      ) : (
        <SignedInContent onSignOut={() => setOpenSheet("signOut")} onDelete={confirmDeletion} />
      )}
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "deletion" && <DeletionSheet isGuest={isGuest} onClose={closeSheet} />}
    </Screen>
  );
}
