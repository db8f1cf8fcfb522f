import { openDemoProperty, type Scene, type SceneContext } from '../scene';

function scrollToTop(locator: ReturnType<SceneContext['locateRole']>) {
  return locator.evaluate(element => element.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    account: 'premium',
    async run(context) {
      const {
        t,
        captureScreen,
        selectTab,
        pressButton,
        fillField,
        locateRole,
      } = context;
      const segmentName = t('propertyDetail.segments.figures');
      await openDemoProperty(context);
      await captureScreen('header');
      await selectTab(segmentName);
      await fillField(t('dealFigures.inputs.offerPrice'), '270000');
      await scrollToTop(locateRole('tab', segmentName));
      await captureScreen('yields');
      await scrollToTop(locateRole('heading', t('dealFigures.purchaseCosts')));
      await captureScreen('closing-costs');
      await pressButton(new RegExp(t('dealFigures.terms.netYield')));
      await fillField(t('dealFigures.inputs.monthlyCosts'), '8,4,0');
      await scrollToTop(locateRole('tab', segmentName));
      await captureScreen('formula-and-error');
      await pressButton(new RegExp(t('dealFigures.federalState')));
      await captureScreen('federal-state');
    },
  },
  {
    account: 'empty',
    async run({
      t,
      captureScreen,
      selectTab,
      pressButton,
      fillField,
      locateRole,
    }) {
      const segmentName = t('propertyDetail.segments.figures');
      await selectTab(t('common.tabs.pipeline'));
      await pressButton(t('pipeline.addProperty'));
      await fillField(t('properties.fields.title'), 'Quartier am Hafen');
      await fillField(t('properties.fields.price'), '99.500.000');
      await pressButton(t('properties.save'));
      await selectTab(segmentName);
      await scrollToTop(locateRole('tab', segmentName));
      await captureScreen('missing-inputs');
      await fillField(t('dealFigures.inputs.offerPrice'), '92.000.000');
      await fillField(t('dealFigures.inputs.transferTaxPercent'), '6,5');
      await scrollToTop(locateRole('heading', t('dealFigures.purchaseCosts')));
      await captureScreen('large-amounts');
    },
  },
];
