import type { ReactNode } from 'react';
import { Section } from '../../../components/section';
import { SegmentedControl } from '../../../components/segmented-control';
import type { StorageLocation } from '../../../services/api/types';
import { LOCATION_OPTIONS } from '../locations';

interface LocationFieldProps {
  value: StorageLocation;
  onChange: (location: StorageLocation) => void;
}

export function LocationField({ value, onChange }: LocationFieldProps): ReactNode {
  return (
    <Section title="Kept in">
      <SegmentedControl
        label="Kept in"
        segments={LOCATION_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
