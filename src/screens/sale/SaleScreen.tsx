import type { Sale, SaleStatus } from '../../api/generated/types.gen';
import { useSale } from '../../api/sales';
import { Button } from '../../components/Button';
import { HomeRow } from '../../components/homes/HomeRow';
import { StatusConfirmSheet } from '../../components/homes/StatusSheets';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { EndSaleSheet } from '../../components/offers/EndSaleSheet';
import { MessageButton } from '../../components/people/MessageButton';
import { PersonRow } from '../../components/people/PersonRow';
import { Pill } from '../../components/Pill';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { SALE_STATUS_LABELS } from '../../constants/labels';
import { TOUCH_TARGET_SIZE, type Tone } from '../../constants/theme';
import { useSheets } from '../../contexts/SheetContext';
import type { ScreenProps } from '../../navigation/routes';
import { describeBuyingPosition } from '../../utils/buyerText';
import { formatDate } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Conveyancers } from './Conveyancers';
import { PullOutSection } from './PullOutSection';
import { SaleSteps } from './SaleSteps';

const SALE_STATUS_TONES: Record<SaleStatus, Tone> = {
  in_progress: 'info',
  completed: 'success',
  fallen_through: 'error',
};

function SaleSummary({ sale }: { sale: Sale }) {
  return (
    <>
      <Section>
        <Stack>
          <Row justify="space-between" wrap>
            <Text variant="display">{formatPrice(sale.amount)}</Text>
            <Pill
              label={SALE_STATUS_LABELS[sale.status]}
              tone={SALE_STATUS_TONES[sale.status]}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              `Agreed ${formatDate(sale.createdAt, 'full')}`,
              sale.status === 'in_progress' && 'Subject to contract',
            )}
          </Text>
        </Stack>
        {sale.pulledOutRole && (
          <Notice
            tone="warning"
            icon="information-outline"
            title={`The ${sale.pulledOutRole} pulled out`}
            message={sale.cancellationReason}
          />
        )}
      </Section>
      <Section isList>
        <HomeRow home={sale.home} hasDivider={sale.myRole === 'seller'} />
        {sale.myRole === 'seller' && (
          <PersonRow
            person={sale.buyer}
            subtitle={joinDetails('Buyer', describeBuyingPosition(sale.buyer))}
          />
        )}
      </Section>
    </>
  );
}

function SaleActions({
  sale: { homeId, myRole, allowedActions },
}: {
  sale: Sale;
}) {
  const { openSheet } = useSheets();
  return (
    allowedActions.includes('cancel') && (
      <Footer>
        <Row wrap>
          <Button
            grow
            tone="secondary"
            label="End the sale"
            onPress={() =>
              openSheet(<EndSaleSheet homeId={homeId} myRole={myRole} />)
            }
          />
          {allowedActions.includes('mark_sold') && (
            <Button
              grow
              label="Mark as sold"
              onPress={() =>
                openSheet(
                  <StatusConfirmSheet
                    homeId={homeId}
                    currentStatus="under_offer"
                    status="sold"
                  />,
                )
              }
            />
          )}
        </Row>
      </Footer>
    )
  );
}

export function SaleScreen({ route }: ScreenProps<'Sale'>) {
  const saleQuery = useSale(route.params.saleId);
  const { data } = saleQuery;
  return (
    <Screen>
      <Header
        title={data?.myRole === 'buyer' ? 'Your purchase' : 'Your sale'}
        trailing={
          data?.home.cardType === 'full' && (
            <MessageButton
              homeId={data.homeId}
              buyerId={data.myRole === 'seller' ? data.buyer.id : undefined}
              label="Message"
              iconSize={TOUCH_TARGET_SIZE}
            />
          )
        }
      />
      <QueryContent query={saleQuery}>
        {sale => (
          <>
            <ScrollBody query={saleQuery}>
              <SaleSummary sale={sale} />
              {sale.status !== 'fallen_through' && <SaleSteps sale={sale} />}
              <Conveyancers sale={sale} />
              <PullOutSection sale={sale} />
            </ScrollBody>
            <SaleActions sale={sale} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
