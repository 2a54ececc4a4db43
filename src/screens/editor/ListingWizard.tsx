import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import type { Home } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { StatusMenuSheet } from '../../components/homes/StatusSheets';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { StepTrack } from '../../components/StepTrack';
import { useSheets } from '../../contexts/SheetContext';
import type { ListingSection, StackParams } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import type { ListingValues } from './listingForm';
import { ListingReview } from './ListingReview';
import { SectionFields } from './SectionFields';
import { SECTION_TITLES } from './sections';
import { useListingEditor } from './useListingEditor';

const STEPS: { title: string; sections: ListingSection[] }[] = [
  { title: SECTION_TITLES.address, sections: ['address'] },
  { title: SECTION_TITLES.about, sections: ['about', 'facts'] },
  { title: SECTION_TITLES.photos, sections: ['photos'] },
  { title: SECTION_TITLES.documents, sections: ['documents'] },
  { title: 'Price and review', sections: ['price'] },
];
const ADDRESS_FIELD_NAMES = [
  'addressLine',
  'town',
  'postcode',
  'areaName',
] as const;

function findStepIndex(section: ListingSection): number {
  return STEPS.findIndex(step => step.sections.includes(section));
}

function findInvalidSection({
  askingPrice,
  ...otherErrors
}: FieldErrors<ListingValues>): ListingSection {
  if (ADDRESS_FIELD_NAMES.some(name => name in otherErrors)) {
    return 'address';
  }
  return askingPrice ? 'price' : 'about';
}

export function ListingWizard({ home }: { home: Home | null }) {
  const navigation =
    useNavigation<NativeStackNavigationProp<StackParams, 'NewHome'>>();
  const { openSheet } = useSheets();
  const { form, saveListing, mutation } = useListingEditor(home, 'wizard');
  const [stepIndex, setStepIndex] = useState(
    findStepIndex(home ? 'photos' : 'address'),
  );
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const openSection = (section: ListingSection) =>
    setStepIndex(findStepIndex(section));
  const saveAndRun = (action: (savedHome: Home) => void) =>
    saveListing(action, errors => openSection(findInvalidSection(errors)));
  const goBack = () =>
    stepIndex === 0 ? navigation.goBack() : setStepIndex(stepIndex - 1);

  useFocusEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack();
        return true;
      },
    );
    return () => subscription.remove();
  });

  async function goForward() {
    if (isLastStep) {
      saveAndRun(savedHome => openSheet(<StatusMenuSheet home={savedHome} />));
    } else if (home) {
      saveAndRun(() => setStepIndex(stepIndex + 1));
    } else if (stepIndex > 0) {
      saveAndRun(savedHome => navigation.setParams({ homeId: savedHome.id }));
    } else if (await form.trigger(ADDRESS_FIELD_NAMES, { shouldFocus: true })) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <Screen>
      <Header
        title={step?.title ?? ''}
        subtitle={joinDetails(
          `Step ${stepIndex + 1} of ${STEPS.length}`,
          (home !== null || form.formState.isDirty) && 'Draft saved',
        )}
        trailing={
          <IconButton
            icon="close"
            label="Finish later"
            onPress={() => navigation.goBack()}
          />
        }
        onBack={goBack}
      >
        <StepTrack stepCount={STEPS.length} completedCount={stepIndex + 1} />
      </Header>
      <ScrollBody key={stepIndex}>
        {step?.sections.map(section => (
          <SectionFields
            key={section}
            section={section}
            control={form.control}
            home={home}
          />
        ))}
        {isLastStep && home && (
          <ListingReview home={home} onOpenSection={openSection} />
        )}
      </ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        {form.formState.errors.type && (
          <Notice
            isAlert
            tone="error"
            icon="alert-circle-outline"
            message="Choose the type of home, at the top of this step."
          />
        )}
        <Row wrap>
          {isLastStep && (
            <Button
              tone="secondary"
              label="Preview"
              onPress={() =>
                saveAndRun(({ id }) =>
                  navigation.navigate('Preview', { homeId: id }),
                )
              }
            />
          )}
          {!isLastStep && stepIndex > 0 && (
            <Button tone="secondary" label="Back" onPress={goBack} />
          )}
          <Button
            grow
            label={isLastStep ? 'List your home' : 'Continue'}
            isLoading={mutation.isPending}
            onPress={() => void goForward()}
          />
        </Row>
      </Footer>
    </Screen>
  );
}
