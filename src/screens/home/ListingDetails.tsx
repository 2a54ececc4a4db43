import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type {
  Home,
  OwnerUpdate,
  Photo,
  PriceChange,
} from '../../api/generated/types.gen';
import { HomePhoto } from '../../components/homes/HomePhoto';
import { useDocumentOpener } from '../../components/homes/useDocumentOpener';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { KeyFacts } from './KeyFacts';
import { MonthlyCost } from './MonthlyCost';

const COLLAPSED_DESCRIPTION_LENGTH = 200;

function Description({ home }: { home: Home }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed =
    !isExpanded && home.description.length > COLLAPSED_DESCRIPTION_LENGTH;
  return (
    <Section title="About this home">
      <Stack align="flex-start">
        <Text color="textMuted" numberOfLines={isCollapsed ? 4 : undefined}>
          {home.description || "The seller hasn't written a description yet."}
        </Text>
        {isCollapsed && (
          <TextButton label="Read more" onPress={() => setIsExpanded(true)} />
        )}
      </Stack>
      {home.keyFeatures.map((feature, index) => (
        <Row key={index} align="flex-start">
          <Icon name="check" color="primary" />
          <Text grow>{feature}</Text>
        </Row>
      ))}
    </Section>
  );
}

function OwnerUpdates({ updates }: { updates: OwnerUpdate[] }) {
  return (
    <Section title="From the owner">
      {updates.map(update => (
        <Stack key={update.id}>
          <Text variant="captionStrong">
            {formatDate(update.createdAt, 'full')}
          </Text>
          <Text color="textMuted">{update.body}</Text>
        </Stack>
      ))}
    </Section>
  );
}

function FloorPlans({ homeId, plans }: { homeId: string; plans: Photo[] }) {
  const navigation = useNavigation();
  return (
    <Section title="Floor plan" trailing="Tap to zoom">
      {plans.map(plan => (
        <Touchable
          key={plan.id}
          aria-label="Open the floor plan"
          onPress={() =>
            navigation.navigate('Gallery', { homeId, index: plan.position })
          }
        >
          <HomePhoto
            uri={plan.url}
            style={{
              aspectRatio: plan.width / plan.height,
              borderRadius: RADII.panel,
            }}
          />
        </Touchable>
      ))}
    </Section>
  );
}

function PriceHistory({ changes }: { changes: PriceChange[] }) {
  function describeChange(
    { askingPrice }: PriceChange,
    previous?: PriceChange,
  ) {
    if (!previous) {
      return 'Listed for sale';
    }
    return askingPrice < previous.askingPrice ? 'Reduced' : 'Increased';
  }

  return (
    <Section isList title="Price history">
      {changes.map((change, index) => (
        <ListRow
          key={change.createdAt}
          title={describeChange(change, changes[index + 1])}
          subtitle={formatDate(change.createdAt, 'full')}
          trailing={
            <Text variant="heading">{formatPrice(change.askingPrice)}</Text>
          }
          hasDivider={index < changes.length - 1}
        />
      ))}
    </Section>
  );
}

function SharedDocuments({ documents }: { documents: Home['documents'] }) {
  const { openDocument, openingId } = useDocumentOpener();
  return (
    <Section isList title="Documents" trailing="Shared with viewers">
      {documents.map(({ id, title }, index) => (
        <ListRow
          key={id}
          icon="file-document-outline"
          title={title}
          subtitle={openingId === id ? 'Opening…' : 'PDF'}
          hasDivider={index < documents.length - 1}
          onPress={() => openDocument(id)}
        />
      ))}
    </Section>
  );
}

export function ListingDetails({ home }: { home: Home }) {
  const floorPlans = home.photos.filter(photo => photo.isFloorPlan);
  const sharedDocuments = home.documents.filter(
    ({ visibleTo }) => visibleTo === 'viewers',
  );
  return (
    <>
      {home.ownerUpdates.length > 0 && (
        <OwnerUpdates updates={home.ownerUpdates} />
      )}
      <Description home={home} />
      {floorPlans.length > 0 && (
        <FloorPlans homeId={home.id} plans={floorPlans} />
      )}
      <KeyFacts home={home} />
      {sharedDocuments.length > 0 && (
        <SharedDocuments documents={sharedDocuments} />
      )}
      {home.askingPrice !== null && (
        <MonthlyCost key={home.askingPrice} price={home.askingPrice} />
      )}
      {home.priceHistory.length > 0 && (
        <PriceHistory changes={home.priceHistory} />
      )}
    </>
  );
}
