import { plainPicture } from '../../../apps/api/tests/support/pictures.js';

/** Picks `photoCount` generated photos through the open photo source sheet. */
export default async function choosePhotos(page, photoCount = 1) {
  const buffer = await plainPicture(800, 600).jpeg().toBuffer();
  const files = Array.from({ length: photoCount }, (_, index) => (
    { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer }
  ));
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}
