import { useNavigation } from '@react-navigation/native';

import type { Home } from '../../api/generated/types.gen';
import { useHome } from '../../api/homes';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { QueryContent } from '../../components/states/QueryContent';
import { useToasts } from '../../contexts/ToastContext';
import type { ListingSection, ScreenProps } from '../../navigation/routes';
import { SectionFields } from './SectionFields';
import { SECTION_TITLES } from './sections';
import { useListingEditor } from './useListingEditor';

function SectionEditor({
  home,
  section,
}: {
  home: Home;
  section: ListingSection;
}) {
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const { form, saveListing, discardChanges, hasRestoredDraft, mutation } =
    useListingEditor(home, section);
  const isSavedImmediately = section === 'photos' || section === 'documents';

  function confirmSave() {
    showSuccess('Changes saved');
    navigation.goBack();
  }

  function cancelEditing() {
    discardChanges();
    navigation.goBack();
  }

  return (
    <>
      <ScrollBody>
        {hasRestoredDraft && (
          <Section>
            <Notice
              tone="warning"
              icon="pencil-outline"
              title="Unsaved changes"
              message="Buyers won't see these until you save them."
            />
          </Section>
        )}
        <SectionFields section={section} control={form.control} home={home} />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        {isSavedImmediately ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Row wrap>
            <Button tone="secondary" label="Discard" onPress={cancelEditing} />
            <Button
              grow
              label="Save changes"
              isLoading={mutation.isPending}
              onPress={() => saveListing(confirmSave)}
            />
          </Row>
        )}
      </Footer>
    </>
  );
}

export function EditSectionScreen({ route }: ScreenProps<'EditSection'>) {
  const { homeId, section } = route.params;
  const homeQuery = useHome(homeId);
  return (
    <Screen>
      <Header
        title={SECTION_TITLES[section]}
        subtitle={homeQuery.data?.addressLine}
      />
      <QueryContent query={homeQuery}>
        {home => <SectionEditor key={section} home={home} section={section} />}
      </QueryContent>
    </Screen>
  );
}
