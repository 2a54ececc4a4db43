import type {
  NotificationCategory,
  NotificationPreference,
  PreferenceUpdate,
} from '../../api/generated/types.gen';
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from '../../api/notifications';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Stack } from '../../components/Layout';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section, SectionTitle } from '../../components/Section';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { useToasts } from '../../contexts/ToastContext';

const CATEGORIES: Record<
  NotificationCategory,
  { title: string; detail: string }
> = {
  followed_homes: {
    title: 'Homes you save or follow',
    detail: 'Going on sale, price drops and updates',
  },
  saved_searches: { title: 'Saved searches', detail: 'New homes that match' },
  viewings: { title: 'Viewings', detail: 'Bookings, changes and reminders' },
  offers: { title: 'Offers and sales', detail: 'Offers, replies and progress' },
  messages: { title: 'Messages', detail: 'When someone writes to you' },
  selling: {
    title: 'Selling',
    detail: 'Interested buyers, feedback and agents',
  },
};

function PreferenceSection({
  preference,
}: {
  preference: NotificationPreference;
}) {
  const { showError } = useToasts();
  const updateNotificationPreferenceMutation =
    useUpdateNotificationPreference();
  const { category, isPushEnabled, isEmailEnabled } = {
    ...preference,
    ...(updateNotificationPreferenceMutation.isPending &&
      updateNotificationPreferenceMutation.variables.body),
  };
  const { title, detail } = CATEGORIES[category];
  const savePreference = (changes: Omit<PreferenceUpdate, 'category'>) =>
    updateNotificationPreferenceMutation.mutate(
      { body: { category, ...changes } },
      { onError: showError },
    );
  return (
    <Section>
      <Stack>
        <SectionTitle title={title} />
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Stack>
      <Stack>
        <SwitchRow
          title="On your phone"
          accessibilityLabel={`${title} on your phone`}
          value={isPushEnabled}
          onChange={value => savePreference({ isPushEnabled: value })}
        />
        {isEmailEnabled !== null && (
          <SwitchRow
            title="By e-mail"
            accessibilityLabel={`${title} by e-mail`}
            value={isEmailEnabled}
            onChange={value => savePreference({ isEmailEnabled: value })}
          />
        )}
      </Stack>
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const preferencesQuery = useNotificationPreferences();
  return (
    <Screen>
      <Header title="Notifications" subtitle="Activity still shows them all" />
      <QueryContent query={preferencesQuery} skeleton="rows">
        {({ items }) => (
          <ScrollBody query={preferencesQuery}>
            {items.map(preference => (
              <PreferenceSection
                key={preference.category}
                preference={preference}
              />
            ))}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
