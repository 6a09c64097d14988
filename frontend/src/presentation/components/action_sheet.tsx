import type { ReactElement } from 'react';

import type { LabelledAction } from './banner';
import { CardList } from './card';
import type { Option } from './chip';
import type { IconName } from './icon';
import { ChoiceRow, ListRow } from './list_row';
import { Sheet } from './sheet';

export interface SheetAction extends LabelledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <CardList>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            isDestructive={isDestructive}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A list of options of which one is selected. It closes on a choice. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const { title, options, value, onSelect, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <CardList>
        {options.map((option, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
