import type { Home } from '../../api/generated/types.gen';
import { useHome } from '../../api/homes';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { QueryContent } from '../../components/states/QueryContent';
import { TENURE_LABELS } from '../../constants/labels';
import type { ListingSection, ScreenProps } from '../../navigation/routes';
import { describeHomeType } from '../../utils/homeText';
import { formatPrice } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { ListingReview } from './ListingReview';
import { SECTION_TITLES } from './sections';

function listSectionRows(
  home: Home,
): { section: ListingSection; icon: IconName; subtitle: string }[] {
  const facts = joinDetails(
    home.tenure && TENURE_LABELS[home.tenure],
    home.councilTaxBand && `Council tax ${home.councilTaxBand}`,
    home.epcRating && `EPC ${home.epcRating}`,
  );
  return [
    {
      section: 'price',
      icon: 'tag-outline',
      subtitle: formatPrice(home.askingPrice),
    },
    {
      section: 'photos',
      icon: 'camera-outline',
      subtitle: formatCount(home.photos.length, 'photo'),
    },
    {
      section: 'about',
      icon: 'home-outline',
      subtitle: describeHomeType(home),
    },
    {
      section: 'facts',
      icon: 'key-outline',
      subtitle: facts || 'None added yet',
    },
    {
      section: 'address',
      icon: 'map-marker-outline',
      subtitle: joinDetails(home.addressLine, home.postcode),
    },
    {
      section: 'documents',
      icon: 'file-document-outline',
      subtitle: formatCount(home.documents.length, 'document'),
    },
  ];
}

export function EditListingScreen({
  navigation,
  route,
}: ScreenProps<'EditListing'>) {
  const { homeId } = route.params;
  const homeQuery = useHome(homeId);
  const openSection = (section: ListingSection) =>
    navigation.navigate('EditSection', { homeId, section });
  return (
    <Screen>
      <Header
        title="Edit listing"
        subtitle={homeQuery.data?.addressLine}
        trailing={
          <IconButton
            icon="eye-outline"
            label="Preview"
            onPress={() => navigation.navigate('Preview', { homeId })}
          />
        }
      />
      <QueryContent query={homeQuery} skeleton="rows">
        {home => (
          <ScrollBody query={homeQuery}>
            <Section isList>
              {listSectionRows(home).map(({ section, ...row }, index, rows) => (
                <ListRow
                  key={section}
                  {...row}
                  title={SECTION_TITLES[section]}
                  hasDivider={index < rows.length - 1}
                  onPress={() => openSection(section)}
                />
              ))}
            </Section>
            <ListingReview home={home} onOpenSection={openSection} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
