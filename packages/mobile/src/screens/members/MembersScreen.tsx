import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ConnectionNotice,
  Footnote,
  IconCircle,
  ListGroup,
  ListRow,
  OwnerGate,
  QueryPlaceholder,
  Screen,
  SectionHeader,
} from '../../components';
import { formatCount } from '../../formatting/text';
import { useAccount } from '../../hooks/useAccount';
import { useInvites, useMembers } from '../../hooks/useMembers';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/types';
import type { Member, Panel } from '../../services/types';
import { spacing } from '../../theme';
import { LeavePanelSheet } from './LeavePanelSheet';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { PendingInvites } from './PendingInvites';

type Props = RootScreenProps<'Members'>;

function MemberList({
  panel,
  onInvite,
}: {
  panel: Panel;
  onInvite: () => void;
}): ReactElement {
  const { data: user } = useAccount();
  const members = useMembers(panel.id);
  const invites = useInvites(panel.id);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([members.refetch(), invites.refetch()])
  );
  const [openMember, setOpenMember] = useState<Member | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  if (members.data === undefined) {
    return (
      <Screen>
        <QueryPlaceholder
          query={members}
          errorTitle="Couldn’t load the members"
          rowCount={3}
        />
      </Screen>
    );
  }

  return (
    <Screen {...refreshProps}>
      <ConnectionNotice />
      <SectionHeader
        title={panel.name}
        detail={formatCount(members.data.length, 'person', 'people')}
      />
      <ListGroup>
        {members.data.map(member => (
          <MemberRow
            key={member.userId}
            member={member}
            isCurrentUser={member.userId === user?.id}
            onPress={setOpenMember}
          />
        ))}
        <ListRow
          leading={<IconCircle icon={UserPlus} />}
          tone="primary"
          title="Invite by email"
          onPress={onInvite}
        />
      </ListGroup>
      <Footnote>
        Members arm, disarm, see the history and get alarms. Owners also change
        settings, numbers and schedules, and decide who has access.
      </Footnote>
      <PendingInvites panelId={panel.id} invites={invites} />
      <View style={styles.leave}>
        <ListGroup>
          <ListRow
            icon={LogOut}
            tone="danger"
            title="Leave panel"
            onPress={() => setIsLeaving(true)}
          />
        </ListGroup>
      </View>
      {openMember && (
        <MemberSheet
          key={openMember.userId}
          panel={panel}
          member={openMember}
          onClose={() => setOpenMember(null)}
        />
      )}
      <LeavePanelSheet
        panel={panel}
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </Screen>
  );
}

export function MembersScreen({ navigation, route }: Props): ReactElement {
  const { panelId } = route.params;
  return (
    <OwnerGate panelId={panelId}>
      {panel => (
        <MemberList
          panel={panel}
          onInvite={() => navigation.navigate('Invite', { panelId })}
        />
      )}
    </OwnerGate>
  );
}

const styles = StyleSheet.create({
  leave: { marginTop: spacing.md },
});
