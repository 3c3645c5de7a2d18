import { openModule } from './home.js';
import { wordsOf } from './words.js';

const pressButton = (key) => async (page) =>
  page.getByRole('button', { name: (await wordsOf(page))(key), exact: true }).click();

export const openCamera = pressButton('scan.camera.open');
export const closeCamera = pressButton('scan.camera.close');

export const openReaderTest = async (page) => {
  await openModule(page, 'Settings');
  await pressButton('scan.test.title')(page);
};

/** The raw text of each scan on the reader test, the latest first. */
export const testedTexts = (page) => page.getByTestId('scanned-text');
