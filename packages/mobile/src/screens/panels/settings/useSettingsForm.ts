import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useSaveSettings } from '../../../hooks/useConfiguration';
import { usePanelSave, type PanelSave } from '../../../hooks/usePanelSave';
import type { Panel, PanelSettings } from '../../../services/types';
import { settingsFormSchema } from '../../../validation/schemas';

export type SettingsFormValues = z.input<typeof settingsFormSchema>;

interface SettingsForm extends Omit<PanelSave<PanelSettings>, 'save'> {
  form: UseFormReturn<SettingsFormValues, unknown, PanelSettings>;
  submitForm: () => void;
}

function getSettings(panel: Panel): PanelSettings {
  const { name, siteType, exitDelaySec, entryDelaySec, sirenOn, timezone } =
    panel;
  return { name, siteType, exitDelaySec, entryDelaySec, sirenOn, timezone };
}

/** Only these are sent, so another owner's change is not overwritten. */
function getChangedSettings(
  edited: PanelSettings,
  stored: PanelSettings
): Partial<PanelSettings> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([key, value]) => value !== stored[key as keyof PanelSettings]
    )
  );
}

export function useSettingsForm(panel: Panel): SettingsForm {
  const stored = getSettings(panel);
  const values = {
    ...stored,
    exitDelaySec: String(stored.exitDelaySec),
    entryDelaySec: String(stored.entryDelaySec),
  };
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    mode: 'onTouched',
    // A report from the panel updates only the fields that were not edited.
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const edited = settingsFormSchema.safeParse(
    useWatch({ control: form.control })
  );

  const flow = useSaveSettings(panel.id);
  const { save, ...saveState } = usePanelSave<PanelSettings>({
    flow: {
      ...flow,
      send: settings => flow.send(getChangedSettings(settings, stored)),
    },
    stored,
    edited: edited.data ?? null,
    onSaved: () => form.reset(values, { keepDirtyValues: false }),
  });

  return {
    ...saveState,
    form,
    submitForm: () => void form.handleSubmit(save)(),
  };
}
