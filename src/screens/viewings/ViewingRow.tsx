import type { HomeSummary, Viewing } from '../../api/generated/types.gen';
import { HomeThumbnail } from '../../components/homes/HomeThumbnail';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getHomeSubtitle, getHomeTitle } from '../../utils/homeText';
import { joinDetails } from '../../utils/text';
import { TimeColumn } from './TimeColumn';

interface ViewingRowProps {
  viewing: Pick<Viewing, 'home' | 'startTime' | 'durationMin'>;
  detail: string;
  onPress: () => void;
}

export function describeViewingAddress(home: HomeSummary): string {
  return home.cardType === 'full'
    ? joinDetails(
        `${home.town} ${home.postcode ?? home.outwardPostcode}`,
        home.sellerName,
      )
    : getHomeSubtitle(home);
}

export function ViewingRow({ viewing, detail, onPress }: ViewingRowProps) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <TimeColumn interval={viewing} />
        <HomeThumbnail home={viewing.home} />
        <Stack grow>
          <Text variant="bodyStrong">{getHomeTitle(viewing.home)}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}
