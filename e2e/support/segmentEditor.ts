import { type Page } from '@playwright/test';

import { chooseOption, pressButton } from './controls';

/** Opens the editor of a new item from Trip Detail. */
export async function openSegmentEditor(page: Page, typeName: string | RegExp): Promise<void> {
  await pressButton(page, 'Add item');
  await chooseOption(page, typeName);
}
