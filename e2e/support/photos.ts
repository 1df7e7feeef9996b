import { pressButton } from './screen';

/** Draws a gradient in the browser and returns it as a JPEG file for a file chooser. */
export async function generatePhoto(page, { width = 800, height = 600, color = 'teal' } = {}) {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement('canvas'), options.dimensions);
      const context = canvas.getContext('2d');
      const gradient = context.createLinearGradient(0, 0, canvas.width, canvas.height);
      gradient.addColorStop(0, 'gold');
      gradient.addColorStop(1, options.color);
      context.fillStyle = gradient;
      context.fillRect(0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg');
    },
    { dimensions: { width, height }, color },
  );
  return {
    name: 'фото.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Picks `files` in the open sheet of photo sources. */
export async function chooseFromLibrary(page, files, buttonName = 'Choose from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
