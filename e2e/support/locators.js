// Screens lower in the stack stay in the DOM, hidden. These locators match visible elements only.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });
export const getByTestId = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });
export const getDialog = (page) => page.getByRole('dialog');

export async function pressButton(scope, name) {
  await getButton(scope, name).click();
}

/** Fills the fields of `valuesByLabel` in order. */
export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(scope, label).fill(String(value));
}
