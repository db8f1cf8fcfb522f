import Equal from 'lucide-react-native/icons/equal';
import Tag from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n';
import { Banner } from '../../../shared/ui';

interface PriceChangeBannerProps {
  savedPrice: number | null;
  listedPrice: number;
}

export function PriceChangeBanner({
  savedPrice,
  listedPrice,
}: PriceChangeBannerProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const price = formatPrice(listedPrice);
  if (savedPrice === null) {
    return (
      <Banner
        tone="info"
        icon={Tag}
        title={t('listingImport.price.stated', { price })}
      />
    );
  }
  if (savedPrice === listedPrice) {
    return (
      <Banner
        tone="neutral"
        icon={Equal}
        title={t('listingImport.price.unchanged', { price })}
      />
    );
  }
  const isReduced = listedPrice < savedPrice;
  return (
    <Banner
      tone={isReduced ? 'success' : 'warning'}
      icon={isReduced ? TrendingDown : TrendingUp}
      title={t(
        isReduced
          ? 'listingImport.price.reduced'
          : 'listingImport.price.raised',
        {
          difference: formatPrice(Math.abs(listedPrice - savedPrice)),
        },
      )}
      message={t('listingImport.price.change', {
        previousPrice: formatPrice(savedPrice),
        price,
      })}
    />
  );
}
