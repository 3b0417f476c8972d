import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { StackHeader } from '../../components/headers';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { Skeleton } from '../../components/skeleton';
import { API_URL, formatBearerToken } from '../../services/api/client';
import { useSession } from '../../services/session-store';
import { radius, sizes, spacing } from '../../shared/theme';
import { MissingItemScreen } from '../inventory/missing-item-screen';
import { useActiveItem } from '../inventory/use-active-item';

/** Example: `/media/3f2a-91`. Any other value could send the session token to another host. */
const MEDIA_PATH_PATTERN = /^\/media\/[\w-]+$/;
const ZOOM_SCALE = 2.5;

type PhotoState =
  { step: 'loading' } | { step: 'failed' } | { step: 'loaded'; aspectRatio: number };

function ReceiptPhotoScreen({ path, token }: { path: string; token: string }): ReactNode {
  const [photo, setPhoto] = useState<PhotoState>({ step: 'loading' });
  const [isZoomed, setIsZoomed] = useState(false);
  const imageSource = useMemo(
    () => ({ uri: API_URL + path, headers: { Authorization: formatBearerToken(token) } }),
    [path, token],
  );
  const fittedWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.lg;
  const width = isZoomed ? fittedWidth * ZOOM_SCALE : fittedWidth;
  const zoomButton = photo.step === 'loaded' && (
    <IconButton
      icon={isZoomed ? ZoomOut : ZoomIn}
      label={isZoomed ? 'Zoom out' : 'Zoom in'}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );

  return (
    <Screen header={<StackHeader title="Receipt" action={zoomButton} />}>
      {photo.step === 'loading' && <Skeleton />}
      {photo.step === 'failed' ? (
        <EmptyState
          mood="worried"
          title="We couldn't load the receipt"
          message="Check your connection and try again."
        >
          <Button label="Retry" onPress={() => setPhoto({ step: 'loading' })} />
        </EmptyState>
      ) : (
        <ScrollView horizontal tabIndex={0} scrollEnabled={isZoomed} style={styles.frame}>
          <Image
            accessible
            accessibilityLabel="Photo of the receipt"
            source={imageSource}
            // A copy on disk would persist after sign-out.
            cachePolicy="memory"
            allowDownscaling={false}
            onLoad={({ source }) =>
              setPhoto({ step: 'loaded', aspectRatio: source.width / source.height })
            }
            onError={() => setPhoto({ step: 'failed' })}
            style={{ width, aspectRatio: photo.step === 'loaded' ? photo.aspectRatio : 1 }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

export function ViewReceiptScreen({ itemId }: { itemId: string }): ReactNode {
  const { item } = useActiveItem(itemId);
  const session = useSession();
  if (!item || !session) return <MissingItemScreen />;

  const path = item.receipt_image_url ?? '';
  if (MEDIA_PATH_PATTERN.test(path)) {
    return <ReceiptPhotoScreen path={path} token={session.token} />;
  }
  return (
    <Screen header={<StackHeader title="Receipt" />}>
      <EmptyState
        mood="searching"
        title="No receipt here"
        message={`${item.name} was added without a photo.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card },
});
