import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { sizes } from '@app/theme';

/** The mark of a `ListRow` that has `role="radio"`. */
export function RadioIndicator({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  return (
    <Icon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'primary' : 'secondaryText'}
      size={sizes.largeIcon}
    />
  );
}
