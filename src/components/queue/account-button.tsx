import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, sizes } from '@/constants/theme';
import { useCurrentUser } from '@/providers/user-context';
import { getInitials } from '@/utils/text';

/** Opens Settings, which for staff also holds their profile and sign-out. */
export function AccountButton() {
  const { fullName } = useCurrentUser();
  return (
    <Touchable
      label="Profile and settings"
      style={styles.button}
      onPress={() => router.push('/settings')}
    >
      <Text variant="small" weight="bold" color="textOnDark" allowFontScaling={false}>
        {getInitials(fullName)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fillOnDark,
  },
});
