import { useState, type ReactElement } from 'react';
import { LargeTitle } from '../../components';
import { usePanels } from '../../hooks/usePanels';
import type { EventType } from '../../services/types';
import { PanelFilter, TypeFilter } from './HistoryFilters';
import { HistoryLayout } from './HistoryLayout';

export function HistoryScreen(): ReactElement {
  const { data: panels = [] } = usePanels();
  const [chosenPanelId, setChosenPanelId] = useState<string>();
  const [type, setType] = useState<EventType>();
  // The filter clears when the user loses access to the chosen panel.
  const panelId = panels.find(({ id }) => id === chosenPanelId)?.id;

  function clearFilters(): void {
    setChosenPanelId(undefined);
    setType(undefined);
  }

  return (
    <HistoryLayout
      title={<LargeTitle title="History" />}
      filter={{ panelId, type }}
      hasPanelNames
      onClearFilters={(panelId ?? type) ? clearFilters : undefined}
    >
      <PanelFilter
        panels={panels}
        value={panelId}
        onChange={setChosenPanelId}
      />
      <TypeFilter value={type} onChange={setType} />
    </HistoryLayout>
  );
}
