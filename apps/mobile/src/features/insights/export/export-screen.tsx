import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUser from 'lucide-react-native/icons/file-user';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { IconCircle } from '../../../components/icon-circle';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { getErrorMessage } from '../../../services/api/error-messages';
import type { IsoDate } from '../../../shared/dates';
import { spacing } from '../../../shared/theme';
import { useToday } from '../../../shared/use-today';
import { ReportHeader } from '../report-header';
import { fetchAccountFile, fetchInventoryFile, type ExportFile } from './export-files';

interface ExportCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  buttonLabel: string;
  fetchFile: (today: IsoDate) => Promise<ExportFile>;
}

function ExportCard({
  icon,
  title,
  description,
  buttonLabel,
  fetchFile,
}: ExportCardProps): ReactNode {
  const { sharing } = useAdapters();
  const today = useToday();
  const {
    mutate: shareFile,
    isPending,
    error,
  } = useMutation({ mutationFn: async () => sharing.shareFile(await fetchFile(today)) });

  return (
    <Card>
      <View style={styles.titleRow}>
        <IconCircle icon={icon} />
        <Text role="heading" variant="name">
          {title}
        </Text>
      </View>
      <Text color="muted">{description}</Text>
      {error && <Notice tone="red" message={getErrorMessage(error)} />}
      <Button
        label={buttonLabel}
        icon={Share}
        variant="tonal"
        isLoading={isPending}
        onPress={shareFile}
      />
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  return (
    <Screen header={<ReportHeader title="Export" />}>
      <ExportCard
        icon={FileSpreadsheet}
        title="Your inventory"
        description="Everything at home, with dates and prices, in a CSV file that opens in any spreadsheet."
        buttonLabel="Export inventory"
        fetchFile={fetchInventoryFile}
      />
      <ExportCard
        icon={FileUser}
        title="All your data"
        description="Your account, household, food, history and shopping list, in one JSON file."
        buttonLabel="Export my data"
        fetchFile={fetchAccountFile}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
