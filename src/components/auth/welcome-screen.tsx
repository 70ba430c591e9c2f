import { yupResolver } from '@hookform/resolvers/yup';
import Hand from 'lucide-react-native/icons/hand';
import LogOut from 'lucide-react-native/icons/log-out';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { RoundButton } from '@/components/ui/round-button';
import { StateView } from '@/components/ui/state-view';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSignOut } from '@/hooks/use-sign-out';
import { useUpdateProfile } from '@/queries/use-account';
import { buildMobileSchema, fullNameSchema } from '@/utils/validation';

const schema = object({ fullName: fullNameSchema, mobile: buildMobileSchema() });

export function WelcomeScreen() {
  const signOut = useSignOut();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { fullName: '', mobile: '' },
  });
  const submission = useFormSubmit(form, updateProfile.mutateAsync);

  return (
    <FormScreen
      title="Welcome"
      leading={null}
      action={<RoundButton icon={LogOut} label="Sign out" onPress={signOut} />}
      submission={{ ...submission, hasUnsavedChanges: false }}
      submitLabel="Continue"
    >
      <StateView
        icon={Hand}
        tone="accent"
        title="Marhaba! Who's joining us?"
        message="We use these for your lease and to reach you about your home."
      />
      <TextField
        control={form.control}
        name="fullName"
        label="Full name"
        hint="As it appears in your passport."
        autoComplete="name"
        autoCapitalize="words"
        onNext={() => form.setFocus('mobile')}
      />
      <TextField
        control={form.control}
        name="mobile"
        label="Mobile number"
        hint="Outside the UAE? Start with your country code."
        placeholder="e.g. 050 123 4567"
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
