import { useState } from 'react';

import { useHome } from '../../api/homes';
import { useCreateSlot } from '../../api/slots';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { useToasts } from '../../contexts/ToastContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/text';
import { SeriesForm } from './SeriesForm';
import { createDefaultSlotTime, SlotTimeFields } from './SlotTimeFields';

function SingleSlotForm({
  homeId,
  onAdded,
}: {
  homeId: string;
  onAdded: (slotCount: number) => void;
}) {
  const [slotTime, setSlotTime] = useState(createDefaultSlotTime);
  const createSlotMutation = useCreateSlot();
  return (
    <>
      <ScrollBody>
        <Section title="When suits you?" trailing="UK time">
          <SlotTimeFields value={slotTime} onChange={setSlotTime} />
        </Section>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={createSlotMutation.error} />
        <Button
          label="Add this time"
          isLoading={createSlotMutation.isPending}
          onPress={() =>
            createSlotMutation.mutate(
              { path: { homeId }, body: slotTime },
              { onSuccess: () => onAdded(1) },
            )
          }
        />
      </Footer>
    </>
  );
}

export function AddSlotsScreen({ navigation, route }: ScreenProps<'AddSlots'>) {
  const { homeId } = route.params;
  const { showSuccess } = useToasts();
  const home = useHome(homeId).data;
  const [mode, setMode] = useState<'single' | 'series'>('series');
  const Form = mode === 'single' ? SingleSlotForm : SeriesForm;

  function showSchedule(slotCount: number) {
    showSuccess(`${formatCount(slotCount, 'viewing time')} added`);
    navigation.popTo('Schedule', { homeId });
  }

  return (
    <Screen>
      <Header title="Add viewing times" subtitle={home?.addressLine}>
        <Segments
          segments={[
            { value: 'single', label: 'One time' },
            { value: 'series', label: 'Repeating' },
          ]}
          value={mode}
          onChange={setMode}
        />
      </Header>
      <Form homeId={homeId} onAdded={showSchedule} />
    </Screen>
  );
}
