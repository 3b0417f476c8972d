import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { Notice } from '../../components/notice';
import type { IsoDate } from '../../shared/dates';
import type { CameraStep } from './camera/camera-screen';
import { DateChoices } from './date-choices';
import { useDateReader } from './use-date-reader';

const NOTICES_BY_STATUS = {
  idle: null,
  pending: null,
  notFound: { title: 'No date found', message: 'Move closer, or try the torch.' },
  failed: { title: "That didn't work", message: 'Hold the pack still and try again.' },
  notAvailable: {
    title: "This version can't read dates",
    message: 'Skip this step and pick the date yourself.',
  },
};

interface DateStepOptions {
  /** Shown below the camera picture until there is a result. */
  introduction?: ReactNode;
  onConfirmDate: (date: IsoDate) => void;
  onSkip: () => void;
}

/** The camera step that reads a printed date and has the user confirm it. */
export function useDateStep({ introduction, onConfirmDate, onSkip }: DateStepOptions): CameraStep {
  const { cameraRef, reading, setReading, readDate } = useDateReader();
  const isBusy = reading.status === 'pending';
  const viewfinder = {
    cameraRef,
    isBusy,
    hint: isBusy ? 'Hold still…' : 'Point at the date',
  };

  if (reading.status === 'found') {
    return {
      ...viewfinder,
      panel: (
        <DateChoices
          dates={reading.dates}
          selectedDate={reading.selectedDate}
          onSelect={(selectedDate) => setReading({ ...reading, selectedDate })}
        />
      ),
      footer: (
        <ButtonRow>
          <Button label="Read again" variant="tonal" onPress={readDate} />
          <Button label="Use this date" onPress={() => onConfirmDate(reading.selectedDate)} />
        </ButtonRow>
      ),
    };
  }

  const notice = NOTICES_BY_STATUS[reading.status];
  return {
    ...viewfinder,
    panel: notice ? <Notice tone="orange" {...notice} /> : introduction,
    footer: (
      <ButtonRow>
        <Button label="Skip" variant="tonal" onPress={onSkip} />
        <Button
          label="Read date"
          icon={ScanText}
          isLoading={isBusy}
          isDisabled={reading.status === 'notAvailable'}
          onPress={readDate}
        />
      </ButtonRow>
    ),
  };
}
