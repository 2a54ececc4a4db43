import { useEffect, useEffectEvent, useState } from 'react';
import type { SubmitErrorHandler } from 'react-hook-form';

import type { Home } from '../../api/generated/types.gen';
import { zListingFields } from '../../api/generated/zod.gen';
import { useCreateHome, useUpdateHome } from '../../api/homes';
import { useSession } from '../../contexts/SessionContext';
import { useSchemaForm } from '../../utils/validation';
import {
  convertToValues,
  EMPTY_LISTING,
  listingSchema,
  listingValuesSchema,
  pickChangedFields,
  type ListingValues,
} from './listingForm';

const draftSchema = listingValuesSchema.partial().catch({});

/**
 * A listing form whose unsaved changes survive a restart. `scope` separates the drafts of one home's editors.
 * Without `home`, the first save creates the home as a draft.
 */
export function useListingEditor(home: Home | null, scope: string) {
  const { accountStorage } = useSession();
  const draftKey = `listing:${home?.id ?? 'new'}:${scope}`;
  const [hasRestoredDraft] = useState(
    () => (accountStorage.getItem(draftKey) ?? '{}') !== '{}',
  );
  const [savedValues, setSavedValues] = useState(() =>
    home ? convertToValues(home) : EMPTY_LISTING,
  );
  const form = useSchemaForm(listingSchema, {
    ...savedValues,
    ...draftSchema.parse(JSON.parse(accountStorage.getItem(draftKey) ?? '{}')),
  });
  const createHomeMutation = useCreateHome();
  const updateHomeMutation = useUpdateHome();

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          // Only the user's edits name a field. A reset does not.
          if (name) {
            void accountStorage.setItem(
              draftKey,
              JSON.stringify(pickChangedFields(values, values, savedValues)),
            );
          }
        },
      }),
    [accountStorage, draftKey, form, savedValues],
  );

  // The home can change while the form is open, through another editor or the other seller.
  const adoptSavedHome = useEffectEvent((savedHome: Home) => {
    const values = form.getValues();
    const nextSavedValues = convertToValues(savedHome);
    setSavedValues(nextSavedValues);
    form.reset(
      { ...nextSavedValues, ...pickChangedFields(values, values, savedValues) },
      { keepErrors: true },
    );
  });

  useEffect(() => {
    if (home) {
      adoptSavedHome(home);
    }
  }, [home]);

  function saveListing(
    onSaved: (savedHome: Home) => void,
    onInvalid?: SubmitErrorHandler<ListingValues>,
  ) {
    const submitForm = form.handleSubmit(listing => {
      const values = form.getValues();
      const changes = zListingFields.parse(
        pickChangedFields(listing, values, savedValues),
      );
      const onSuccess = (savedHome: Home) => {
        setSavedValues(values);
        void accountStorage.removeItem(draftKey);
        onSaved(savedHome);
      };
      if (!home) {
        createHomeMutation.mutate({ body: listing }, { onSuccess });
      } else if (Object.keys(changes).length === 0) {
        onSuccess(home);
      } else {
        updateHomeMutation.mutate(
          { path: { homeId: home.id }, body: changes },
          { onSuccess },
        );
      }
    }, onInvalid);
    void submitForm();
  }

  function discardChanges() {
    form.reset(savedValues);
    void accountStorage.removeItem(draftKey);
  }

  return {
    form,
    saveListing,
    discardChanges,
    hasRestoredDraft,
    mutation: home ? updateHomeMutation : createHomeMutation,
  };
}
