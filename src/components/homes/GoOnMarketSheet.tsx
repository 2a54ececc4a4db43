import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import type { Home } from '../../api/generated/types.gen';
import { zStatusChange } from '../../api/generated/zod.gen';
import { useSetHomeStatus } from '../../api/homes';
import { useInterests } from '../../api/interests';
import { usePagedItems } from '../../api/paging';
import { useSheets } from '../../contexts/SheetContext';
import { useStoredState } from '../../contexts/useStoredState';
import type { ListingSection } from '../../navigation/routes';
import { formatAmount } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { createPriceSchema, useSchemaForm } from '../../utils/validation';
import { Avatar } from '../Avatar';
import { FormField } from '../forms/FormField';
import { SwitchRow } from '../forms/SwitchRow';
import { PriceField } from '../forms/TextField';
import { Circle } from '../IconCircle';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { Panel } from '../Section';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';
import { Text } from '../Text';
import { Checklist } from './Checklist';

const AVATAR_COUNT = 3;

const formSchema = z.object({
  askingPrice: createPriceSchema(zStatusChange.shape.askingPrice.unwrap()),
});

const draftSchema = z.object({
  askingPrice: z.string(),
  hasEarlyViewings: z.boolean(),
});

function InterestedAvatars({ home }: { home: Home }) {
  const interests = usePagedItems(useInterests(home.id, 'all')).slice(
    0,
    AVATAR_COUNT,
  );
  const otherCount = home.interestCount - interests.length;
  return (
    <Row gap="xs" justify="center">
      {interests.map(({ id, buyer }) => (
        <Avatar key={id} name={buyer.displayName} size={50} />
      ))}
      {otherCount > 0 && (
        <Circle tone="neutral" size={50}>
          <Text variant="captionStrong" color="textMuted">
            +{otherCount}
          </Text>
        </Circle>
      )}
    </Row>
  );
}

export function GoOnMarketSheet({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { runAfterClosing } = useSheets();
  const setHomeStatusMutation = useSetHomeStatus();
  const successOptions = useSheetCompletion('Your home is on the market');
  const [draft, setDraft] = useStoredState(
    `goOnMarket:${home.id}`,
    draftSchema,
  );
  const savedPrice =
    home.askingPrice === null ? '' : formatAmount(home.askingPrice);
  const form = useSchemaForm(formSchema, {
    askingPrice: draft?.askingPrice ?? savedPrice,
  });
  const [hasEarlyViewings, setHasEarlyViewings] = useState(
    draft?.hasEarlyViewings ?? false,
  );
  // The draft only carries the form across a visit to the editor.
  useEffect(() => setDraft(null), [setDraft]);

  function openEditor(section: ListingSection) {
    setDraft({ ...form.getValues(), hasEarlyViewings });
    runAfterClosing(() =>
      navigation.navigate('EditSection', { homeId: home.id, section }),
    );
  }

  const hasInterests = home.interestCount > 0;
  const missingItems = home.checklist.filter(item => !item.isComplete);

  const submitForm = form.handleSubmit(({ askingPrice }) =>
    setHomeStatusMutation.mutate(
      {
        path: { homeId: home.id },
        body: { status: 'on_market', askingPrice, hasEarlyViewings },
      },
      successOptions,
    ),
  );

  return (
    <ConfirmSheet
      confirmLabel="Put on the market"
      cancelLabel="Not yet"
      mutation={setHomeStatusMutation}
      isDirty={form.formState.isDirty}
      onConfirm={() => void submitForm()}
    >
      {hasInterests && <InterestedAvatars home={home} />}
      <Stack gap="xs">
        <Text variant="title" role="heading" align="center">
          {hasInterests
            ? `${formatCount(home.interestCount, 'buyer')} will hear first`
            : 'Ready to sell?'}
        </Text>
        <Text color="textMuted" align="center">
          {hasInterests
            ? "Your photos, documents and interested buyers all come with you. It's free."
            : "Every buyer will be able to see your home, book a viewing and make an offer. It's free."}
        </Text>
      </Stack>
      <FormField
        control={form.control}
        name="askingPrice"
        label="Asking price"
        component={PriceField}
      />
      {missingItems.length === 0 ? (
        <Notice
          tone="success"
          icon="check-circle"
          title="Your listing is complete"
          message={`${formatCount(home.photos.length, 'photo')}, with a floor plan and key facts`}
        />
      ) : (
        <Panel>
          <Checklist items={missingItems} onOpenSection={openEditor} />
        </Panel>
      )}
      {hasInterests && (
        <SwitchRow
          title="Early viewings for your list"
          subtitle="Only they can book in the first 48 hours"
          value={hasEarlyViewings}
          onChange={setHasEarlyViewings}
        />
      )}
    </ConfirmSheet>
  );
}
