import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Offer } from '../../api/generated/types.gen';
import { SPACING } from '../../constants/theme';
import { formatPrice } from '../../utils/money';
import { Stack } from '../Layout';
import { ListRow, type ListRowProps } from '../ListRow';
import { Text } from '../Text';
import { OfferStatusPill } from './OfferStatusPill';
import { SaleProgressPanel } from './SaleProgressPanel';

type OfferRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'hasDivider'
> & { offer: Offer };

export function OfferRow({ offer, hasDivider, ...rowProps }: OfferRowProps) {
  const navigation = useNavigation();
  const sale = offer.sale?.status === 'in_progress' ? offer.sale : null;
  return (
    <>
      <ListRow
        {...rowProps}
        titleLineLimit={2}
        hasDivider={hasDivider && !sale}
        trailing={
          <Stack gap="xs" align="flex-end">
            <Text variant="heading">{formatPrice(offer.amount)}</Text>
            <OfferStatusPill offer={offer} myRole={offer.myRole} />
          </Stack>
        }
        onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
      />
      {sale && (
        <View style={{ paddingBottom: SPACING.md }}>
          <SaleProgressPanel sale={sale} />
        </View>
      )}
    </>
  );
}
