import type { Home } from '../../api/generated/types.gen';
import type { ListingSection } from '../../navigation/routes';
import { AboutFields } from './AboutFields';
import { AddressFields } from './AddressFields';
import { DocumentsEditor } from './DocumentsEditor';
import { KeyFactFields } from './KeyFactFields';
import type { ListingControl } from './listingForm';
import { PhotosEditor } from './PhotosEditor';
import { PriceFields } from './PriceFields';

interface SectionFieldsProps {
  section: ListingSection;
  control: ListingControl;
  /** Null until the draft exists, which is before the photo and document steps. */
  home: Home | null;
}

export function SectionFields({ section, control, home }: SectionFieldsProps) {
  switch (section) {
    case 'address':
      return <AddressFields control={control} />;
    case 'about':
      return <AboutFields control={control} />;
    case 'facts':
      return <KeyFactFields control={control} />;
    case 'price':
      return <PriceFields control={control} />;
    case 'photos':
      return home && <PhotosEditor home={home} />;
    case 'documents':
      return home && <DocumentsEditor home={home} />;
  }
}
