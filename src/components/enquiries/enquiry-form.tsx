import { yupResolver } from '@hookform/resolvers/yup';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { buildMessageSchema, MAX_MESSAGE_LENGTH } from '@/components/conversation/message-schema';
import { SelectField } from '@/components/form/choice-fields';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { Banner } from '@/components/ui/banner';
import type { Option } from '@/components/ui/option';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useCreateEnquiry } from '@/queries/use-enquiries';
import { showSuccess } from '@/utils/feedback';
import { buildTextSchema } from '@/utils/validation';

const TARGET_LABELS = { leaseId: 'Which home?', communityId: 'Which community?' };

const enquirySchema = object({
  targetId: string().required('Choose one, so that the right team replies.'),
  subject: buildTextSchema({ max: 120, requiredMessage: 'Give it a short subject.' }),
  body: buildMessageSchema('Write your question.'),
});

interface EnquiryFormProps {
  /** The request field that takes the chosen one of `targetOptions`. */
  targetField: keyof typeof TARGET_LABELS;
  targetOptions: Option<string>[];
}

/** A link can prefill the form with `subject`, and with `leaseId` or `communityId`. */
export function EnquiryForm({ targetField, targetOptions }: EnquiryFormProps) {
  const params = useLocalSearchParams<{
    subject?: string;
    leaseId?: string;
    communityId?: string;
  }>();
  const initialTarget =
    targetOptions.length === 1
      ? targetOptions[0]
      : targetOptions.find(({ value }) => value === params[targetField]);
  const form = useForm({
    resolver: yupResolver(enquirySchema),
    defaultValues: {
      targetId: initialTarget?.value ?? '',
      subject: params.subject ?? '',
      body: '',
    },
  });
  const creation = useCreateEnquiry();
  const navigation = useNavigation();
  const submission = useFormSubmit(form, async ({ targetId, ...fields }) => {
    const enquiry = await creation.mutateAsync({ ...fields, [targetField]: targetId });
    showSuccess('Enquiry sent');
    if (navigation.isFocused()) router.replace(`/enquiries/${enquiry.id}`);
  });

  return (
    <FormScreen
      title="New enquiry"
      submission={submission}
      submitLabel="Send enquiry"
      footnote="We'll reply here in the app"
    >
      {targetOptions.length !== 1 && (
        <SelectField
          control={form.control}
          name="targetId"
          label={TARGET_LABELS[targetField]}
          options={targetOptions}
        />
      )}
      <TextField
        control={form.control}
        name="subject"
        label="Subject"
        placeholder="e.g. A second parking bay"
        onNext={() => form.setFocus('body')}
      />
      <TextField
        control={form.control}
        name="body"
        label="Message"
        placeholder="How can we help?"
        multiline
        characterLimit={MAX_MESSAGE_LENGTH}
      />
      {targetField === 'leaseId' && (
        <Banner
          message="Something broken? A request goes straight to maintenance."
          action={{ label: 'Report it', onPress: () => router.replace('/requests/new') }}
        />
      )}
    </FormScreen>
  );
}
