import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import { PropertyForm } from '../../properties';
import { DuplicateNotice } from '../components/DuplicateNotice';
import { ImportFailure } from '../components/ImportFailure';
import { ImportSummary } from '../components/ImportSummary';
import { SimilarPropertyWarning } from '../components/SimilarPropertyWarning';
import { useImportResultViewModel } from '../hooks/useImportResultViewModel';

export function ImportResultScreen({ route }: ScreenProps<'ImportResult'>) {
  const { listing } = route.params;
  const viewModel = useImportResultViewModel(route.params);
  const { duplicateProperty, similarProperty, dismissProperty } = viewModel;
  return (
    <>
      {duplicateProperty && (
        <DuplicateNotice
          property={duplicateProperty}
          listing={listing}
          onDismiss={() => dismissProperty(duplicateProperty.id)}
        />
      )}
      {/* The form stays mounted behind the notice, so it keeps what the user has typed. */}
      <View style={{ flex: 1, display: duplicateProperty ? 'none' : 'flex' }}>
        <PropertyForm
          initialFields={viewModel.initialFields}
          warnings={viewModel.warnings}
          isSourceUrlFirst={!listing}
          renderHeader={form => (
            <View className="gap-2">
              {listing ? (
                <ImportSummary listing={listing} />
              ) : (
                <ImportFailure
                  onOpenWebPage={() =>
                    viewModel.openWebPage(form.getValues('sourceUrl'))
                  }
                  onOpenTextImport={viewModel.openTextImport}
                />
              )}
              {similarProperty && (
                <SimilarPropertyWarning
                  property={similarProperty}
                  onOpen={() => viewModel.openProperty(similarProperty.id)}
                  onDismiss={() => dismissProperty(similarProperty.id)}
                />
              )}
            </View>
          )}
        />
      </View>
    </>
  );
}
