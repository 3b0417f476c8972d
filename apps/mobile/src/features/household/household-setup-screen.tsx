import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FormTextField } from '../../components/form-text-field';
import { TitleHeader } from '../../components/headers';
import { IconButton } from '../../components/icon-button';
import { MascotCard } from '../../components/mascot-card';
import { Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import { Text } from '../../components/text';
import { useFormRequest } from '../../components/use-form-request';
import type { Profile } from '../../services/api/types';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { getDeviceCurrency } from './currencies';
import { householdNameSchema } from './household-name';
import { createHousehold, joinHousehold } from './household-queries';
import { inviteCodeSchema } from './invite-code';

const setupSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('create'), name: householdNameSchema }),
  z.object({ mode: z.literal('join'), invite_code: inviteCodeSchema }),
]);

const DEFAULT_VALUES = { mode: 'create', name: '', invite_code: '' } as const;
const INTRODUCTION = {
  mood: 'cheering',
  title: 'Set up your household',
  message: 'Everyone in it sees the same food and the same shopping list.',
} as const;
const MODE_SEGMENTS = [
  { value: 'create', label: 'Create', icon: House },
  { value: 'join', label: 'Join', icon: Users },
] as const;
const CONTENT_BY_MODE = {
  create: {
    fieldProps: {
      name: 'name',
      label: 'Household name',
      placeholder: 'Like “Home” or “Flat 3”',
      autoCapitalize: 'words',
    },
    hint: 'Just you is fine. You can invite others whenever you like.',
    submitLabel: 'Create household',
  },
  join: {
    fieldProps: {
      name: 'invite_code',
      label: 'Invite code',
      placeholder: 'Type or paste it',
      autoCapitalize: 'characters',
      autoCorrect: false,
    },
    hint: 'Anyone you live with can find it on their Household tab.',
    submitLabel: 'Join',
  },
} as const;

function submitSetup(userId: string, values: z.output<typeof setupSchema>): Promise<void> {
  return values.mode === 'create'
    ? createHousehold(userId, { name: values.name, currency: getDeviceCurrency() })
    : joinHousehold(userId, { invite_code: values.invite_code });
}

export function HouseholdSetupScreen({ profile }: { profile: Profile }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const form = useForm({ resolver: zodResolver(setupSchema), defaultValues: DEFAULT_VALUES });
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(
    form,
    (values) => submitSetup(profile.id, values),
    { invite_code_not_found: 'invite_code' },
  );
  const mode = useWatch({ control: form.control, name: 'mode' });
  const { fieldProps, hint, submitLabel } = CONTENT_BY_MODE[mode];

  function changeMode(nextMode: typeof mode): void {
    if (isSubmitting) return;
    form.setValue('mode', nextMode);
    form.reset(undefined, { keepValues: true });
  }

  const header = (
    <TitleHeader
      title={`Hello, ${profile.display_name}`}
      subtitle={profile.email}
      action={
        <IconButton icon={User} label="Account" onPress={() => router.navigate('/account')} />
      }
    />
  );
  const footer = (
    <>
      {errorNotice}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {isNarrow ? <MascotCard tone="brand" {...INTRODUCTION} /> : <EmptyState {...INTRODUCTION} />}
      <SegmentedControl
        label="Create or join a household"
        segments={MODE_SEGMENTS}
        value={mode}
        onChange={changeMode}
      />
      <FormTextField
        key={mode}
        {...fieldProps}
        control={form.control}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Screen>
  );
}
