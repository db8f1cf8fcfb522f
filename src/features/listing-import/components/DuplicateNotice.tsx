import type { Listing, Property } from '@giebel/core';
import Globe from 'lucide-react-native/icons/globe';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  LinkButton,
  NavigationBar,
  PropertyRow,
  Screen,
  ScreenContent,
  ScreenFooter,
  Text,
} from '../../../shared/ui';
import { useDuplicateViewModel } from '../hooks/useDuplicateViewModel';
import { PriceChangeBanner } from './PriceChangeBanner';

interface DuplicateNoticeProps {
  property: Property;
  listing: Listing | null;
  onDismiss(): void;
}

export function DuplicateNotice({
  property,
  listing,
  onDismiss,
}: DuplicateNoticeProps) {
  const { t } = useTranslation();
  const viewModel = useDuplicateViewModel(property, listing);
  const { listedPrice, canUpdatePrice, canReopen, openProperty } = viewModel;
  return (
    <Screen>
      <NavigationBar isModal title={t('listingImport.title')} />
      <ScreenContent className="gap-3">
        <View className="gap-1">
          <Text role="heading" variant="heading">
            {t(
              canReopen
                ? 'listingImport.duplicate.inArchive'
                : 'listingImport.duplicate.inPipeline',
            )}
          </Text>
          <Text color="secondary">
            {property.rejectionReason
              ? t('listingImport.duplicate.rejected', {
                  reason: t(
                    `properties.rejectionReasons.${property.rejectionReason}`,
                  ),
                })
              : t('listingImport.duplicate.message')}
          </Text>
        </View>
        <Card>
          <PropertyRow property={property} onPress={openProperty} />
        </Card>
        {listedPrice !== null && (
          <PriceChangeBanner
            savedPrice={property.price}
            listedPrice={listedPrice}
          />
        )}
        {!listing && (
          <Banner
            tone="warning"
            icon={Globe}
            title={t('listingImport.failure.title')}
            message={t('listingImport.duplicate.checkPrice')}
            onPress={viewModel.openWebPage}
          />
        )}
        <LinkButton
          label={t('listingImport.duplicate.addAnyway')}
          onPress={onDismiss}
        />
      </ScreenContent>
      <ScreenFooter>
        {canUpdatePrice && (
          <Button
            label={t('listingImport.duplicate.updatePrice')}
            onPress={viewModel.updatePrice}
          />
        )}
        {canReopen && (
          <Button
            label={t('properties.reopen')}
            icon={RotateCcw}
            variant={canUpdatePrice ? 'secondary' : 'primary'}
            onPress={viewModel.reopenDuplicate}
          />
        )}
        {!canUpdatePrice && !canReopen && (
          <Button
            label={t('listingImport.duplicate.open')}
            onPress={openProperty}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
