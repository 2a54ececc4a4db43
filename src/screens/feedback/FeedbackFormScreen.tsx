import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useCreateFeedback } from '../../api/feedback';
import type { Viewing } from '../../api/generated/types.gen';
import { zFeedbackRequest, zPriceView } from '../../api/generated/zod.gen';
import { useViewing } from '../../api/viewings';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormField } from '../../components/forms/FormField';
import { HomeRow } from '../../components/homes/HomeRow';
import { ErrorNotice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { PRICE_VIEW_LABELS } from '../../constants/labels';
import { useToasts } from '../../contexts/ToastContext';
import { useStoredState } from '../../contexts/useStoredState';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateTime } from '../../utils/dates';
import { getAskingPrice } from '../../utils/homeText';
import { formatPrice } from '../../utils/money';
import { trimText, useSchemaForm } from '../../utils/validation';
import { FeedbackEntry } from './FeedbackEntry';
import { StarPicker } from './Stars';

const commentSchema = zFeedbackRequest.shape.comment.unwrap();
const draftSchema = z.object({
  rating: z.number().nullable(),
  priceView: zPriceView.nullable(),
  comment: z.string(),
});
const formSchema = z.object({
  rating: draftSchema.shape.rating.pipe(z.number('Choose a rating.')),
  priceView: draftSchema.shape.priceView.pipe(
    z.enum(zPriceView.options, 'Choose one.'),
  ),
  comment: trimText(commentSchema),
});

function FeedbackForm({ viewing }: { viewing: Viewing }) {
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const [draft, setDraft] = useStoredState(
    `feedback:${viewing.id}`,
    draftSchema,
  );
  const form = useSchemaForm(
    formSchema,
    draft ?? { rating: null, priceView: null, comment: '' },
  );
  const rating = useController({ control: form.control, name: 'rating' });
  const priceView = useController({ control: form.control, name: 'priceView' });
  const createFeedbackMutation = useCreateFeedback();
  const askingPrice = getAskingPrice(viewing.home);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(values),
      }),
    [form, setDraft],
  );

  function confirmFeedback() {
    setDraft(null);
    showSuccess('Thanks for your feedback');
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(body =>
    createFeedbackMutation.mutate(
      { path: { slotId: viewing.id }, body },
      { onSuccess: confirmFeedback },
    ),
  );

  return (
    <>
      <ScrollBody>
        <Section isList>
          <HomeRow
            home={viewing.home}
            subtitle={`Viewed ${formatDateTime(viewing.startsAt)}`}
          />
        </Section>
        <Section>
          <Text variant="heading" role="heading" align="center">
            How did you find it?
          </Text>
          <StarPicker
            rating={rating.field.value}
            onChange={rating.field.onChange}
          />
          {rating.fieldState.error && (
            <Text
              role="alert"
              variant="caption"
              color="onErrorContainer"
              align="center"
            >
              {rating.fieldState.error.message}
            </Text>
          )}
        </Section>
        <Section>
          <ChoiceField
            isJustified
            label={
              askingPrice
                ? `The asking price of ${formatPrice(askingPrice)} is`
                : 'The asking price was'
            }
            options={zPriceView.options}
            getLabel={option => PRICE_VIEW_LABELS[option]}
            value={priceView.field.value}
            onChange={priceView.field.onChange}
            error={priceView.fieldState.error?.message}
          />
          <FormField
            control={form.control}
            name="comment"
            label="Anything else?"
            hint="Only the owner and their agent see this"
            multiline
            characterLimit={commentSchema.maxLength}
          />
        </Section>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={createFeedbackMutation.error} />
        <Button
          label="Send feedback"
          isLoading={createFeedbackMutation.isPending}
          onPress={() => void submitForm()}
        />
      </Footer>
    </>
  );
}

function FeedbackContent({ viewing }: { viewing: Viewing }) {
  const navigation = useNavigation();
  if (viewing.allowedActions.includes('leave_feedback')) {
    return <FeedbackForm viewing={viewing} />;
  }
  return (
    <ScrollBody>
      <Section isList>
        <HomeRow home={viewing.home} />
      </Section>
      {viewing.feedback ? (
        <Section isList title="What you sent">
          <FeedbackEntry feedback={viewing.feedback} />
        </Section>
      ) : (
        <EmptyState
          illustration="calendar"
          title="Not just yet"
          message={ERROR_MESSAGES.viewing_not_completed}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollBody>
  );
}

export function FeedbackFormScreen({ route }: ScreenProps<'FeedbackForm'>) {
  return (
    <Screen>
      <Header title="Your feedback" />
      <QueryContent query={useViewing(route.params.slotId)}>
        {viewing => <FeedbackContent viewing={viewing} />}
      </QueryContent>
    </Screen>
  );
}
