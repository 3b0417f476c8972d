import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/card';
import { StackHeader } from '../../components/headers';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { MascotCard } from '../../components/mascot-card';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useOpenPage } from '../../components/use-open-page';
import { sizes, useTheme } from '../../shared/theme';
import { CREDITS, STORED_DATA } from './about-content';

interface LinkRowProps {
  title: string;
  description?: string;
  url: string;
}

function LinkRow({ url, ...texts }: LinkRowProps): ReactNode {
  const { colors } = useTheme();
  const openPage = useOpenPage();

  return (
    <ListRow
      {...texts}
      role="link"
      trailing={<ExternalLink size={sizes.iconMedium} color={colors.onSurfaceVariant} />}
      onPress={() => openPage(url)}
    />
  );
}

export function AboutScreen(): ReactNode {
  const privacyPolicyUrl: unknown = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
  return (
    <Screen header={<StackHeader title="About" />}>
      <MascotCard
        mood="happy"
        tone="brand"
        title={`Crisper ${Constants.expoConfig?.version ?? ''}`}
        message="Eat what you have, before it goes off."
      />
      <Section title="What Crisper stores">
        <RowGroup>
          {STORED_DATA.map(({ icon, ...texts }) => (
            <ListRow key={texts.title} {...texts} leading={<IconCircle icon={icon} />} />
          ))}
          {typeof privacyPolicyUrl === 'string' && (
            <LinkRow title="Privacy policy" url={privacyPolicyUrl} />
          )}
        </RowGroup>
      </Section>
      <Section title="With thanks to">
        <RowGroup>
          {CREDITS.map((credit) => (
            <LinkRow key={credit.url} {...credit} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
