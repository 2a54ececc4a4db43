import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import type { LockedCard } from '../../api/generated/types.gen';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { describeHomeType, describePriceBand } from '../../utils/homeText';
import { joinDetails } from '../../utils/text';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CardFrame, useCardPhotoSize } from './CardFrame';
import { HomePhoto, PhotoCorner } from './HomePhoto';
import { StatusPill } from './StatusPill';

interface LockedHomeCardProps {
  card: Omit<LockedCard, 'cardType' | 'id' | 'status'>;
  /** Omitted in the seller's preview, where the card is not interactive. */
  onPress?: () => void;
}

export function LockedHomeCard({
  card,
  onPress,
  children,
}: PropsWithChildren<LockedHomeCardProps>) {
  const styles = useStyles();
  const photoSize = useCardPhotoSize();
  const photo = (
    <HomePhoto isBlurred uri={card.blurredCover} style={photoSize}>
      <Stack
        gap="sm"
        align="center"
        justify="center"
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <Text variant="heading" color="onBrand" align="center">
          See it before it's for sale
        </Text>
        <Row style={styles.prompt}>
          <Icon
            name="lock-open-variant-outline"
            size={20}
            color="brandSurface"
          />
          <Text variant="bodyStrong" color="brandSurface">
            Upgrade
          </Text>
        </Row>
      </Stack>
      <PhotoCorner corner="topLeft">
        <StatusPill status="off_market" />
      </PhotoCorner>
    </HomePhoto>
  );
  const details = (
    <Stack>
      <Text variant="title">{describePriceBand(card.priceBand)}</Text>
      <Text variant="bodyStrong">{describeHomeType(card)}</Text>
      <Text variant="caption" color="textMuted">
        {joinDetails(card.town, 'For Fanlight Plus members')}
      </Text>
    </Stack>
  );
  if (!onPress) {
    return <CardFrame photo={photo}>{details}</CardFrame>;
  }
  return (
    <CardFrame
      photo={
        <Touchable
          aria-label={`Upgrade to see this home in ${card.town}`}
          onPress={onPress}
        >
          {photo}
        </Touchable>
      }
    >
      <Touchable onPress={onPress}>{details}</Touchable>
      {children}
    </CardFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { padding: SPACING.lg, backgroundColor: colors.photoTint },
  prompt: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
