import Barcode from 'lucide-react-native/icons/barcode';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { TextButton } from '../../components/text-button';
import { Tile } from '../../components/tile';
import { useOpenPage } from '../../components/use-open-page';
import { sizes, spacing, useTheme } from '../../shared/theme';
import { FoodIllustration } from '../foods/food-illustration';
import { inferSeedKey } from '../foods/infer-category';
import { formatGtin } from './barcode/gtin';
import type { ScanResult } from './barcode-queries';
import { CATALOGUE_LICENCE_URL, CATALOGUE_URL } from './catalogue-links';

function CatalogueCredit(): ReactNode {
  const openPage = useOpenPage();
  return (
    <View style={styles.credit}>
      <TextButton label="From Open Food Facts" onPress={() => openPage(CATALOGUE_URL)} />
      <TextButton label="Open Database License" onPress={() => openPage(CATALOGUE_LICENCE_URL)} />
    </View>
  );
}

/** Shows which product a scanned barcode belongs to, and credits the source of its details. */
export function ProductCard({ scan }: { scan: ScanResult }): ReactNode {
  const { colors } = useTheme();
  const printedNumber = formatGtin(scan.gtin);

  if (scan.lookup.status !== 'found') {
    return (
      <RowGroup>
        <ListRow
          title={
            scan.lookup.status === 'notFound' ? 'This one is new to us' : 'Name this one yourself'
          }
          description={`${printedNumber} · we'll remember it`}
          leading={
            <Tile tone="brand">
              <Barcode size={sizes.icon} color={colors.primary} />
            </Tile>
          }
        />
      </RowGroup>
    );
  }

  const { name, brand, image_url, source } = scan.lookup.product;
  return (
    <RowGroup>
      <ListRow
        title={name}
        description={brand === null ? printedNumber : `${brand} · ${printedNumber}`}
        leading={
          <Tile tone="brand">
            <FoodIllustration
              name={name}
              seedKey={inferSeedKey(name)}
              imageUrl={image_url}
              size={sizes.illustration}
            />
          </Tile>
        }
      />
      {source === 'catalogue' && <CatalogueCredit />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
