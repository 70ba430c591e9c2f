import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Screens stay mounted behind the focused one, so only the focused one sets the style. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
