import { type ReactElement, useState } from 'react';

import { usePreferences } from '@/store/hooks/device_hooks';
import type { Preferences } from '@/store/preferences';
import { useServices } from '@/store/services_context';

import { OptionSheet } from '../../components/action_sheet';
import type { Option } from '../../components/chip';
import type { IconName } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import { useActionRunner } from '../../hooks/use_action_runner';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  title: string;
  icon: IconName;
  options: readonly Option<Preferences[Name]>[];
}

/** Shows the preference `name`, and saves the option that the user chooses for it. */
export function PreferenceRow<Name extends keyof Preferences>(
  props: PreferenceRowProps<Name>,
): ReactElement {
  const { name, title, icon, options } = props;
  const services = useServices();
  const currentValue = usePreferences()[name];
  const { runAction } = useActionRunner();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(({ value }) => value === currentValue)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={currentValue}
          onSelect={(value) => void runAction(() => services.preferences.update({ [name]: value }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
