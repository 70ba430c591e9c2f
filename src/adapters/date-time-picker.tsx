import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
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

/** Opens the dialog once: the library's component reopens it, and resets it, on each render. */
function AndroidPicker(props: DateTimePickerProps) {
  const openOnce = useEffectEvent(() => openAndroidDialog(props));
  useEffect(() => openOnce(), []);
  return null;
}

/** Android has no combined dialog, so "datetime" asks for the date and then the time. */
function openAndroidDialog(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onPick, onDismiss } = props;
  DateTimePickerAndroid.open({
    mode: mode === 'time' ? 'time' : 'date',
    value,
    minimumDate,
    maximumDate,
    timeZoneName: TIME_ZONE,
    onDismiss,
    onValueChange: (_, date) =>
      mode === 'datetime'
        ? openAndroidDialog({ ...props, mode: 'time', value: date })
        : onPick(date),
  });
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
