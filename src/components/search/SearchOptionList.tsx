import type { ReactNode } from 'react';

import { ListRow, RowGroup, RowGroupSkeleton, SkeletonGroup } from '../ui';

export interface SearchOption {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  /** A short value at the end of the row, such as a distance. */
  value?: string;
  onPress: () => void;
}

export function SearchOptionList({ options }: { options: readonly SearchOption[] }): ReactNode {
  return (
    <RowGroup>
      {options.map((option, index) => (
        <ListRow key={`${index}:${option.title}`} trailing={null} {...option} />
      ))}
    </RowGroup>
  );
}

export function SearchOptionSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <RowGroupSkeleton rowCount={3} />
    </SkeletonGroup>
  );
}
