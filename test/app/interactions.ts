import { act, fireEvent, screen } from '@testing-library/react-native';

type Role = Parameters<typeof screen.getAllByRole>[0];

/** Runs action, then lets the promises that it started settle and React render their results. */
export async function runAndSettle(
  action: () => unknown = () => undefined,
): Promise<void> {
  await act(async () => {
    await action();
  });
  // Effects run when the first act ends, and may start further promises.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

/** Returns the control on the topmost screen, which is the last match. */
export function getControl(role: Role, name: string | RegExp) {
  return screen.getAllByRole(role, { name }).at(-1) as ReturnType<
    typeof screen.getByRole
  >;
}

export function pressControl(role: Role, name: string | RegExp): Promise<void> {
  return runAndSettle(() => fireEvent.press(getControl(role, name)));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Selects a tab of the tab bar or a segment. */
export function selectTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Selects a chip or a row of a RadioList. */
export function selectOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

export function fillField(label: string, text: string): Promise<void> {
  return runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** A task's row animates out before its change is saved and Undo is offered. */
export async function waitForUndoOffer(): Promise<void> {
  await screen.findByText('Undo', {}, { timeout: 10_000 });
  await runAndSettle();
}

export async function openProperty(title: string): Promise<void> {
  await selectTab('Pipeline');
  await pressButton(title);
}
