import { useProfile } from '../../api/accounts';
import type { Profile } from '../../api/generated/types.gen';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Grid, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { createBlockMenuItem } from '../../components/safety/BlockSheet';
import { createReportMenuItem } from '../../components/safety/ReportSheet';
import { UnblockButton } from '../../components/safety/UnblockButton';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { QueryContent } from '../../components/states/QueryContent';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { useAccount } from '../../contexts/AccountContext';
import { useSheets } from '../../contexts/SheetContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/money';
import { joinDetails, pluraliseNoun } from '../../utils/text';
import { ProfileMarks } from './ProfileMarks';

function ProfileSummary({ profile }: { profile: Profile }) {
  const role = profile.isAgent
    ? joinDetails('Estate agent', profile.agencyName)
    : 'Buyer and owner';
  return (
    <Section>
      <Stack gap="xs" align="center">
        <Avatar name={profile.displayName} size={92} />
        <Text variant="title" role="heading" align="center">
          {profile.displayName}
        </Text>
        <Text color="textMuted" align="center">
          {role} · Joined {formatDate(profile.createdAt, 'monthYear')}
        </Text>
      </Stack>
      <Grid columnCount={3}>
        <Statistic
          isBoxed
          valueVariant="title"
          value={formatNumber(profile.offerCount)}
          label={`${pluraliseNoun(profile.offerCount, 'Offer')} made`}
        />
        <Statistic
          isBoxed
          valueVariant="title"
          value={formatNumber(profile.listingCount)}
          label={pluraliseNoun(profile.listingCount, 'Listing')}
        />
        <Statistic
          isBoxed
          valueVariant="title"
          value={formatNumber(profile.visitCount)}
          label={`${pluraliseNoun(profile.visitCount, 'Home')} visited`}
        />
      </Grid>
    </Section>
  );
}

export function PublicProfileScreen({ route }: ScreenProps<'PublicProfile'>) {
  const { userId } = route.params;
  const { openSheet } = useSheets();
  const isOwnProfile = useAccount().id === userId;
  const profileQuery = useProfile(userId);
  const { data } = profileQuery;

  function openMenu(profile: Profile) {
    openSheet(
      <MenuSheet
        title={profile.displayName}
        items={[
          createReportMenuItem('Report this profile', 'user', userId),
          !profile.isBlocked && createBlockMenuItem(profile),
        ]}
      />,
    );
  }

  return (
    <Screen>
      <Header
        title="Public profile"
        trailing={
          data &&
          !isOwnProfile && (
            <IconButton
              icon="dots-horizontal"
              label="More options"
              onPress={() => openMenu(data)}
            />
          )
        }
      />
      <QueryContent query={profileQuery}>
        {profile => (
          <ScrollBody query={profileQuery}>
            <ProfileSummary profile={profile} />
            <ProfileMarks
              marks={profile.pullOutMarks}
              isOwnProfile={isOwnProfile}
            />
            {profile.isBlocked && (
              <Section isList>
                <ListRow
                  icon="cancel"
                  tone="error"
                  title="You've blocked this account"
                  trailing={<UnblockButton person={profile} />}
                />
              </Section>
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
