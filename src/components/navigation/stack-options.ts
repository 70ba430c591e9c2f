import { colors } from '@/constants/theme';

export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.canvas },
};
