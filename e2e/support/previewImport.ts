import { chooseFile } from './chooseFile'

/** Fills in the open import form and requests the preview of `file`. */
export async function previewImport({ app, page }, file) {
  await chooseFile(page, 'Choose a file', file)
  await app.getControl('radio', 'Oak Bluffs').click()
  await app.pressButton('Preview')
}
