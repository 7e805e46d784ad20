import type { ReactElement } from 'react';
import { Avatar, ListRow } from '../../components';
import type { Member, Role } from '../../services/types';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  member: 'Member',
};

interface Props {
  member: Member;
  isCurrentUser: boolean;
  onPress: (member: Member) => void;
}

export function MemberRow({
  member,
  isCurrentUser,
  onPress,
}: Props): ReactElement {
  const { displayName, email, role } = member;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={isCurrentUser ? `${displayName} (you)` : displayName}
      subtitle={email}
      value={ROLE_LABELS[role]}
      onPress={isCurrentUser ? undefined : () => onPress(member)}
    />
  );
}
