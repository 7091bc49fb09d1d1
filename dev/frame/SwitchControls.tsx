import { useSyncExternalStore, type ReactElement } from 'react';
import { getSwitch, setSwitch, subscribeToSwitches, type Switches } from '../switches';

type NamesOfType<Value> = {
  [Name in keyof Switches]: Switches[Name] extends Value ? Name : never;
}[keyof Switches];

function useSwitch<Name extends keyof Switches>(name: Name): Switches[Name] {
  return useSyncExternalStore(subscribeToSwitches, () => getSwitch(name));
}

export function SwitchCheckbox({ name, label }: { name: NamesOfType<boolean>; label: string }): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useSwitch(name)}
        onChange={event => setSwitch(name, event.target.checked)}
      />
    </label>
  );
}

interface SwitchSelectProps<Name extends NamesOfType<string>> {
  name: Name;
  label: string;
  optionLabels: Record<Switches[Name], string>;
}

export function SwitchSelect<Name extends NamesOfType<string>>({
  name,
  label,
  optionLabels,
}: SwitchSelectProps<Name>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={useSwitch(name)}
        onChange={event => setSwitch(name, event.target.value as Switches[Name])}
      >
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
