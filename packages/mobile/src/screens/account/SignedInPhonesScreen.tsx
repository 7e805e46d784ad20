import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import {
  ConfirmSheet,
  ConnectionNotice,
  Footnote,
  IconCircle,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Screen,
  SectionHeader,
} from '../../components';
import {
  formatDate,
  formatRelativeTime,
  MINUTE_MS,
} from '../../formatting/time';
import { useRevokeSession, useSessions } from '../../hooks/useAccount';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerTime } from '../../hooks/useServerTime';
import { getErrorMessage } from '../../services/errors';
import type { Session } from '../../services/types';

interface RowProps {
  session: Session;
  onPress: () => void;
}

function OtherPhoneRow({ session, onPress }: RowProps): ReactElement {
  const now = useServerTime(MINUTE_MS);
  const lastUse = `Last used ${formatRelativeTime(session.lastUsedAt, now)}`;
  return (
    <ListRow
      leading={<IconCircle icon={Smartphone} tone="neutral" />}
      title={session.deviceName}
      subtitle={`${lastUse}\nSigned in ${formatDate(session.createdAt)}`}
      label={`Sign out ${session.deviceName}, ${lastUse}`}
      value="Sign out"
      valueTone="danger"
      onPress={onPress}
    />
  );
}

interface SheetProps {
  session: Session;
  onClose: () => void;
}

function RevokeSheet({ session, onClose }: SheetProps): ReactElement {
  const { mutate, isPending, error } = useRevokeSession();
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Sign out ${session.deviceName}?`}
      message="It stops getting alarms and loses access at once. If it is lost, also change your panel passwords at the keypad and clear its stored number: it could still disarm by call or text."
      confirmLabel="Sign out phone"
      onConfirm={() => mutate(session.id, { onSuccess: onClose })}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    />
  );
}

export function SignedInPhonesScreen(): ReactElement {
  const sessions = useSessions();
  const refreshProps = usePullToRefresh(sessions.refetch);
  const [openSession, setOpenSession] = useState<Session | null>(null);

  if (sessions.data === undefined) {
    return (
      <Screen>
        <QueryPlaceholder
          query={sessions}
          errorTitle="Couldn’t load your phones"
          rowCount={2}
        />
      </Screen>
    );
  }

  const currentSession = sessions.data.find(({ isCurrent }) => isCurrent);
  const otherSessions = sessions.data.filter(({ isCurrent }) => !isCurrent);
  return (
    <Screen {...refreshProps}>
      <ConnectionNotice />
      {currentSession && (
        <>
          <SectionHeader title="This phone" />
          <ListGroup>
            <ListRow
              leading={<IconCircle icon={Smartphone} tone="success" />}
              title={currentSession.deviceName}
              subtitle={`Signed in ${formatDate(currentSession.createdAt)}`}
            />
          </ListGroup>
        </>
      )}
      <SectionHeader title="Other phones" />
      <ListGroup>
        {otherSessions.length === 0 && (
          <ListRow
            title="No other phones"
            subtitle="You are signed in on this phone only."
          />
        )}
        {otherSessions.map(session => (
          <OtherPhoneRow
            key={session.id}
            session={session}
            onPress={() => setOpenSession(session)}
          />
        ))}
      </ListGroup>
      <Footnote>
        Every phone here gets your alarms and can use your panels. Sign out any
        that you lost or do not recognise.
      </Footnote>
      {openSession && (
        <RevokeSheet
          session={openSession}
          onClose={() => setOpenSession(null)}
        />
      )}
    </Screen>
  );
}
