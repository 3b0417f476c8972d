import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type Ref } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import type { CameraHandle } from '../../adapters/camera';
import type { IsoDate } from '../../shared/dates';
import { deviceLocale } from '../../shared/device-locale';
import { useToday } from '../../shared/use-today';
import { parseDateLabel } from './parse-date-label';

type DateReading =
  | { status: 'idle' | 'pending' | 'notFound' | 'notAvailable' | 'failed' }
  | { status: 'found'; dates: IsoDate[]; selectedDate: IsoDate };

interface DateReader {
  cameraRef: Ref<CameraHandle>;
  reading: DateReading;
  setReading: (reading: DateReading) => void;
  readDate: () => void;
}

/** Takes a picture with the camera at `cameraRef`, and recognizes its expiry date on the device. */
export function useDateReader(): DateReader {
  const { haptics, textRecognizer } = useAdapters();
  const today = useToday();
  const cameraRef = useRef<CameraHandle>(null);
  const [reading, setReading] = useState<DateReading>({ status: 'idle' });

  async function recognizeDate(camera: CameraHandle): Promise<DateReading> {
    const recognition = await textRecognizer.recognizeText(await camera.takePicture());
    if (recognition.status === 'notAvailable') return recognition;
    const text = recognition.lines.map((line) => line.text).join('\n');
    const dates = parseDateLabel(text, { locale: deviceLocale, today });
    return dates[0] ? { status: 'found', dates, selectedDate: dates[0] } : { status: 'notFound' };
  }

  const { mutate } = useMutation({
    mutationFn: recognizeDate,
    onSuccess: (result) => {
      if (result.status === 'found') haptics.playLightImpact();
      setReading(result);
    },
    onError: () => setReading({ status: 'failed' }),
  });

  function readDate(): void {
    if (!cameraRef.current) return;
    setReading({ status: 'pending' });
    mutate(cameraRef.current);
  }

  return { cameraRef, reading, setReading, readDate };
}
