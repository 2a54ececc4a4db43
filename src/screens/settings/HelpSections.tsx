import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';

import { version } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useToasts } from '../../contexts/ToastContext';

export function HelpSections() {
  const navigation = useNavigation();
  const { supportEmail } = useServices();
  const { showFailure } = useToasts();

  function composeSupportEmail() {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showFailure(`No mail app opened. Write to ${supportEmail}.`),
    );
  }

  return (
    <>
      <Section isList>
        <ListRow
          hasDivider
          icon="book-open-outline"
          title="Selling guide"
          subtitle="From pricing to handing over the keys"
          onPress={() => navigation.navigate('Article', { name: 'guide' })}
        />
        <ListRow
          hasDivider
          icon="email-outline"
          title="Contact support"
          subtitle={supportEmail}
          onPress={composeSupportEmail}
        />
        <ListRow
          hasDivider
          icon="file-document-outline"
          tone="secondary"
          title="Terms"
          onPress={() => navigation.navigate('Article', { name: 'terms' })}
        />
        <ListRow
          icon="shield-lock-outline"
          tone="secondary"
          title="Privacy Policy"
          onPress={() => navigation.navigate('Article', { name: 'privacy' })}
        />
      </Section>
      <Text
        variant="label"
        color="textMuted"
        align="center"
        style={{ padding: SPACING.lg }}
      >
        Fanlight {version}
      </Text>
    </>
  );
}
