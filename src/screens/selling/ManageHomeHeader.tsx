import { useNavigation } from '@react-navigation/native';

import type { Home, HomeStatus } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Thumbnail } from '../../components/homes/HomeThumbnail';
import { Row, Stack } from '../../components/Layout';
import { BackButton, HeaderSurface } from '../../components/screen/Header';
import { StepTrack } from '../../components/StepTrack';
import { Text } from '../../components/Text';
import { STATUS_LABELS } from '../../constants/labels';
import { formatDate } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { joinDetails } from '../../utils/text';

const TRACK: { status: HomeStatus; label: string }[] = [
  { status: 'off_market', label: 'Off market' },
  { status: 'on_market', label: 'On market' },
  { status: 'under_offer', label: 'Under offer' },
  { status: 'sold', label: 'Sold' },
];

function describeStatus({ status, listedAt }: Home): string {
  return status === 'on_market' && listedAt
    ? `Listed ${formatDate(listedAt)}`
    : STATUS_LABELS[status];
}

function StatusTrack({ status }: { status: HomeStatus }) {
  return (
    <Stack gap="xs">
      <StepTrack
        stepCount={TRACK.length}
        completedCount={TRACK.findIndex(step => step.status === status) + 1}
        color="brandHighlight"
        trackColor="brandOverlay"
      />
      <Row gap="xs" align="flex-start">
        {TRACK.map(step => (
          <Text
            key={step.status}
            grow
            variant={step.status === status ? 'labelStrong' : 'label'}
            color={step.status === status ? 'onBrand' : 'onBrandMuted'}
          >
            {step.label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

export function ManageHomeHeader({ home }: { home: Home }) {
  const navigation = useNavigation();
  const params = { homeId: home.id };
  return (
    <HeaderSurface color="brandSurface">
      <Stack gap="md">
        <Row justify="space-between" wrap>
          <BackButton tone="brand" />
          <Row wrap>
            <Button
              isCompact
              tone="brand"
              icon="eye-outline"
              label="Preview"
              onPress={() => navigation.navigate('Preview', params)}
            />
            {home.allowedActions.includes('edit') && (
              <Button
                isCompact
                tone="brand"
                icon="pencil-outline"
                label="Edit"
                onPress={() => navigation.navigate('EditListing', params)}
              />
            )}
          </Row>
        </Row>
        <Row gap="md">
          <Thumbnail uri={home.photos[0]?.thumbnailUrl} size={64} />
          <Stack grow>
            <Text
              variant="title"
              role="heading"
              color="onBrand"
              numberOfLines={2}
            >
              {home.addressLine}
            </Text>
            <Text color="onBrandMuted">
              {joinDetails(formatPrice(home.askingPrice), describeStatus(home))}
            </Text>
          </Stack>
        </Row>
        <StatusTrack status={home.status} />
      </Stack>
    </HeaderSurface>
  );
}
