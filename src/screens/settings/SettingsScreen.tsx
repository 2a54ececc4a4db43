import { ChoiceField } from '../../components/forms/ChoiceField';
import { ListRow } from '../../components/ListRow';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { useAccount } from '../../contexts/AccountContext';
import { useSheets } from '../../contexts/SheetContext';
import { appearanceSchema, useTheme } from '../../contexts/ThemeContext';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { NameSheet, PasswordSheet } from './AccountSheets';
import { DeleteAccountSheet, ExportSheet } from './DataSheets';
import { HelpSections } from './HelpSections';

const APPEARANCE_LABELS = {
  system: 'Match phone',
  light: 'Light',
  dark: 'Dark',
};

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const account = useAccount();
  const { openSheet } = useSheets();
  const { appearance, setAppearance } = useTheme();
  return (
    <Screen>
      <Header title="Settings" subtitle={account.email} />
      <ScrollBody>
        <Section isList>
          <ListRow
            hasDivider
            icon="account-outline"
            title={account.isAgent ? 'Name and agency' : 'Name'}
            subtitle={joinDetails(account.displayName, account.agencyName)}
            onPress={() => openSheet(<NameSheet />)}
          />
          <ListRow
            hasDivider
            icon="lock-outline"
            title="Password"
            subtitle={
              account.hasPassword
                ? 'Change it'
                : 'You sign in with e-mailed codes'
            }
            onPress={() => openSheet(<PasswordSheet />)}
          />
          <ListRow
            hasDivider
            icon="bell-outline"
            title="Notifications"
            subtitle="Choose what you hear about"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="cancel"
            title="Blocked accounts"
            onPress={() => navigation.navigate('BlockedAccounts')}
          />
        </Section>
        <Section>
          <ChoiceField
            isJustified
            label="Appearance"
            options={appearanceSchema.options}
            getLabel={option => APPEARANCE_LABELS[option]}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <Section isList>
          <ListRow
            hasDivider
            icon="download-outline"
            title="Export your data"
            subtitle="Get a copy by e-mail"
            onPress={() => openSheet(<ExportSheet />)}
          />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title="Delete your account"
            onPress={() => openSheet(<DeleteAccountSheet />)}
          />
        </Section>
        <HelpSections />
      </ScrollBody>
    </Screen>
  );
}
