import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useForm } from 'react-hook-form';
import { number, object } from 'yup';

import { CustomField } from '@/components/form/custom-field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { StarRatingInput } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSubmitFeedback } from '@/queries/use-feedback';
import { showSuccess } from '@/utils/feedback';
import { buildTextSchema } from '@/utils/validation';

const MAX_COMMENT_LENGTH = 1_000;

const schema = object({
  rating: number().defined().min(1, 'Choose from 1 to 5 stars.'),
  comment: buildTextSchema({ max: MAX_COMMENT_LENGTH }),
});

export function FeedbackScreen() {
  const submitFeedback = useSubmitFeedback();
  const closeScreen = useCloseScreen();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { rating: 0, comment: '' },
  });
  const submission = useFormSubmit(form, async (values) => {
    await submitFeedback.mutateAsync(values);
    showSuccess('Thank you for your feedback');
    closeScreen();
  });

  return (
    <FormScreen title="Give feedback" submission={submission} submitLabel="Send feedback">
      <CustomField control={form.control} name="rating">
        {({ value, onChange }) => (
          <Card gradient="highlight">
            <Column gap="xs">
              <Text variant="title" role="heading" isCentered>
                How are we doing?
              </Text>
              <Text color="slate" isCentered>
                Tell us what you think of the app.
              </Text>
            </Column>
            <StarRatingInput label="Rating" value={value} onChange={onChange} />
          </Card>
        )}
      </CustomField>
      <TextField
        control={form.control}
        name="comment"
        label="Comment (optional)"
        placeholder="What works well, and what could be better?"
        multiline
        characterLimit={MAX_COMMENT_LENGTH}
      />
      <Banner
        tone="neutral"
        icon={MessageCircle}
        message="Need a reply from the team?"
        action={{ label: 'Ask them', onPress: () => router.push('/enquiries/new') }}
      />
    </FormScreen>
  );
}
