import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { type FieldValues, useController } from 'react-hook-form';

import { type BoundFieldProps, Field } from '@/components/form/field';
import { PickerButton } from '@/components/form/picker-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useAdapters } from '@/providers/adapters-context';
import {
  DATE_FORMAT,
  formatDate,
  formatShortDate,
  formatTime,
  getNow,
  getToday,
  toDubaiTime,
} from '@/utils/dates';

const MODES = {
  date: {
    icon: CalendarIcon,
    placeholder: 'Choose a date',
    valueFormat: DATE_FORMAT,
    parseValue: toDubaiTime,
    formatLabel: formatDate,
  },
  time: {
    icon: Clock,
    placeholder: 'Choose a time',
    valueFormat: 'HH:mm',
    parseValue: (value: string) => toDubaiTime(getToday()).add(moment.duration(value)),
    formatLabel: formatTime,
  },
  datetime: {
    icon: undefined,
    placeholder: 'Choose',
    valueFormat: 'YYYY-MM-DDTHH:mm:00Z',
    parseValue: toDubaiTime,
    formatLabel: (time: moment.Moment) => `${formatShortDate(time)}, ${formatTime(time)}`,
  },
};

interface DateInputOptions {
  /** The value is "2027-02-01", "18:30" or an ISO instant, and "" when empty. */
  mode?: keyof typeof MODES;
  minimumDate?: string;
  maximumDate?: string;
  /** Where the picker opens when the value is empty. */
  initialValue?: string;
  placeholder?: string;
}

interface DateInputProps extends DateInputOptions {
  label: string;
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

export function DateInput({
  label,
  value,
  onChange,
  isInvalid,
  mode = 'date',
  minimumDate,
  maximumDate,
  initialValue = minimumDate,
  placeholder,
}: DateInputProps) {
  const { DateTimePicker } = useAdapters();
  const picker = useDisclosure();
  const { parseValue, formatLabel, valueFormat, ...appearance } = MODES[mode];
  const openingValue = value || initialValue;

  function pickValue(date: Date) {
    picker.close();
    onChange(toDubaiTime(date).format(valueFormat));
  }

  return (
    <>
      <PickerButton
        label={label}
        valueLabel={value ? formatLabel(parseValue(value)) : undefined}
        placeholder={placeholder ?? appearance.placeholder}
        icon={appearance.icon}
        isInvalid={isInvalid}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={(openingValue ? parseValue(openingValue) : getNow().startOf('hour')).toDate()}
          minimumDate={minimumDate ? toDubaiTime(minimumDate).toDate() : undefined}
          maximumDate={maximumDate ? toDubaiTime(maximumDate).endOf('day').toDate() : undefined}
          onPick={pickValue}
          onDismiss={picker.close}
        />
      )}
    </>
  );
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isFlexible,
  ...options
}: BoundFieldProps<Values> & DateInputOptions) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={error?.message}
      isFlexible={isFlexible}
      focusRef={ref}
    >
      <DateInput {...options} label={label} value={value} isInvalid={!!error} onChange={onChange} />
    </Field>
  );
}
