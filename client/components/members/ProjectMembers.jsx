import { useState } from "react";
import { RefreshControl, ScrollView, View } from "react-native";

import { InviteSheet } from "./InviteSheet";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { useMembers } from "../../hooks/members/useMembers";
import { useLastPresentValue } from "../../hooks/useLastPresentValue";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { formatCount } from "../../utils/text";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/QueryFallback";
import { RowGroup } from "../ui/RowGroup";
import { RowsSkeleton } from "../ui/RowsSkeleton";
import { Text } from "../ui/Text";

const SKELETON = <RowsSkeleton label="Loading members" hasAvatars />;

function MemberList({ project }) {
  const query = useMembers(project.id);
  const refreshProps = usePullToRefresh(query.refetch);
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedMember = query.data?.find((member) => member.id === selectedId);
  const sheetMember = useLastPresentValue(selectedMember);

  if (!query.data) return <QueryFallback query={query} subject="the members" skeleton={SKELETON} />;

  const members = query.data.filter((member) => member.status === "active");
  const invitations = query.data.filter((member) => member.status === "invited");
  const inviteAction = { label: "Invite people", icon: "person-add-outline", onPress: () => setIsInviting(true) };
  const renderRow = (member) => <MemberRow key={member.id} member={member} onPress={() => setSelectedId(member.id)} />;

  return (
    <>
      {query.data.length === 1 ? (
        <EmptyState
          icon="people-outline"
          title="It’s just you so far"
          message="Invite your crew to add photos, and your client to follow along. Joining is free for them."
          action={inviteAction}
        />
      ) : (
        <ScrollView refreshControl={<RefreshControl {...refreshProps} />}>
          <View className="w-full max-w-content gap-5 self-center px-4 pb-8 pt-2">
            <View className="gap-2">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text role="heading" variant="cardTitle">
                  {formatCount(members.length, "member")}
                </Text>
                <Button isCompact {...inviteAction} />
              </View>
              <RowGroup>{members.map(renderRow)}</RowGroup>
            </View>
            {invitations.length > 0 && <RowGroup title="Invited">{invitations.map(renderRow)}</RowGroup>}
          </View>
        </ScrollView>
      )}
      <InviteSheet project={project} isOpen={isInviting} onClose={() => setIsInviting(false)} />
      {sheetMember && (
        <MemberSheet member={sheetMember} isOpen={Boolean(selectedMember)} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function ProjectMembers({ project }) {
  if (!project.isPending) return <MemberList project={project} />;
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title="Only on this phone so far"
      message="You can invite people once this project has uploaded."
    />
  );
}
