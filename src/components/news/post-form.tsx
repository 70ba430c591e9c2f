import { yupResolver } from '@hookform/resolvers/yup';
import Eye from 'lucide-react-native/icons/eye';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Community } from '@/api/generated';
import { SelectField } from '@/components/form/choice-fields';
import { CustomField } from '@/components/form/custom-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { CoverInput } from '@/components/media/cover-input';
import { Photo } from '@/components/media/photo';
import type { Post } from '@/components/news/post';
import { PostContent } from '@/components/news/post-content';
import {
  buildFormValues,
  buildPreview,
  getDefaultEnd,
  type PostFormValues,
  postSchema,
} from '@/components/news/post-form-values';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { buildNamedOptions } from '@/components/ui/option';
import { RoundButton } from '@/components/ui/round-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { radius } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useUpload } from '@/queries/use-media';
import { useAudience } from '@/queries/use-staff-announcements';
import { getNow, getToday } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

const KIND_OPTIONS = [
  { value: 'notice', label: 'Notice' },
  { value: 'event', label: 'Event' },
] as const;

interface PostFormProps {
  communities: Community[];
  /** The post to edit. Its kind and community cannot change. */
  post?: Post;
  onSubmit: (values: PostFormValues) => Promise<void>;
}

export function PostForm({ communities, post, onSubmit }: PostFormProps) {
  const form = useForm({
    resolver: yupResolver(postSchema),
    defaultValues: buildFormValues(communities, post),
  });
  const { control } = form;
  const submission = useFormSubmit(form, onSubmit);
  const upload = useUpload('announcement');
  const [kind, communityId] = useWatch({ control, name: ['kind', 'communityId'] });
  const community = communities.find(({ id }) => id === communityId);
  const audience = useAudience(communityId).data;
  const previewSheet = useDisclosure();
  const [preview, setPreview] = useState<Post>();

  async function openPreview() {
    const isValid = await form.trigger(undefined, { shouldFocus: true });
    if (!isValid || !community) return;
    setPreview(buildPreview(form.getValues(), community));
    previewSheet.open();
  }

  function getFootnote() {
    if (post?.kind === 'event') return 'People going are told if the time or place changes';
    if (post || !audience || !community) return undefined;
    return `${formatCount(audience.notifiedCount, 'resident')} of ${community.name} will be notified`;
  }

  return (
    <FormScreen
      title={post ? 'Edit post' : 'New post'}
      action={<RoundButton icon={Eye} label="Preview" onPress={openPreview} />}
      submission={submission}
      submitLabel={post ? 'Save changes' : 'Publish'}
      isSubmitDisabled={upload.isPending}
      footnote={getFootnote()}
    >
      {!post && (
        <CustomField control={control} name="kind">
          {(field) => <SegmentedControl options={KIND_OPTIONS} {...field} />}
        </CustomField>
      )}
      <CustomField control={control} name="coverKey">
        {(field) => <CoverInput noun="cover" upload={upload} {...field} />}
      </CustomField>
      {!post && communities.length > 1 && (
        <SelectField
          control={control}
          name="communityId"
          label="Community"
          options={buildNamedOptions(communities)}
        />
      )}
      <TextField control={control} name="title" label="Title" enterKeyHint="done" />
      {kind === 'event' && <EventFields control={control} />}
      <TextField control={control} name="body" label="Details" multiline />
      <CustomField control={control} name="isPinned">
        {({ value, onChange }) => (
          <CardList>
            <SwitchRow
              title="Pin to the top"
              icon={Pin}
              tone="warning"
              value={value}
              onChange={onChange}
            />
          </CardList>
        )}
      </CustomField>
      <Sheet
        {...previewSheet.sheetProps}
        title="Preview"
        footer={<Button label="Keep editing" variant="secondary" onPress={previewSheet.close} />}
      >
        {preview?.coverKey && <Photo fileKey={preview.coverKey} style={styles.previewCover} />}
        {preview && <PostContent post={preview} />}
      </Sheet>
    </FormScreen>
  );
}

function EventFields({ control }: { control: Control<PostFormValues> }) {
  const eventStart = useWatch({ control, name: 'eventStart' });
  const tomorrowEvening = getNow().add(1, 'day').hour(18).startOf('hour').format();
  return (
    <>
      <FieldRow>
        <DateField
          control={control}
          name="eventStart"
          label="Starts"
          mode="datetime"
          minimumDate={getToday()}
          initialValue={tomorrowEvening}
          isFlexible
        />
        <DateField
          control={control}
          name="eventEnd"
          label="Ends"
          mode="datetime"
          placeholder="An hour later"
          minimumDate={getToday()}
          initialValue={getDefaultEnd(eventStart || tomorrowEvening)}
          isFlexible
        />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="venue" label="Where" enterKeyHint="done" isFlexible />
        <TextField
          control={control}
          name="capacity"
          label="Places"
          placeholder="No limit"
          inputMode="numeric"
          enterKeyHint="done"
          isFlexible
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({ previewCover: { height: 170, borderRadius: radius.card } });
