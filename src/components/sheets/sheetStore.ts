import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from '../Toast';

export interface OpenSheet {
  id: number;
  content: ReactNode;
  isClosing: boolean;
  /** Removes the sheet and resolves its `openSheet` call. */
  onClosed: () => void;
}

export const useOpenSheets = create<OpenSheet[]>(() => []);

let nextSheetId = 1;

export function startClosingSheet(id: number): void {
  Keyboard.dismiss();
  useOpenSheets.setState(
    (sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
    true,
  );
}

export function startClosingAllSheets(): void {
  for (const { id } of useOpenSheets.getState()) startClosingSheet(id);
}

/**
 * Shows a bottom sheet above any that is open. Resolves after it has closed, with the value passed to
 * `closeSheet`, or with undefined when the user dismisses it.
 * The content is outside the current screen: it can use the session, but not the screen's route hooks.
 */
export function openSheet<Result = void>(
  renderContent: (closeSheet: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  hideToast();
  return new Promise((resolve) => {
    const id = nextSheetId++;
    let sheetResult: Result | undefined;
    const content = renderContent((result) => {
      sheetResult = result;
      startClosingSheet(id);
    });
    function onClosed(): void {
      useOpenSheets.setState((sheets) => sheets.filter((sheet) => sheet.id !== id), true);
      resolve(sheetResult);
    }
    useOpenSheets.setState((sheets) => [...sheets, { id, content, isClosing: false, onClosed }], true);
  });
}
