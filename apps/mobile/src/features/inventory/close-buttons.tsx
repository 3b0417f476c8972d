import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { CLOSED_STATUS_LABELS, type ClosedStatus } from './close-items';

export function CloseButtons({ onPress }: { onPress: (status: ClosedStatus) => void }): ReactNode {
  return (
    <ButtonRow>
      <Button
        label={CLOSED_STATUS_LABELS.discarded}
        icon={Trash}
        variant="danger"
        onPress={() => onPress('discarded')}
      />
      <Button label={CLOSED_STATUS_LABELS.used} icon={Check} onPress={() => onPress('used')} />
    </ButtonRow>
  );
}
