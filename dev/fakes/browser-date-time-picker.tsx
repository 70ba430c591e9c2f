import { useState } from 'react';

import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors, fonts, radius, spacing, typography } from '@/constants/theme';
import { DATE_FORMAT, toDubaiTime } from '@/utils/dates';

const INPUTS = {
  date: { type: 'date', format: DATE_FORMAT },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

/** The browser's own input. It accepts a typed value outside the bounds, as no phone does. */
export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onDismiss,
}: DateTimePickerProps) {
  const { type, format } = INPUTS[mode];
  const formatInput = (date: Date) => toDubaiTime(date).format(format);
  const [text, setText] = useState(formatInput(value));

  function pickValue() {
    const localTime = {
      date: `${text}T12:00`,
      time: `${toDubaiTime(value).format(DATE_FORMAT)}T${text}`,
      datetime: text,
    }[mode];
    onPick(new Date(`${localTime}+04:00`));
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" isDisabled={text === ''} onPress={pickValue} />}
    >
      <input
        aria-label="Value"
        type={type}
        value={text}
        min={minimumDate && formatInput(minimumDate)}
        max={maximumDate && formatInput(maximumDate)}
        style={INPUT_STYLE}
        onChange={(event) => setText(event.target.value)}
      />
    </Sheet>
  );
}

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.control,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};
