import type { PropsWithChildren } from 'react';

import type { FullCard } from '../../api/generated/types.gen';
import { formatUpcomingTime } from '../../utils/dates';
import {
  describeHomeType,
  describeLocation,
  describeMoveTime,
} from '../../utils/homeText';
import { formatNumber, formatPrice } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { Icon, type IconName } from '../Icon';
import { Row, Stack } from '../Layout';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CardFrame, useCardPhotoSize } from './CardFrame';
import { FavouriteButton } from './FavouriteButton';
import { PhotoCorner } from './HomePhoto';
import { PhotoCarousel } from './PhotoCarousel';
import { StatusPill } from './StatusPill';

function CardFact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

function describeListing(card: FullCard): string {
  const moveTime = describeMoveTime(card);
  if (card.isSeller) {
    return 'Your listing';
  }
  if (card.status === 'off_market' && moveTime) {
    return `Hoping to move in ${moveTime}`;
  }
  return card.hasAgent ? 'Listed by agent' : 'Listed by owner';
}

export function FullHomeCard({
  card,
  onPress,
  children,
}: PropsWithChildren<{ card: FullCard; onPress: () => void }>) {
  const photoSize = useCardPhotoSize();
  const isReduced = card.priceReducedAt !== null && card.status === 'on_market';
  return (
    <CardFrame
      photo={
        <>
          <PhotoCarousel
            key={card.id}
            hasDots
            urls={card.photoUrls}
            {...photoSize}
            onPress={onPress}
          />
          <PhotoCorner corner="topLeft">
            <StatusPill status={card.status} />
            {(isReduced || card.isNew) && (
              <Pill tone="accent" label={isReduced ? 'Reduced' : 'New'} />
            )}
          </PhotoCorner>
          {!card.isSeller && (
            <PhotoCorner corner="topRight">
              <FavouriteButton
                homeId={card.id}
                isFavourite={card.isFavourite}
              />
            </PhotoCorner>
          )}
        </>
      }
    >
      <Touchable onPress={onPress}>
        <Stack gap="xs">
          <Row justify="space-between" wrap>
            <Text variant="title">{formatPrice(card.askingPrice)}</Text>
            {card.nextSlotStartsAt && (
              <Pill
                tone="success"
                icon="calendar-check-outline"
                label={`View ${formatUpcomingTime(card.nextSlotStartsAt)}`}
              />
            )}
            {card.interestCount ? (
              <Pill
                tone="warning"
                label={`${formatNumber(card.interestCount)} interested`}
              />
            ) : null}
          </Row>
          <Stack>
            <Text variant="bodyStrong">{describeHomeType(card)}</Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(describeLocation(card), describeListing(card))}
            </Text>
          </Stack>
          <Row gap="md" wrap>
            <CardFact
              icon="bed-outline"
              text={formatCount(card.bedrooms, 'bed')}
            />
            <CardFact
              icon="shower"
              text={formatCount(card.bathrooms, 'bath')}
            />
            {card.floorAreaSqFt !== null && (
              <CardFact
                icon="floor-plan"
                text={`${formatNumber(card.floorAreaSqFt)} sq ft`}
              />
            )}
          </Row>
        </Stack>
      </Touchable>
      {children}
    </CardFrame>
  );
}
