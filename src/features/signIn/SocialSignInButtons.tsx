import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { createStyles } from '../../ui/theme';
import { SignInErrorBanner } from './SignInErrorBanner';
import { useSocialSignIn } from './useSignIn';

/** A provider that is not configured has no button. */
export function SocialSignInButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { socialSignIn } = useDevice();
  const { data: providers = [] } = useQuery({
    queryKey: ['socialProviders'],
    queryFn: () => socialSignIn.listProviders(),
  });
  const signIn = useSocialSignIn();

  if (providers.length === 0) return null;
  return (
    <Column>
      <Row style={styles.separator}>
        <View style={styles.line} />
        <Text color="textMuted">{t('account.signIn.or')}</Text>
        <View style={styles.line} />
      </Row>
      <SignInErrorBanner
        error={signIn.error}
        onRetry={() => signIn.variables && signIn.mutate(signIn.variables)}
      />
      {providers.map(provider => (
        <Button
          key={provider}
          label={t(`account.signIn.providers.${provider}`)}
          icon={provider}
          variant="secondary"
          isDisabled={signIn.isPending}
          isLoading={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  separator: { paddingBottom: 4 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
