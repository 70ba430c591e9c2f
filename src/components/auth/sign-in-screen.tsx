import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInMosaic } from '@/components/auth/sign-in-mosaic';
import { ConnectionBanner } from '@/components/layout/connection-banner';
import { FocusedStatusBar } from '@/components/layout/focused-status-bar';
import { useBottomInset } from '@/components/layout/insets';
import { Banner } from '@/components/ui/banner';
import { WriteButton } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { config } from '@/constants/config';
import { colors, SCREEN_PADDING, spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/use-sign-in';
import { openLink } from '@/utils/navigation';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const { startSignIn, isSigningIn, errorMessage } = useSignIn();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.md, paddingBottom },
      ]}
    >
      <FocusedStatusBar style="dark" />
      <SignInMosaic />
      <Column gap="sm">
        <Text variant="display" role="heading">
          Your home, handled.
        </Text>
        <Text color="textSecondary">
          Rent, repairs, bookings and neighbourhood news, all in one place.
        </Text>
      </Column>
      <Column gap="md">
        <ConnectionBanner />
        {errorMessage !== '' && <Banner tone="danger" message={errorMessage} />}
        <WriteButton
          label={
            config.signInProviderName ? `Sign in with ${config.signInProviderName}` : 'Sign in'
          }
          isLoading={isSigningIn}
          onPress={startSignIn}
        />
        <Text variant="caption" color="textSecondary" isCentered>
          By continuing you agree to the <LegalLink label="Terms" url={config.termsUrl} /> and{' '}
          <LegalLink label="Privacy policy" url={config.privacyUrl} />.
        </Text>
      </Column>
    </ScrollView>
  );
}

function LegalLink({ label, url }: { label: string; url: string }) {
  return (
    <Text
      role="link"
      variant="caption"
      color="textSecondary"
      style={styles.link}
      onPress={() => openLink(url)}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  content: { flexGrow: 1, gap: spacing.xxl, paddingHorizontal: SCREEN_PADDING },
  link: { textDecorationLine: 'underline' },
});
