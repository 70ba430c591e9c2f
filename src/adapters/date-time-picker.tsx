import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors } from '@/constants/theme';
import { TIME_ZONE } from '@/utils/dates';

/** A picker is open while it is mounted. It shows Dubai time. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (value: Date) => void;
  onDismiss: () => void;
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}

function IosPicker({ title, value, onPick, onDismiss, ...options }: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onPick(selection)} />}
    >
      <NativePicker
        {...options}
        value={selection}
        display={options.mode === 'time' ? 'spinner' : 'inline'}
        timeZoneName={TIME_ZONE}
        themeVariant="light"
        accentColor={colors.success}
        style={styles.picker}
        onValueChange={(_, date) => setSelection(date)}
      />
    </Sheet>
  );
}

/** Android has no combined dialog, so "datetime" asks for the date and then the time. */
function AndroidPicker({ title, mode, value, onPick, ...options }: DateTimePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const step = mode === 'time' || pickedDate ? 'time' : 'date';
  const isLastStep = mode !== 'datetime' || step === 'time';
  return (
    <NativePicker
      key={step}
      {...options}
      mode={step}
      value={pickedDate ?? value}
      timeZoneName={TIME_ZONE}
      onValueChange={(_, date) => (isLastStep ? onPick(date) : setPickedDate(date))}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
