import { useEffect } from 'react';
import { useServices } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { classifySharedText, parseImportLink } from '../domain/sharedText';

/** Opens a giebel://import link. Any app can send one, so it only prefills. */
export function ImportLinkHandler() {
  const { deepLinks } = useServices();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      deepLinks.subscribe(link => {
        const sharedText = parseImportLink(link);
        if (sharedText === null) {
          return;
        }
        const content = sharedText
          ? classifySharedText(sharedText)
          : { url: '' };
        if ('url' in content) {
          navigation.navigate('Import', content);
        } else {
          navigation.push('ImportText', content);
        }
      }),
    [deepLinks, navigation],
  );
  return null;
}
