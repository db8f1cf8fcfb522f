import {
  extractListingUrl,
  type Listing,
  type ListingField,
} from '@giebel/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import {
  findPropertyByListingUrl,
  findSimilarProperty,
} from '../domain/duplicates';
import {
  convertToPropertyFields,
  listUnreadFields,
  type ImportResult,
} from '../domain/importResult';

export function useImportResultViewModel({ sourceUrl, listing }: ImportResult) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { store } = useUserSession();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const initialFields = useMemo(
    () => convertToPropertyFields({ sourceUrl, listing }),
    [sourceUrl, listing],
  );
  // This does not observe the store, so the property that the form saves is not its own duplicate.
  const { duplicateId, similarId } = useMemo(() => {
    const properties = store
      .listRecords('property')
      .filter(({ id }) => !dismissedIds.includes(id));
    return {
      duplicateId:
        sourceUrl && findPropertyByListingUrl(properties, sourceUrl)?.id,
      similarId: findSimilarProperty(properties, initialFields)?.id,
    };
  }, [store, dismissedIds, sourceUrl, initialFields]);

  function getWarnings(
    readListing: Listing,
  ): Partial<Record<ListingField, string>> {
    return {
      ...Object.fromEntries(
        listUnreadFields(readListing).map(name => [
          name,
          // The other fields share a row, which leaves no room for the long text.
          t(
            name === 'title' || name === 'street'
              ? 'listingImport.warnings.notFound'
              : 'listingImport.warnings.notFoundShort',
          ),
        ]),
      ),
      ...(readListing.offerType === 'rent' && {
        price: t('listingImport.warnings.rent'),
      }),
    };
  }

  return {
    initialFields,
    warnings: listing ? getWarnings(listing) : undefined,
    duplicateProperty: useRecord('property', duplicateId),
    similarProperty: useRecord('property', similarId),
    dismissProperty: (propertyId: string) =>
      setDismissedIds([...dismissedIds, propertyId]),
    openProperty: (propertyId: string) =>
      navigation.navigate('PropertyDetail', { propertyId }),
    /** typedUrl is the form's source link, which the user may have corrected. */
    openWebPage: (typedUrl: string) =>
      navigation.navigate('ImportWebPage', {
        url: extractListingUrl(typedUrl) ?? sourceUrl ?? '',
      }),
    openTextImport: () => navigation.navigate('ImportText', { sourceUrl }),
  };
}
