import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { StackHeader } from '../../components/headers';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { MascotCard } from '../../components/mascot-card';
import { Screen } from '../../components/screen';
import { Skeleton } from '../../components/skeleton';
import { AddModeSwitch } from '../inventory/add-modes';
import { CaptureGuide } from './capture-guide';
import { READ_FAILURES } from './read-failures';
import type { ReceiptReader } from './use-receipt-reader';

function CaptureButtons({ status, readPhoto }: ReceiptReader): ReactNode {
  const { systemSettings } = useAdapters();
  if (status === 'notAvailable') {
    return <Button label="Add manually" onPress={() => router.replace('/add/manual')} />;
  }
  return (
    <>
      {status === 'permissionDenied' && (
        <Button label="Settings" onPress={() => void systemSettings.openSettings()} />
      )}
      <Button
        label={status === 'idle' ? 'Take a photo' : 'Try again'}
        icon={Camera}
        variant={status === 'permissionDenied' ? 'tonal' : 'primary'}
        onPress={() => readPhoto('camera')}
      />
      <Button
        label="Choose from library"
        icon={Images}
        variant="tonal"
        onPress={() => readPhoto('library')}
      />
    </>
  );
}

function CaptureContent(reader: ReceiptReader): ReactNode {
  switch (reader.status) {
    case 'idle':
      return (
        <>
          <CaptureGuide />
          <RowGroup>
            <ListRow
              title="Flat, in good light"
              description="Get the names and prices in the photo"
              leading={<IconCircle icon={Sun} />}
            />
            <ListRow
              title="Long receipt?"
              description="Start at the top and add the rest after"
              leading={<IconCircle icon={Layers} />}
            />
          </RowGroup>
        </>
      );
    case 'reading':
      return (
        <>
          <MascotCard
            mood="searching"
            tone="brand"
            title="Reading your receipt"
            message="This only takes a moment."
          />
          <Skeleton />
        </>
      );
    default:
      return (
        <EmptyState {...READ_FAILURES[reader.status]}>
          <CaptureButtons {...reader} />
        </EmptyState>
      );
  }
}

export function CaptureScreen({ reader }: { reader: ReceiptReader }): ReactNode {
  return (
    <Screen
      header={<StackHeader title="Add item" exit="close" />}
      footer={reader.status === 'idle' && <CaptureButtons {...reader} />}
    >
      <AddModeSwitch mode="receipt" />
      <CaptureContent {...reader} />
    </Screen>
  );
}
