import { useNavigation } from '@react-navigation/native';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  QueryPlaceholder,
  type PlaceholderQuery,
} from '../../../components';
import type { RootNavigation } from '../../../navigation/types';

interface Props {
  isLoaded: boolean;
  query: PlaceholderQuery;
}

/** The empty, error or loading state of a list without rows. */
export function PanelsPlaceholder({ isLoaded, query }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  if (isLoaded) {
    return (
      <EmptyState
        icon={ShieldPlus}
        title="No panels yet"
        message="Add your alarm panel, or join one with an invite code."
      >
        <Button
          label="Add panel"
          onPress={() => navigation.navigate('AddPanel')}
        />
        <Button
          label="Join panel"
          variant="secondary"
          onPress={() => navigation.navigate('JoinPanel')}
        />
      </EmptyState>
    );
  }
  return (
    <QueryPlaceholder query={query} errorTitle="Couldn’t load your panels" />
  );
}
