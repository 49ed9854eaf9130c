import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProblemType } from '@app/api';
import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { ListRow, RadioIndicator } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useServices } from '@app/services';
import { tileColors } from '@app/theme';

export const PROBLEM_TYPES = ['weight', 'rate', 'behaviour', 'other'] as const;

const TILES: Record<ProblemType, { icon: IconName; color: string }> = {
  weight: { icon: 'scale-unbalanced', color: tileColors.blue },
  rate: { icon: 'currency-inr', color: tileColors.green },
  behaviour: { icon: 'account-alert-outline', color: tileColors.amber },
  other: { icon: 'dots-horizontal', color: tileColors.slate },
};

interface Props {
  value: ProblemType | undefined;
  onChange: (value: ProblemType) => void;
  isMissing: boolean;
}

export function ProblemTypeField({
  value,
  onChange,
  isMissing,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();

  return (
    <ListSection
      role="radiogroup"
      header={t('orders.problem.question')}
      error={isMissing ? t('orders.problem.typeRequired') : undefined}
      hasIconTiles
    >
      {PROBLEM_TYPES.map(type => (
        <ListRow
          key={type}
          role="radio"
          aria-checked={type === value}
          title={t(`orders.problem.types.${type}`)}
          leading={<IconTile {...TILES[type]} />}
          trailing={<RadioIndicator isSelected={type === value} />}
          onPress={() => {
            haptics.playSelection();
            onChange(type);
          }}
        />
      ))}
    </ListSection>
  );
}
