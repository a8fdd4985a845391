import type { ReactNode } from "react";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import type { Lab } from "../../contract/labs";
import { can } from "../../contract/roles";
import { ExitButton } from "./ExitButton";
import { JoinCode } from "./JoinCode";
import { MemberList } from "./MemberList";

export function LabMembers({ lab }: { lab: Lab }): ReactNode {
  return (
    <Page>
      {lab.description !== "" && (
        <Text color="$quiet" paddingHorizontal="$1">
          {lab.description}
        </Text>
      )}
      {lab.joinCode !== null && (
        <Section>
          <JoinCode code={lab.joinCode} locked={lab.joinLocked} />
        </Section>
      )}
      <MemberList lab={lab} />
      {can(lab.role, "leave") && <ExitButton lab={lab} verb="Leave" />}
    </Page>
  );
}
