import { useState, type ReactNode } from "react";
import { Avatar } from "../../components/Avatar";
import { Loading } from "../../components/Loading";
import { ReadFailed } from "../../components/ReadFailed";
import { Row } from "../../components/Row";
import { Section } from "../../components/Section";
import type { Lab } from "../../contract/labs";
import { useWorkspace } from "../../hooks/useStore";
import { ROLE_NAMES } from "../../utils/labs/wording";
import { useMembersQuery } from "../../utils/store/labs";
import { counted } from "../../utils/wording";
import { MemberSheet } from "./MemberSheet";
import { NotLoaded } from "./NotLoaded";

const AT_A_TIME = 50;

/** With `manage`, a member's row opens their role and their removal. */
export function MemberList({ lab, manage }: { lab: Lab; manage?: boolean }): ReactNode {
  const { account } = useWorkspace();
  const { currentData: members, error, refetch } = useMembersQuery(lab.id);
  const [shown, setShown] = useState(AT_A_TIME);
  const [openedId, setOpenedId] = useState<string>();
  if (error) return <ReadFailed error={error} onRetry={refetch} />;
  if (!members) return <Loading />;
  if (members.length === 0) return <NotLoaded part="members" />;

  const opened = members.find(({ userId }) => userId === openedId);
  return (
    <>
      <Section title={counted(members.length, "member")}>
        {members.slice(0, shown).map(({ userId, displayName, role }) => (
          <Row
            key={userId}
            start={<Avatar name={displayName} />}
            title={displayName}
            subtitle={`${ROLE_NAMES[role]}${userId === account?.user.id ? " · You" : ""}`}
            onPress={manage && role !== "owner" ? () => setOpenedId(userId) : undefined}
          />
        ))}
        {members.length > shown && (
          <Row title="Show more" end={null} onPress={() => setShown(shown + AT_A_TIME)} />
        )}
      </Section>
      {opened && (
        <MemberSheet labId={lab.id} member={opened} onClose={() => setOpenedId(undefined)} />
      )}
    </>
  );
}
