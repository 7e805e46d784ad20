import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import {
  Button,
  FieldError,
  IconCircle,
  ListGroup,
  ListRow,
  RetryBanner,
  SectionHeader,
  Sheet,
} from '../../components';
import { joinDetails } from '../../formatting/text';
import { formatDay } from '../../formatting/time';
import { useRevokeInvite, type useInvites } from '../../hooks/useMembers';
import { getErrorMessage } from '../../services/errors';
import type { Invite } from '../../services/types';
import { InviteCode } from './InviteCode';

interface SheetProps {
  panelId: string;
  invite: Invite;
  onClose: () => void;
}

function InviteSheet({ panelId, invite, onClose }: SheetProps): ReactElement {
  const revocation = useRevokeInvite(panelId);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Pending invite"
      message={`Only ${invite.email} can use this code. If you revoke the invite, the code stops working.`}
    >
      <InviteCode invite={invite} />
      <FieldError
        message={revocation.error && getErrorMessage(revocation.error)}
      />
      <Button
        label="Revoke invite"
        variant="destructive"
        isLoading={revocation.isPending}
        onPress={() => revocation.mutate(invite.id, { onSuccess: onClose })}
      />
      <Button label="Keep invite" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

interface Props {
  panelId: string;
  invites: ReturnType<typeof useInvites>;
}

export function PendingInvites({
  panelId,
  invites: { data: invites, error, refetch },
}: Props): ReactElement | null {
  const [openInviteId, setOpenInviteId] = useState<string | null>(null);
  const openInvite = invites?.find(({ id }) => id === openInviteId);

  if (invites === undefined && error) {
    return (
      <RetryBanner
        title="Couldn’t load pending invites"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!invites?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Pending invites" detail={String(invites.length)} />
      <ListGroup>
        {invites.map(invite => (
          <ListRow
            key={invite.id}
            leading={<IconCircle icon={Mail} tone="neutral" />}
            title={invite.email}
            subtitle={joinDetails([
              invite.code,
              `Expires ${formatDay(invite.expiresAt, Date.now())}`,
            ])}
            onPress={() => setOpenInviteId(invite.id)}
          />
        ))}
      </ListGroup>
      {openInvite && (
        <InviteSheet
          panelId={panelId}
          invite={openInvite}
          onClose={() => setOpenInviteId(null)}
        />
      )}
    </>
  );
}
