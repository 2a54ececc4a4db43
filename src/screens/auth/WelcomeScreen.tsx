import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import welcomePhoto from '../../assets/images/welcome.jpg';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { Row, Stack } from '../../components/Layout';
import { LegalLinks } from '../../components/LegalLinks';
import { Logo } from '../../components/Logo';
import { OfflineBanner } from '../../components/screen/OfflineBanner';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import type { ScreenProps } from '../../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen hasDarkTop background="surface">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Image source={welcomePhoto} style={styles.photo} />
          <Gradient
            edge="top"
            color="brandSurface"
            height={300}
            opacities={[0.95, 0]}
          />
          <Row justify="center" style={{ marginTop: insets.top + SPACING.xl }}>
            <Logo width={42} />
            <Text variant="title" color="onBrand">
              Fanlight
            </Text>
          </Row>
        </View>
        <Stack
          gap="md"
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <OfflineBanner />
          <Text variant="display" role="heading">
            {'See homes first.\nSell yours for free.'}
          </Text>
          <Text color="textMuted">
            Find homes before they're for sale, book viewings in a tap and agree
            a price directly.
          </Text>
          <Button
            label="Create a free account"
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            tone="secondary"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Stack>
            <Text variant="label" color="textMuted" align="center">
              By continuing you accept our
            </Text>
            <LegalLinks />
          </Stack>
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    backgroundColor: colors.brandSurface,
  },
  photo: { position: 'absolute', top: 0, width: '100%', height: '100%' },
  panel: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xl,
    paddingHorizontal: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
