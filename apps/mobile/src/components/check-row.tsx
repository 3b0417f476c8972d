import type { ReactNode } from 'react';
import { CheckMark } from './check-mark';
import { ListRow } from './list-row';

interface CheckRowProps {
  role: 'checkbox' | 'radio';
  title: string;
  description?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

/** A row that is a checkbox or a radio button along its whole width. */
export function CheckRow(rowProps: CheckRowProps): ReactNode {
  return <ListRow {...rowProps} trailing={<CheckMark isChecked={rowProps.isChecked} />} />;
}
