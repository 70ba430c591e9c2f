import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { NationalityField } from '@/components/profile/nationality-field';
import { profileSchema, toProfileValues } from '@/components/profile/profile-values';
import { Avatar } from '@/components/ui/avatar';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useCurrentUser } from '@/providers/user-context';
import { useUpdateProfile } from '@/queries/use-account';
import { showSuccess } from '@/utils/feedback';

export function ProfileScreen() {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: toProfileValues(user),
  });
  const submission = useFormSubmit(form, async (values) => {
    await updateProfile.mutateAsync(values);
    showSuccess('Profile saved');
    closeScreen();
  });

  return (
    <FormScreen title="Profile" submission={submission} submitLabel="Save">
      <Column gap="sm">
        <Row justify="center">
          <Avatar name={user.fullName} size="large" />
        </Row>
        {user.email !== '' && (
          <Text variant="small" color="textSecondary" isCentered>
            Signed in as {user.email}
          </Text>
        )}
      </Column>
      <TextField
        control={form.control}
        name="fullName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => form.setFocus('mobile')}
      />
      <TextField
        control={form.control}
        name="mobile"
        label="Mobile number"
        placeholder="e.g. 050 123 4567"
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="done"
      />
      <NationalityField control={form.control} />
      <Section title="Emergency contact">
        <Text variant="small" color="textSecondary">
          Optional. Someone we can call if we can&apos;t reach you.
        </Text>
      </Section>
      <TextField
        control={form.control}
        name="emergencyContactName"
        label="Contact's name"
        autoComplete="off"
        autoCapitalize="words"
        onNext={() => form.setFocus('emergencyContactMobile')}
      />
      <TextField
        control={form.control}
        name="emergencyContactMobile"
        label="Contact's mobile"
        hint="Outside the UAE? Start with the country code."
        autoComplete="off"
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
