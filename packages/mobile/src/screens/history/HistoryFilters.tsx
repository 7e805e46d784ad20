import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { Chip, ChoiceSheet } from '../../components';
import { EVENT_TYPES } from '../../formatting/events';
import { SITE_TYPES } from '../../formatting/states';
import type { EventType, Panel } from '../../services/types';

/** An undefined value matches every event. */
interface FilterProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

interface MenuProps<Value> extends FilterProps<Value> {
  title: string;
  unfilteredLabel: string;
  options: { value: Value; label: string; icon: LucideIcon }[];
}

const TYPE_OPTIONS = Object.entries(EVENT_TYPES).map(
  ([type, { label, icon }]) => ({ value: type as EventType, label, icon })
);

function FilterMenu<Value extends string>({
  title,
  unfilteredLabel,
  options,
  value,
  onChange,
}: MenuProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? unfilteredLabel}
        isSelected={selectedOption !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[
          { value: undefined, label: unfilteredLabel, icon: Layers },
          ...options,
        ]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function PanelFilter({
  panels,
  ...filterProps
}: FilterProps<string> & { panels: Panel[] }): ReactElement {
  const options = panels
    .map(({ id, name, siteType }) => ({
      value: id,
      label: name,
      icon: SITE_TYPES[siteType].icon,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <FilterMenu
      title="Filter by panel"
      unfilteredLabel="All panels"
      options={options}
      {...filterProps}
    />
  );
}

export function TypeFilter(filterProps: FilterProps<EventType>): ReactElement {
  return (
    <FilterMenu
      title="Filter by type"
      unfilteredLabel="All types"
      options={TYPE_OPTIONS}
      {...filterProps}
    />
  );
}
