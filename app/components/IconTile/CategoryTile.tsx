import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from './IconTile';

interface Props extends Pick<ComponentProps<typeof IconTile>, 'size'> {
  category: { color: string; iconUrl?: string | null };
}

export function CategoryTile({ category, size }: Props): ReactElement {
  return (
    <IconTile
      icon="recycle"
      color={category.color}
      imageUrl={category.iconUrl}
      size={size}
    />
  );
}
