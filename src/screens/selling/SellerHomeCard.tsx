import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { SellerHome } from '../../api/generated/types.gen';
import { CardFrame } from '../../components/homes/CardFrame';
import { HomePhoto, PhotoCorner } from '../../components/homes/HomePhoto';
import { StatusPill } from '../../components/homes/StatusPill';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Panel } from '../../components/Section';
import { Statistic } from '../../components/Statistic';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { STATUS_LABELS } from '../../constants/labels';
import type { StackParams } from '../../navigation/routes';
import { formatNumber, formatPrice } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { SELLER_TASKS } from './sellerTasks';

function HomeStatistics({ home }: { home: SellerHome }) {
  return (
    <Row wrap>
      <Statistic value={formatNumber(home.interestCount)} label="Interested" />
      {home.status === 'off_market' ? (
        <>
          <Statistic value={formatNumber(home.viewCount)} label="Views" />
          <Statistic value={formatNumber(home.favouriteCount)} label="Saves" />
        </>
      ) : (
        <>
          <Statistic value={formatNumber(home.viewingCount)} label="Viewings" />
          <Statistic
            value={home.averageRating?.toFixed(1) ?? '–'}
            label="Rating"
          />
          <Statistic value={formatNumber(home.openOfferCount)} label="Offers" />
        </>
      )}
    </Row>
  );
}

export const SellerHomeCard = memo(function SellerHomeContent({
  home,
}: {
  home: SellerHome;
}) {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const task = home.nextTask && SELLER_TASKS[home.nextTask];
  const openHome = () => navigation.navigate('ManageHome', { homeId: home.id });
  return (
    <CardFrame
      photo={
        <Touchable
          aria-label={`Manage ${home.addressLine}, ${STATUS_LABELS[home.status]}`}
          onPress={openHome}
        >
          <HomePhoto uri={home.coverUrl} style={styles.photo}>
            <PhotoCorner corner="topLeft">
              <StatusPill status={home.status} />
            </PhotoCorner>
          </HomePhoto>
        </Touchable>
      }
    >
      <Touchable onPress={openHome}>
        <Stack gap="sm">
          <Row>
            <Stack grow>
              <Text variant="heading">{home.addressLine}</Text>
              <Text variant="caption" color="textMuted">
                {joinDetails(
                  home.town,
                  formatPrice(home.askingPrice),
                  !home.isOwner && `For ${home.ownerName}`,
                )}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="textMuted" />
          </Row>
          {home.status !== 'draft' && <HomeStatistics home={home} />}
        </Stack>
      </Touchable>
      {task && (
        <Touchable onPress={() => task.openTask(navigation, home.id)}>
          <Panel tone="warning">
            <Row>
              <Icon name={task.icon} size={20} color="onWarningContainer" />
              <Text grow variant="captionStrong" color="onWarningContainer">
                {task.title}
              </Text>
              <Icon name="chevron-right" size={20} color="onWarningContainer" />
            </Row>
          </Panel>
        </Touchable>
      )}
    </CardFrame>
  );
});

const styles = StyleSheet.create({ photo: { aspectRatio: 2.3 } });
