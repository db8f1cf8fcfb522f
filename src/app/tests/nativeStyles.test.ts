import { screen } from '@testing-library/react-native';
import { enableNativeStyles } from '../../../test/app/enableNativeStyles';
import {
  getControl,
  openProperty,
  pressButton,
  selectOption,
  selectTab,
} from '../../../test/app/interactions';
import { listClassNames } from '../../../test/app/listClassNames';
import { renderApp } from '../../../test/app/renderApp';
import {
  buildContact,
  buildHistoryEntry,
  buildProperty,
  buildTask,
} from '../../../test/factories';

const rulesByClassName = enableNativeStyles();

/** Returns the Tailwind classes that reach a native view as className, where they have no effect. */
function findIgnoredClassNames(): string[] {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.className)
    .flatMap(({ props }) => props.className.split(' '))
    .filter(className => className in rulesByClassName);
}

it('compiles every class in src to a native style', () => {
  const unsupportedClassNames = listClassNames('src').filter(className => {
    const rule = rulesByClassName[className];
    return !rule || rule.warnings?.length > 0;
  });

  expect(unsupportedClassNames).toEqual([]);
});

it('converts every className on the tabs, a page, a form and a sheet', async () => {
  const contact = buildContact();
  const property = buildProperty({ contactIds: [contact.id], price: 249_000 });
  await renderApp({
    contact: [contact],
    property: [property],
    task: [buildTask({ propertyId: property.id })],
    historyEntry: [buildHistoryEntry({ propertyId: property.id })],
    account: { aiConsentAt: '2027-01-04T09:00:00.000Z' },
  });

  // Visited tabs and the screens of the stack stay mounted.
  for (const tab of ['Agenda', 'Contacts', 'Assistant']) {
    await selectTab(tab);
  }
  await openProperty(property.title);
  await pressButton('Edit');
  await pressButton('Link a contact');

  expect(findIgnoredClassNames()).toEqual([]);
});

it('merges a class with an inline style', async () => {
  await renderApp();

  expect(screen.getByText('Add your first property')).toHaveStyle({
    marginTop: 24,
    fontFamily: 'Inter-Bold',
  });
});

it('recolours a mounted screen when the appearance changes', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Appearance/);

  await selectOption('Dark');
  await pressButton('Back');

  expect(getControl('button', 'Add')).toHaveStyle({
    backgroundColor: '#1E293B',
    borderColor: '#334155',
  });
});
