import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, Sheet } from '../../components';
import { formatDate } from '../../formatting/time';
import { usePromoteMember, useRemoveMember } from '../../hooks/useMembers';
import { getErrorMessage } from '../../services/errors';
import type { Member, Panel } from '../../services/types';
import { ROLE_LABELS } from './MemberRow';
import { RemovalChecklistSheet } from './RemovalChecklistSheet';

type MemberAction = 'promote' | 'remove' | 'awaitRemoval';

interface Props {
  panel: Panel;
  member: Member;
  onClose: () => void;
}

/** A member's details, then the confirmation of the chosen action. */
export function MemberSheet({ panel, member, onClose }: Props): ReactElement {
  const [action, setAction] = useState<MemberAction | null>(null);
  const promotion = usePromoteMember(panel.id);
  const removal = useRemoveMember(panel.id);
  const { userId, displayName, email, role, joinedAt } = member;

  // Stays mounted during the request, so that the checklist still follows it.
  function dismissRemoval(): void {
    if (removal.isPending) {
      setAction('awaitRemoval');
    } else {
      onClose();
    }
  }

  if (removal.isSuccess) {
    return (
      <RemovalChecklistSheet
        panelId={panel.id}
        memberName={displayName}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      <Sheet
        isOpen={action === null}
        onClose={onClose}
        title={displayName}
        message={`${email}\n${ROLE_LABELS[role]}, joined ${formatDate(joinedAt)}`}
      >
        {role === 'member' && (
          <Button
            label="Make owner"
            icon={Crown}
            variant="secondary"
            onPress={() => setAction('promote')}
          />
        )}
        <Button
          label="Remove from panel"
          icon={UserMinus}
          variant="destructiveSecondary"
          onPress={() => setAction('remove')}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={action === 'promote'}
        onClose={onClose}
        title={`Make ${displayName} an owner?`}
        message={`They can then change or delete ${panel.name} and remove anyone, including you. You stay an owner too.`}
        confirmLabel="Make owner"
        isDestructive={false}
        onConfirm={() => promotion.mutate(userId, { onSuccess: onClose })}
        isLoading={promotion.isPending}
        error={promotion.error && getErrorMessage(promotion.error)}
      />
      <ConfirmSheet
        isOpen={action === 'remove' || removal.isError}
        onClose={dismissRemoval}
        title={`Remove ${displayName}?`}
        message={`They lose ${panel.name} in Wardline at once: its alarms, its history, and arming and disarming from the app.`}
        confirmLabel="Remove"
        onConfirm={() => removal.mutate(userId)}
        isLoading={removal.isPending}
        error={removal.error && getErrorMessage(removal.error)}
      />
    </>
  );
}
