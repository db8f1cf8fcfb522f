import { LISTING_FIELDS, type Listing } from '@giebel/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n';
import { Banner } from '../../../shared/ui';
import { listUnreadFields } from '../domain/importResult';

export function ImportSummary({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  if (listing.offerType === 'rent') {
    return (
      <Banner
        tone="warning"
        icon={KeyRound}
        title={t('listingImport.rental.title')}
        message={
          listing.price === null
            ? t('listingImport.rental.noPrice')
            : t('listingImport.rental.message', {
                rent: formatPrice(listing.price),
              })
        }
      />
    );
  }
  const unreadCount = listUnreadFields(listing).length;
  return (
    <Banner
      tone="success"
      icon={CircleCheck}
      title={t('listingImport.summary.title', {
        readCount: LISTING_FIELDS.length - unreadCount,
        fieldCount: LISTING_FIELDS.length,
      })}
      message={
        unreadCount === 0
          ? t('listingImport.summary.complete')
          : t('listingImport.summary.incomplete', { count: unreadCount })
      }
    />
  );
}
