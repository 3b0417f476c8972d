import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import { READ_FAILURES } from './read-failures';
import type { ReceiptReader } from './use-receipt-reader';

interface NextPhotoCardProps {
  reader: ReceiptReader;
}

export function NextPhotoCard({ reader: { status, readPhoto } }: NextPhotoCardProps): ReactNode {
  const { systemSettings } = useAdapters();
  if (status === 'reading') return <Skeleton rowCount={2} />;

  return (
    <Card>
      <View>
        <Text variant="name">Long receipt?</Text>
        <Text variant="caption" color="muted">
          Add the next part. Any overlap counts once.
        </Text>
      </View>
      {status !== 'idle' && (
        <Notice
          tone="orange"
          title={READ_FAILURES[status].title}
          message={READ_FAILURES[status].message}
          action={
            status === 'permissionDenied' && (
              <TextButton label="Settings" onPress={() => void systemSettings.openSettings()} />
            )
          }
        />
      )}
      <ButtonRow>
        <Button
          label="Next photo"
          icon={Camera}
          variant="tonal"
          onPress={() => readPhoto('camera')}
        />
        <Button
          label="From library"
          icon={Images}
          variant="neutral"
          onPress={() => readPhoto('library')}
        />
      </ButtonRow>
    </Card>
  );
}
