import { useOffers } from '../../api/offers';
import { getHomeSubtitle, getHomeTitle } from '../../utils/homeText';
import { HomeThumbnail } from '../homes/HomeThumbnail';
import { PagedRows } from '../screen/PagedList';
import { BrowsePrompt } from '../states/BrowsePrompt';
import { OfferRow } from './OfferRow';

export function BuyingOffers() {
  return (
    <PagedRows
      query={useOffers({ role: 'buyer' })}
      renderRow={(offer, hasDivider) => (
        <OfferRow
          offer={offer}
          title={getHomeTitle(offer.home)}
          subtitle={getHomeSubtitle(offer.home)}
          leading={<HomeThumbnail home={offer.home} />}
          hasDivider={hasDivider}
        />
      )}
      empty={
        <BrowsePrompt
          illustration="sign"
          title="No offers made yet"
          message="When you find the one, make an offer and agree the price right here."
        />
      }
    />
  );
}
