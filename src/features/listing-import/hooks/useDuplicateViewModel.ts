import { isPropertyArchived, type Listing, type Property } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast, useAction } from '../../../shared/ui';
import { reopenProperty, updateProperty } from '../../properties';
import { getPurchasePrice } from '../domain/importResult';

export function useDuplicateViewModel(
  property: Property,
  listing: Listing | null,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { runAction } = useAction();
  const listedPrice = getPurchasePrice(listing);
  const canUpdatePrice = listedPrice !== null && listedPrice !== property.price;
  const canReopen = isPropertyArchived(property);

  function openProperty() {
    navigation.replace('PropertyDetail', { propertyId: property.id });
  }

  /** The notice stays open while it has another action to offer. */
  function finishAction(message: string, hasOtherAction: boolean) {
    showToast({ message });
    if (!hasOtherAction) {
      openProperty();
    }
  }

  return {
    listedPrice,
    canUpdatePrice,
    canReopen,
    openProperty,
    openWebPage: () =>
      navigation.navigate('ImportWebPage', { url: property.sourceUrl ?? '' }),
    updatePrice: () =>
      runAction(async () => {
        await updateProperty(session, property, { price: listedPrice });
        finishAction(t('listingImport.duplicate.priceUpdated'), canReopen);
      }),
    reopenDuplicate: () =>
      runAction(async () => {
        await reopenProperty(session, property);
        finishAction(t('listingImport.duplicate.reopened'), canUpdatePrice);
      }),
  };
}
