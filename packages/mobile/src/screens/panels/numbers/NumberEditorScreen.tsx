import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  DiscardGuard,
  ListGroup,
  ListRow,
  OwnerGate,
  Screen,
  TextField,
} from '../../../components';
import { formatPhoneNumber } from '../../../formatting/text';
import type { RootScreenProps } from '../../../navigation/types';
import { useScreenExit } from '../../../navigation/useScreenExit';
import type { ContactNumber } from '../../../services/types';
import { sortNumbers } from '../../../validation/numbers';
import { createNumberFormSchema } from '../../../validation/schemas';
import { CONTACT_KINDS } from './contactKinds';

type Props = RootScreenProps<'NumberEditor'>;

function NumberForm({ navigation, route }: Props): ReactElement {
  const { panelId, kind, slot, numbers } = route.params;
  const entry = numbers.find(item => item.kind === kind && item.slot === slot);
  const otherEntries = numbers.filter(item => item !== entry);
  const [draft, setDraft] = useState<ContactNumber[] | null>(null);

  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(
      createNumberFormSchema(
        otherEntries.filter(item => item.kind === kind).map(item => item.number)
      )
    ),
    defaultValues: {
      number: entry ? formatPhoneNumber(entry.number) : '',
      label: entry?.label ?? '',
    },
  });
  const submitForm = handleSubmit(values =>
    setDraft(sortNumbers([...otherEntries, { kind, slot, ...values }]))
  );

  useScreenExit(draft, edited =>
    navigation.popTo('Numbers', { panelId, draft: edited })
  );

  return (
    <Screen footer={<Button label="Done" onPress={() => void submitForm()} />}>
      <TextField
        control={control}
        name="number"
        label="Phone number"
        hint={CONTACT_KINDS[kind].purpose}
        placeholder="+44 7700 900123"
        autoFocus={!entry}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('label')}
      />
      <TextField
        control={control}
        name="label"
        label="Label"
        hint="Optional. History shows it when this number arms or disarms."
        placeholder="Keyholder"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      {entry && (
        <ListGroup>
          <ListRow
            icon={Trash}
            tone="danger"
            title="Clear slot"
            onPress={() => setDraft(otherEntries)}
          />
        </ListGroup>
      )}
      <DiscardGuard hasChanges={formState.isDirty && draft === null} />
    </Screen>
  );
}

export function NumberEditorScreen(props: Props): ReactElement {
  return (
    <OwnerGate panelId={props.route.params.panelId}>
      {() => <NumberForm {...props} />}
    </OwnerGate>
  );
}
